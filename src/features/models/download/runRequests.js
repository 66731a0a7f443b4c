import {STUDIO_DEADLINE_MS} from 'dryfit-functions/shared/limits';
import {delay} from 'es-toolkit';
import pLimit from 'p-limit';
import {assertNotAborted} from '../../../engine/model';

export const CONCURRENT_REQUEST_COUNT = 6;

// The server's deadline, plus time to transfer the response on a slow network.
const REQUEST_TIMEOUT_MS = STUDIO_DEADLINE_MS + 120_000;
const SERVER_ERROR_RETRY_DELAYS_MS = [500, 1500];

// After one of these, a request for any other studio would fail too.
const HALTING_ERROR_CODES = [
  'auth/required',
  'cad/export-not-permitted',
  'cad/link-expired',
  'cad/quota-exceeded',
  'cad/rate-limited',
  'request/rate-limited',
  'storage/full',
];

function isServerError({code, details}) {
  return code === 'server/internal' || details?.status >= 500;
}

/**
 * Calls `operation` for each of `requests` (`{studioIndex, geometryIndices}`),
 * six at once and in order. Resolves to the failed requests, each with `error`.
 *
 * `getParameters(request)` runs just before each call. `handleResponse(request,
 * response)` runs for one response at a time, and may resolve to more requests.
 *
 * Once `signal` is aborted no call starts. Calls in flight are still handled,
 * because their CAD quota is spent, and then it rejects with an AbortError.
 */
export async function runRequests(
  requests,
  {cad, operation, getParameters, handleResponse, onFailure, signal},
) {
  const limitCalls = pLimit(CONCURRENT_REQUEST_COUNT);
  const limitHandling = pLimit(1);
  const failures = [];
  let haltingError = null;
  let unreachableCount = 0;

  // One unreachable call can be a crashed instance; a run of them is the network.
  function trackError(error) {
    unreachableCount += error.code === 'network/unreachable' ? 1 : 0;
    if (
      HALTING_ERROR_CODES.includes(error.code) ||
      unreachableCount >= CONCURRENT_REQUEST_COUNT
    ) {
      haltingError ??= error;
    }
    throw error;
  }

  async function sendRequest(request, retryCount = 0) {
    assertNotAborted(signal);
    if (haltingError) {
      throw haltingError;
    }
    try {
      const response = await cad
        .callOperation(operation, getParameters(request), {
          timeoutMs: REQUEST_TIMEOUT_MS,
        })
        .catch(trackError);
      unreachableCount = 0;
      return response;
    } catch (error) {
      const delayMs = SERVER_ERROR_RETRY_DELAYS_MS[retryCount];
      if (!isServerError(error) || delayMs === undefined) {
        throw error;
      }
      await delay(delayMs);
      return sendRequest(request, retryCount + 1);
    }
  }

  async function runRequest(request) {
    try {
      const response = await limitCalls(() => sendRequest(request));
      const nextRequests = await limitHandling(() =>
        handleResponse(request, response).catch(trackError),
      );
      await Promise.all((nextRequests ?? []).map(runRequest));
    } catch (error) {
      if (!signal?.aborted) {
        failures.push({...request, error});
        onFailure?.(failures.at(-1));
      }
    }
  }

  await Promise.all(requests.map(runRequest));
  assertNotAborted(signal);
  return failures;
}
