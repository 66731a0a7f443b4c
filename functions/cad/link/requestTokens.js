import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {cadClientId, cadClientSecret, cadOauthUrl} from '../../params.js';
import {AppError} from '../../shared/AppError.js';
import {tokenSchema} from '../../shared/cadSchemas.js';
import {createStatusError} from '../onshape/createStatusError.js';
import {parseJsonBody, parseResponse} from '../onshape/parseResponse.js';
import {sendRequest} from '../onshape/sendRequest.js';
import {getRedirectUri} from './getRedirectUri.js';

const TIMEOUT_MS = 20_000;
const MAX_BODY_BYTES = 1024 * 1024;
const REFUSAL_STATUSES = [400, 401];

// These concern Dryfit's client credentials or the provider, not the user's grant.
const OUTAGE_ERRORS = [
  'invalid_client',
  'server_error',
  'temporarily_unavailable',
];

const tokensSchema = z.object({
  access_token: tokenSchema,
  refresh_token: tokenSchema,
  expires_in: z.number(),
});

const refusalSchema = z.object({
  error: z.string(),
  error_description: z.string().nullish(),
});

/** Resolves to the token endpoint's `{tokens}` or `{refusal}` for `grant`. */
async function postGrant(grant) {
  const url = new URL(`${cadOauthUrl.value()}/token`);
  const {response, bytes} = await sendRequest(url, {
    method: 'POST',
    headers: {Accept: 'application/json'},
    body: new URLSearchParams({
      ...grant,
      client_id: cadClientId.value(),
      client_secret: cadClientSecret.value(),
    }),
    timeoutMs: TIMEOUT_MS,
    maxBytes: MAX_BODY_BYTES,
  });
  if (REFUSAL_STATUSES.includes(response.status)) {
    return {refusal: parseResponse(refusalSchema, parseJsonBody(bytes))};
  }
  if (!response.ok) {
    throw createStatusError(response);
  }
  return {tokens: parseResponse(tokensSchema, parseJsonBody(bytes))};
}

async function isOutage({error}) {
  if (error !== 'unauthorized_client') {
    return OUTAGE_ERRORS.includes(error);
  }
  // Onshape uses this error for a revoked grant and for a wrong client secret.
  // An invalid code gets it only in the second case, and otherwise invalid_grant.
  const {refusal} = await postGrant({
    grant_type: 'authorization_code',
    code: 'invalid',
    redirect_uri: getRedirectUri(),
  });
  return refusal?.error === error;
}

/**
 * Calls the OAuth token endpoint with the form fields of `grant`. Only a
 * refusal of the grant throws `refusalCode`, so an outage never ends a link.
 */
export async function requestTokens(grant, refusalCode) {
  const {tokens, refusal} = await postGrant(grant);
  if (refusal && (await isOutage(refusal))) {
    const message = `The token endpoint returned ${refusal.error}.`;
    logger.error(message);
    throw new AppError('cad/unavailable', message);
  }
  if (refusal) {
    throw new AppError(
      refusalCode,
      `The ${grant.grant_type} grant was refused with ${refusal.error}.`,
      {providerMessage: getProviderMessage(refusal, grant)},
    );
  }
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAt: Date.now() + tokens.expires_in * 1000,
  };
}

// An OAuth server can quote the refused credential in its description.
function getProviderMessage(refusal, grant) {
  const message = refusal.error_description ?? refusal.error;
  return message.replaceAll(grant.code ?? grant.refresh_token, '…');
}
