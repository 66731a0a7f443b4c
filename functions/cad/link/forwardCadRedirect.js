import {stringify} from 'node:querystring';
import {appRedirectUrl} from '../../params.js';
import {decryptLinkToken, encryptLinkToken} from './linkTokens.js';

const MAX_MESSAGE_LENGTH = 300;

async function createAppQuery({state, code, error, error_description}) {
  const claims = await decryptLinkToken('state', state);
  if (!claims) {
    return {
      error: 'invalid_state',
      message: 'The approval page was open for too long.',
    };
  }
  if (typeof code !== 'string') {
    const message = error_description ?? error ?? 'No approval was received.';
    return {
      error: error ?? 'invalid_request',
      message: String(message).slice(0, MAX_MESSAGE_LENGTH),
    };
  }
  const {userId, accountKey} = claims;
  const grant = await encryptLinkToken('grant', {userId, accountKey, code});
  return {grant};
}

/**
 * Forwards the provider's redirect to the app, because Onshape accepts only
 * https redirect URIs. The app receives `grant`, or `error` and `message`.
 */
export async function forwardCadRedirect(request, response) {
  const appQuery = stringify(await createAppQuery(request.query));
  response.set('Cache-Control', 'no-store');
  response.redirect(`${appRedirectUrl.value()}?${appQuery}`);
}
