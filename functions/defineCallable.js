import {HttpsError, onCall} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {createLazyHandler} from './createLazyHandler.js';
import {createRateLimiter, DEFAULT_RATE_LIMIT} from './rateLimit.js';
import {AppError} from './shared/AppError.js';

const STATUS_BY_ERROR_CODE = {
  'auth/account-deleted': 'unauthenticated',
  'auth/required': 'unauthenticated',
  'cad/export-not-permitted': 'permission-denied',
  'cad/no-access': 'permission-denied',
  'cad/quota-exceeded': 'resource-exhausted',
  'cad/rate-limited': 'resource-exhausted',
  'cad/unavailable': 'unavailable',
  'cad/write-access-required': 'permission-denied',
  'comment/deleted': 'not-found',
  'comment/lease-held': 'aborted',
  'request/invalid': 'invalid-argument',
  'request/rate-limited': 'resource-exhausted',
  'session/no-cad-access': 'permission-denied',
  'session/not-found': 'not-found',
  'session/not-host': 'permission-denied',
  'session/too-many-attempts': 'resource-exhausted',
};

const assertUserNotDeleted = createLazyHandler(
  () => import('./account/deletedUsers.js'),
  'assertUserNotDeleted',
);

function convertToHttpsError(error) {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    const details = {...error.details, code: error.code};
    return new HttpsError(status, error.message, details);
  }
  logger.error('Unexpected error', error);
  // Without details, a client cannot distinguish this from an unreachable server.
  return new HttpsError('internal', 'Unexpected server error.', {
    code: 'server/internal',
  });
}

// `ip` comes from X-Forwarded-For, in which a client can put another user's id.
function getCallerKey({auth, rawRequest}) {
  return auth ? `user:${auth.uid}` : `ip:${rawRequest.ip}`;
}

/**
 * Defines a callable that needs no sign-in. `handleRequest` receives Firebase's
 * request; an AppError that it throws reaches the client as `details.code`.
 */
export function definePublicCallable(
  {rateLimit = DEFAULT_RATE_LIMIT, ...options},
  handleRequest,
) {
  const countCall = createRateLimiter(rateLimit);
  return onCall(options, async request => {
    try {
      countCall(getCallerKey(request));
      return await handleRequest(request);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}

/**
 * Defines a callable for signed-in users whose account is not deleted.
 * `handleCall` receives `{userId, data, rawRequest}`.
 */
export function defineCallable(
  {allowsDeletedUser = false, ...options},
  handleCall,
) {
  return definePublicCallable(options, async ({auth, data, rawRequest}) => {
    if (!auth) {
      throw new AppError('auth/required', 'The call has no ID token.');
    }
    if (!allowsDeletedUser) {
      await assertUserNotDeleted(auth.uid);
    }
    return handleCall({userId: auth.uid, data, rawRequest});
  });
}
