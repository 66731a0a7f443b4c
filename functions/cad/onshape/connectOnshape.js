import {cadApiUrl, cadTrustedOrigins} from '../../params.js';
import {createOnshapeClient} from './createOnshapeClient.js';

/** Returns a client for the configured CAD server that acts as one user. */
export function connectOnshape(accessToken) {
  return createOnshapeClient({
    apiUrl: cadApiUrl.value(),
    trustedOrigins: cadTrustedOrigins.value().split(/\s*,\s*/),
    accessToken,
  });
}
