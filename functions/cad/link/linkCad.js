import {z} from 'zod';
import {parseRequest} from '../../parseRequest.js';
import {AppError} from '../../shared/AppError.js';
import {tokenSchema} from '../../shared/cadSchemas.js';
import {fetchAccount, fetchAccountKey} from './fetchAccount.js';
import {getRedirectUri} from './getRedirectUri.js';
import {decryptLinkToken} from './linkTokens.js';
import {requestTokens} from './requestTokens.js';

const requestSchema = z.object({grant: tokenSchema});

/** Unsent comments and cached documents must not pass to another CAD account. */
async function assertSameAccount(accessToken, expectedKey) {
  if ((await fetchAccountKey(accessToken)) !== expectedKey) {
    throw new AppError(
      'cad/account-mismatch',
      'The CAD account that granted the write scope is not the linked one.',
    );
  }
}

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
  if (claims.accountKey) {
    await assertSameAccount(tokens.accessToken, claims.accountKey);
  }
  return {...tokens, ...(await fetchAccount(tokens.accessToken))};
}
