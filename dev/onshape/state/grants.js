import {createSecret} from '../ids.js';

const CODE_LIFETIME_MS = 60_000;
export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

export function issueCode(state, {account, redirectUri}) {
  const code = createSecret();
  const expiresAt = Date.now() + CODE_LIFETIME_MS;
  state.authorizationCodes.set(code, {account, redirectUri, expiresAt});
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

export function createGrant(state, account) {
  const grant = rotateTokens({account});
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
