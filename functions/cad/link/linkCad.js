import {z} from 'zod';
import {parseRequest} from '../../parseRequest.js';
import {AppError} from '../../shared/AppError.js';
import {tokenSchema} from '../../shared/cadSchemas.js';
import {fetchAccount} from './fetchAccount.js';
import {getRedirectUri} from './getRedirectUri.js';
import {decryptLinkToken} from './linkTokens.js';
import {requestTokens} from './requestTokens.js';

const requestSchema = z.object({grant: tokenSchema});

/** Exchanges the `grant` from forwardCadRedirect for the caller's CAD tokens. */
export async function linkCad({userId, data}) {
  const {grant} = parseRequest(requestSchema, data);
  const claims = await decryptLinkToken('grant', grant);
  if (claims?.userId !== userId) {
    throw new AppError(
      'cad/link-failed',
      `grant is invalid, has expired or was not issued to user ${userId}.`,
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
  return {...tokens, ...(await fetchAccount(tokens.accessToken))};
}
