import {AppError} from 'dryfit-functions/shared/AppError';

import {createCadTokenStore} from './cadTokenStore';

/** The app's only route to the CAD system, for one user. */
export function createCadClient({userId, callFunction, secureStorage}) {
  const tokenStore = createCadTokenStore({
    storageKey: `cadLink.${userId}`,
    secureStorage,
    requestRefresh: refreshToken => callFunction('refreshCad', {refreshToken}),
  });
  // Onshape limits each endpoint separately.
  const retryAtMsByOperation = new Map();

  /** Calls a function with `accessToken` added to `data`. */
  async function callWithToken(functionName, data, options) {
    async function sendRequest(accessToken) {
      const result = await callFunction(
        functionName,
        {...data, accessToken},
        options,
      );
      // The caller would otherwise cache CAD data after the purge.
      if (!tokenStore.getLink()) {
        throw new AppError(
          'cad/link-expired',
          `CAD account was unlinked during ${functionName}`,
        );
      }
      return result;
    }

    const accessToken = await tokenStore.getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (error.code !== 'cad/token-expired') {
        throw error;
      }
      tokenStore.invalidateAccessToken(accessToken);
      return sendRequest(await tokenStore.getAccessToken());
    }
  }

  /**
   * Runs a `cadProxy` operation. Until the operation's Retry-After has passed,
   * it rejects with the remaining `retryAfterMs` and sends no request.
   */
  async function callOperation(operation, parameters, options) {
    const retryAfterMs =
      (retryAtMsByOperation.get(operation) ?? 0) - Date.now();
    if (retryAfterMs > 0) {
      throw new AppError(
        'cad/rate-limited',
        `Operation ${operation} is rate-limited for another ${retryAfterMs} ms`,
        {retryAfterMs},
      );
    }
    try {
      return await callWithToken('cadProxy', {operation, parameters}, options);
    } catch (error) {
      if (error.code === 'cad/rate-limited') {
        const retryAtMs = Date.now() + error.details.retryAfterMs;
        retryAtMsByOperation.set(operation, retryAtMs);
      }
      throw error;
    }
  }

  return {
    callOperation,
    callWithToken,
    getLink: tokenStore.getLink,
    removeLink: tokenStore.removeLink,
    restoreLink: tokenStore.restoreLink,
    subscribe: tokenStore.subscribe,

    async requestAuthorizationUrl() {
      const {authorizationUrl} = await callFunction('startCadLink', {});
      return authorizationUrl;
    },

    async completeLink(grant) {
      await tokenStore.saveLink(await callFunction('linkCad', {grant}));
    },
  };
}
