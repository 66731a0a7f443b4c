import {uniq} from 'es-toolkit';
import {cadClientId, cadOauthUrl, cadScopes} from '../../params.js';
import {parseRequest} from '../../parseRequest.js';
import {cadCredentialsSchema} from '../../shared/cadSchemas.js';
import {fetchAccountKey} from './fetchAccount.js';
import {getRedirectUri} from './getRedirectUri.js';
import {encryptLinkToken} from './linkTokens.js';

const WRITE_SCOPE = 'OAuth2Write';

/**
 * Returns the authorization URL, with a `state` that names the caller. With
 * `isWriteAccess` and the current credentials, the URL also requests the write
 * scope, and `state` names the CAD account that must grant it.
 */
export async function startCadLink({userId, data}) {
  const scopes = cadScopes.value().split(' ');
  const claims = {userId};
  if (data?.isWriteAccess) {
    const {accessToken} = parseRequest(cadCredentialsSchema, data);
    claims.accountKey = await fetchAccountKey(accessToken);
    scopes.push(WRITE_SCOPE);
  }
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: cadClientId.value(),
    redirect_uri: getRedirectUri(),
    scope: uniq(scopes).join(' '),
    state: await encryptLinkToken('state', claims),
  });
  return {authorizationUrl: `${cadOauthUrl.value()}/authorize?${query}`};
}
