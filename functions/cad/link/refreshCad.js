import {z} from 'zod';
import {parseRequest} from '../../parseRequest.js';
import {tokenSchema} from '../../shared/cadSchemas.js';
import {requestTokens} from './requestTokens.js';

const requestSchema = z.object({refreshToken: tokenSchema});

/** Returns a new token pair. The provider invalidates `refreshToken`. */
export function refreshCad({data}) {
  const {refreshToken} = parseRequest(requestSchema, data);
  return requestTokens(
    {grant_type: 'refresh_token', refresh_token: refreshToken},
    'cad/link-expired',
  );
}
