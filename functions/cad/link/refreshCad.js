import {z} from 'zod';
import {parseRequest} from '../../parseRequest.js';
import {cadOriginSchema, tokenSchema} from '../../shared/cadSchemas.js';
import {fetchAccount} from './fetchAccount.js';
import {requestTokens} from './requestTokens.js';

const requestSchema = z.object({
  refreshToken: tokenSchema,
  cadOrigin: cadOriginSchema,
});

/**
 * Returns a new token pair, with `cadOrigin` if the caller has none. The provider
 * invalidates `refreshToken`.
 */
export async function refreshCad({data}) {
  const {refreshToken, cadOrigin} = parseRequest(requestSchema, data);
  const tokens = await requestTokens(
    {grant_type: 'refresh_token', refresh_token: refreshToken},
    'cad/link-expired',
  );
  if (cadOrigin) {
    return tokens;
  }
  const account = await fetchAccount(tokens.accessToken);
  return {...tokens, cadOrigin: account.cadOrigin};
}
