import {functionsUrl} from '../../params.js';

/** Returns the redirect URI that the Onshape OAuth application registers. */
export function getRedirectUri() {
  return `${functionsUrl.value()}/forwardCadRedirect`;
}
