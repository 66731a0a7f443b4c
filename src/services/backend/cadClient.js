import {AppError} from 'dryfit-functions/shared/AppError';

import {isRateLimit} from '../../errors';
import {createCadTokenStore} from './cadTokenStore';

function getRemainingMs({startMs, durationMs}) {
  const elapsedMs = Date.now() - startMs;
  // Negative after the phone's clock is set back, which must not add to the wait.
  return elapsedMs < 0 ? 0 : durationMs - elapsedMs;
}

/** The app's only route to the CAD system, for one user. */
export function createCadClient({userId, callFunction, secureStorage}) {
  const tokenStore = createCadTokenStore({
    storageKey: `cadLink.${userId}`,
    secureStorage,
    requestRefresh: data => callFunction('refreshCad', data),
  });
  // Onshape limits each endpoint separately.
  const rateLimitsByOperation = new Map();

  /** Calls a function with `accessToken` and `cadOrigin` added to `data`. */
  async function callWithToken(functionName, data, options) {
    async function sendRequest(credentials) {
      const result = await callFunction(
        functionName,
        {...data, ...credentials},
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

    const credentials = await tokenStore.getCredentials();
    try {
      return await sendRequest(credentials);
    } catch (error) {
      if (error.code !== 'cad/token-expired') {
        throw error;
      }
      tokenStore.invalidateAccessToken(credentials.accessToken);
      return sendRequest(await tokenStore.getCredentials());
    }
  }

  /**
   * Runs a `cadProxy` operation. Until the operation's Retry-After has passed,
   * it rejects with the remaining `retryAfterMs` and sends no request.
   */
  async function callOperation(operation, parameters, options) {
    const rateLimit = rateLimitsByOperation.get(operation);
    const retryAfterMs = rateLimit ? getRemainingMs(rateLimit) : 0;
    if (retryAfterMs > 0) {
      throw new AppError(
        rateLimit.code,
        `Operation ${operation} is rate-limited for another ${retryAfterMs} ms`,
        {retryAfterMs},
      );
    }
    try {
      return await callWithToken('cadProxy', {operation, parameters}, options);
    } catch (error) {
      if (isRateLimit(error)) {
        rateLimitsByOperation.set(operation, {
          code: error.code,
          startMs: Date.now(),
          durationMs: error.details.retryAfterMs,
        });
      }
      throw error;
    }
  }

  return {
    callOperation,
    callWithToken,
    clearRateLimit: operation => rateLimitsByOperation.delete(operation),
    getLink: tokenStore.getLink,
    getOrigin: tokenStore.getOrigin,
    removeLink: tokenStore.removeLink,
    restoreLink: tokenStore.restoreLink,
    subscribe: tokenStore.subscribe,

    async requestAuthorizationUrl() {
      const {authorizationUrl} = await callFunction('startCadLink', {});
      return authorizationUrl;
    },

    /** The URL requests the write scope too, which only the linked account can grant. */
    async requestWriteAuthorizationUrl() {
      const {authorizationUrl} = await callWithToken('startCadLink', {
        isWriteAccess: true,
      });
      return authorizationUrl;
    },

    async completeLink(grant) {
      await tokenStore.saveLink(await callFunction('linkCad', {grant}));
    },
  };
}
