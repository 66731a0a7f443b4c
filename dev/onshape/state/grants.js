import {createSecret} from '../ids.js';

const CODE_LIFETIME_MS = 60_000;
export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;
export const WRITE_SCOPE = 'OAuth2Write';
const READ_SCOPES = ['OAuth2Read', 'OAuth2ReadPII'];
export const REGISTERED_SCOPES = [...READ_SCOPES, WRITE_SCOPE];

export function issueCode(state, {account, redirectUri, scopes}) {
  const code = createSecret();
  const expiresAt = Date.now() + CODE_LIFETIME_MS;
  state.authorizationCodes.set(code, {account, redirectUri, scopes, expiresAt});
  return code;
}

/** Replaces both tokens of `grant`; the previous pair stops working at once. */
export function rotateTokens(grant) {
  return Object.assign(grant, {
    accessToken: createSecret(),
    refreshToken: createSecret(),
    expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
  });
}

export function createGrant(state, account, scopes) {
  const grant = rotateTokens({account, scopes: scopes ?? READ_SCOPES});
  state.grants.add(grant);
  return grant;
}

export function listGrants(state, account) {
  return [...state.grants].filter(grant => grant.account === account);
}

export function findGrantByRefreshToken(state, refreshToken) {
  return [...state.grants].find(grant => grant.refreshToken === refreshToken);
}

/** Returns the grant of an `Authorization` header, also when it has expired. */
export function findGrantByHeader(state, authorizationHeader) {
  return [...state.grants].find(
    grant => `Bearer ${grant.accessToken}` === authorizationHeader,
  );
}
