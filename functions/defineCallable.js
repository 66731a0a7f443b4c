import {HttpsError, onCall} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {createRateLimiter, DEFAULT_RATE_LIMIT} from './rateLimit.js';
import {AppError} from './shared/AppError.js';

const STATUS_BY_ERROR_CODE = {
  'auth/required': 'unauthenticated',
  'cad/export-not-permitted': 'permission-denied',
  'cad/no-access': 'permission-denied',
  'cad/quota-exceeded': 'resource-exhausted',
  'cad/rate-limited': 'resource-exhausted',
  'cad/unavailable': 'unavailable',
  'request/invalid': 'invalid-argument',
  'request/rate-limited': 'resource-exhausted',
  'session/no-cad-access': 'permission-denied',
  'session/not-found': 'not-found',
  'session/not-host': 'permission-denied',
  'session/too-many-attempts': 'resource-exhausted',
};

function convertToHttpsError(error) {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    const details = {...error.details, code: error.code};
    return new HttpsError(status, error.message, details);
  }
  logger.error('Unexpected error', error);
  // Without details, a client cannot tell this from an unreachable server.
  return new HttpsError('internal', 'Unexpected server error.', {
    code: 'server/internal',
  });
}

/**
 * Defines a callable for signed-in users. `handleCall` receives
 * `{userId, data, rawRequest}`; an AppError that it throws reaches the client
 * as `details.code`.
 */
export function defineCallable(
  {rateLimit = DEFAULT_RATE_LIMIT, ...options},
  handleCall,
) {
  const countCall = createRateLimiter(rateLimit);
  return onCall(options, async ({auth, data, rawRequest}) => {
    try {
      if (!auth) {
        throw new AppError('auth/required', 'The call has no ID token.');
      }
      countCall(auth.uid);
      return await handleCall({userId: auth.uid, data, rawRequest});
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}
