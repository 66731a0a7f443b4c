import {cadClientId, cadOauthUrl, cadScopes} from '../../params.js';
import {getRedirectUri} from './getRedirectUri.js';
import {encryptLinkToken} from './linkTokens.js';

/** Returns the authorization URL, with a `state` that names the caller. */
export async function startCadLink({userId}) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: cadClientId.value(),
    redirect_uri: getRedirectUri(),
    scope: cadScopes.value(),
    state: await encryptLinkToken('state', {userId}),
  });
  return {authorizationUrl: `${cadOauthUrl.value()}/authorize?${query}`};
}
