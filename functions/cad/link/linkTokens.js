import {hkdfSync} from 'node:crypto';
import {EncryptJWT, errors, jwtDecrypt} from 'jose';
import {linkStateSecret} from '../../params.js';

// Both tokens are authenticated and encrypted, so neither the CAD provider nor
// an app that intercepts the redirect can read or alter the user id or code.
const LIFETIME_BY_PURPOSE = {state: '15m', grant: '2m'};

function deriveKey(purpose) {
  return new Uint8Array(
    hkdfSync('sha256', linkStateSecret.value(), '', purpose, 32),
  );
}

/**
 * Encrypts `claims` for one `purpose`: 'state' is sent to the CAD provider
 * and back, and 'grant' carries the authorization code to the app.
 */
export function encryptLinkToken(purpose, claims) {
  return new EncryptJWT(claims)
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .setExpirationTime(LIFETIME_BY_PURPOSE[purpose])
    .encrypt(deriveKey(purpose));
}

/** Returns the claims of `token`, or null if it is invalid or expired. */
export async function decryptLinkToken(purpose, token) {
  try {
    const {payload} = await jwtDecrypt(token, deriveKey(purpose), {
      keyManagementAlgorithms: ['dir'],
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
