import {AppError} from '../../shared/AppError.js';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const ERROR_CODE_BY_STATUS = {
  401: 'cad/token-expired',
  402: 'cad/quota-exceeded',
  403: 'cad/no-access',
  404: 'cad/no-access',
  408: 'cad/unavailable',
  429: 'cad/rate-limited',
  // Onshape's own timeout.
  499: 'cad/unavailable',
};

function getErrorCode(status) {
  const isClientError = status >= 400 && status < 500;
  return (
    ERROR_CODE_BY_STATUS[status] ??
    (isClientError ? 'cad/bad-request' : 'cad/unavailable')
  );
}

function getRetryAfterMs(headers) {
  const seconds = Number(headers.get('retry-after'));
  const isValid = Number.isFinite(seconds) && seconds > 0;
  return (isValid ? seconds : DEFAULT_RETRY_AFTER_SECONDS) * 1000;
}

/**
 * Returns the AppError for a failed fetch `response`. Only the status decides,
 * because Onshape's error bodies are undocumented and not always JSON.
 */
export function createStatusError({status, headers, url}) {
  return new AppError(
    getErrorCode(status),
    `${new URL(url).pathname} returned HTTP ${status}.`,
    status === 429
      ? {status, retryAfterMs: getRetryAfterMs(headers)}
      : {status},
  );
}
