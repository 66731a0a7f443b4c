import {AppError} from 'dryfit-functions/shared/AppError';
import {httpsCallable} from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;

// The SDK reports a request that never arrived as functions/internal.
const APP_CODES_BY_SDK_CODE = {
  'functions/deadline-exceeded': 'network/unreachable',
  'functions/internal': 'network/unreachable',
  'functions/unavailable': 'network/unreachable',
  'functions/unauthenticated': 'auth/required',
};

/** Returns `callFunction(name, data, {timeoutMs})`, which rejects with AppError. */
export function createFunctionCaller(functions) {
  return async function callFunction(
    name,
    data,
    {timeoutMs = DEFAULT_TIMEOUT_MS} = {},
  ) {
    try {
      const sendRequest = httpsCallable(functions, name, {timeout: timeoutMs});
      return (await sendRequest(data)).data;
    } catch (error) {
      const {code, ...details} = error.details ?? {};
      throw new AppError(
        code ?? APP_CODES_BY_SDK_CODE[error.code] ?? error.code,
        `Function ${name} failed: ${error.message}`,
        details,
      );
    }
  };
}
