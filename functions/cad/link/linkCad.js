import {z} from 'zod';
import {parseRequest} from '../../parseRequest.js';
import {AppError} from '../../shared/AppError.js';
import {tokenSchema} from '../../shared/cadSchemas.js';
import {connectOnshape} from '../onshape/connectOnshape.js';
import {getRedirectUri} from './getRedirectUri.js';
import {decryptLinkToken} from './linkTokens.js';
import {requestTokens} from './requestTokens.js';

const requestSchema = z.object({grant: tokenSchema});

// The authorization code is already spent, so a failure here must not discard
// the tokens.
async function fetchAccountName(accessToken) {
  const account = await connectOnshape(accessToken)
    .getJson('/users/sessioninfo')
    .catch(() => null);
  return account?.name ?? null;
}

/** Exchanges the `grant` from forwardCadRedirect for the caller's CAD tokens. */
export async function linkCad({userId, data}) {
  const {grant} = parseRequest(requestSchema, data);
  const claims = await decryptLinkToken('grant', grant);
  if (claims?.userId !== userId) {
    throw new AppError(
      'cad/link-failed',
      'The grant is invalid, expired or was issued to another user.',
    );
  }
  const tokens = await requestTokens(
    {
      grant_type: 'authorization_code',
      code: claims.code,
      redirect_uri: getRedirectUri(),
    },
    'cad/link-failed',
  );
  return {...tokens, accountName: await fetchAccountName(tokens.accessToken)};
}
