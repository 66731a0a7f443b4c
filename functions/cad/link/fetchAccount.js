import {withTimeout} from 'es-toolkit';
import {z} from 'zod';
import {
  connectOnshape,
  getDefaultOrigin,
  isTrustedOrigin,
} from '../onshape/connectOnshape.js';
import {parseResponse} from '../onshape/parseResponse.js';

// With the token request's 20 s, this stays below the app's timeout of 30 s.
const TIMEOUT_MS = 5000;
const DNS_LABEL_PATTERN = /^[a-z0-9][a-z0-9-]{0,62}$/i;

const sessionInfoSchema = z.object({
  id: z.string(),
  name: z.string().nullish(),
  company: z
    .object({
      domainPrefix: z.string().regex(DNS_LABEL_PATTERN).nullable().catch(null),
      enterpriseBaseUrl: z.url().nullable().catch(null),
    })
    .nullish(),
});

/**
 * Converts a `sessioninfo` body to `{accountName, cadOrigin}`. The origin is the
 * enterprise's own if it is trusted, and otherwise that of CAD_API_URL.
 */
export function parseSessionInfo(body) {
  const {name, company} = parseResponse(sessionInfoSchema, body);
  const defaultOrigin = getDefaultOrigin();
  const candidateUrls = [
    company?.enterpriseBaseUrl,
    company?.domainPrefix &&
      defaultOrigin.replace('://cad.', `://${company.domainPrefix}.`),
    defaultOrigin,
  ];
  return {
    accountName: name ?? null,
    cadOrigin: candidateUrls
      .filter(Boolean)
      .map(url => new URL(url).origin)
      .find(isTrustedOrigin),
  };
}

/**
 * Returns `parseSessionInfo` for a new `accessToken`, or nulls on any failure:
 * the code or refresh token is already used, so the tokens must reach the app.
 */
export async function fetchAccount(accessToken) {
  const onshape = connectOnshape({accessToken});
  try {
    return parseSessionInfo(
      await withTimeout(
        () => onshape.getJson('/users/sessioninfo'),
        TIMEOUT_MS,
      ),
    );
  } catch {
    return {accountName: null, cadOrigin: null};
  }
}

/** Returns a key that is equal for two tokens of one user in one enterprise. */
export async function fetchAccountKey(accessToken) {
  const body = await connectOnshape({accessToken}).getJson(
    '/users/sessioninfo',
  );
  const {cadOrigin} = parseSessionInfo(body);
  return `${body.id}@${cadOrigin}`;
}
