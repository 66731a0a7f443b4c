import {cadApiUrl, cadTrustedOrigins} from '../../params.js';
import {AppError} from '../../shared/AppError.js';
import {createOnshapeClient} from './createOnshapeClient.js';
import {isTrustedUrl} from './isTrustedUrl.js';

/** Returns the origin of CAD_API_URL. */
export function getDefaultOrigin() {
  return new URL(cadApiUrl.value()).origin;
}

/** Returns Onshape's origins. An entry can be `scheme://*.host`. */
export function listTrustedOrigins() {
  return [getDefaultOrigin(), ...cadTrustedOrigins.value().split(/\s*,\s*/)];
}

/** Returns whether `text` is exactly an origin, and one that may receive tokens. */
export function isTrustedOrigin(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const url = new URL(text);
  return url.origin === text && isTrustedUrl(url, listTrustedOrigins());
}

/**
 * Returns a CAD client that acts as one user. `cadOrigin` replaces the origin of
 * CAD_API_URL. It comes from the phone, so it is validated on every call.
 */
export function connectOnshape({accessToken, cadOrigin}) {
  const origin = cadOrigin ?? getDefaultOrigin();
  if (!isTrustedOrigin(origin)) {
    throw new AppError(
      'request/invalid',
      `cadOrigin ${origin} is not in CAD_TRUSTED_ORIGINS.`,
    );
  }
  return createOnshapeClient({
    apiUrl: origin + new URL(cadApiUrl.value()).pathname,
    trustedOrigins: listTrustedOrigins(),
    accessToken,
  });
}
