import {delay} from 'es-toolkit';
import pLimit from 'p-limit';
import {assertNotAborted} from '../../../engine/model';

export const CONCURRENT_REQUEST_COUNT = 6;

// Repeated requests have their own limit, so that they wait for no other studio.
const CONCURRENT_REPEAT_COUNT = 2;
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
 * Calls `sendCall` for each of `requests` (`{studioIndex, geometryIndices}`),
 * six at once and in order. Resolves to the failed requests, each with `error`.
 *
 * `handleResponse(request, response)` runs for one response at a time, and may
 * resolve to more requests. `onFailure(failure)` also gets `failure.repeatRequest`,
 * which adds the request to this run again, and does nothing once the run has ended.
 *
 * Once `signal` is aborted no call starts. Calls in flight are still handled,
 * because their CAD quota is spent, and then it rejects with an AbortError.
 */
export async function runRequests(
  requests,
  {sendCall, handleResponse, onFailure, signal},
) {
  const limitCalls = pLimit(CONCURRENT_REQUEST_COUNT);
  const limitHandling = pLimit(1);
  const limitRepeats = pLimit(CONCURRENT_REPEAT_COUNT);
  const failuresByRequest = new Map();
  const pendingRuns = new Set();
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
      const response = await sendCall(request).catch(trackError);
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

  async function runRequest(request, enqueueCall) {
    try {
      const response = await enqueueCall(() => sendRequest(request));
      const nextRequests = await limitHandling(() =>
        handleResponse(request, response).catch(trackError),
      );
      await startRequests(nextRequests ?? [], enqueueCall);
    } catch (error) {
      if (!signal?.aborted) {
        const failure = {...request, error};
        failuresByRequest.set(request, failure);
        onFailure?.({...failure, repeatRequest: () => repeatRequest(request)});
      }
    }
  }

  async function startRequests(newRequests, enqueueCall) {
    const run = Promise.all(
      newRequests.map(request => runRequest(request, enqueueCall)),
    );
    pendingRuns.add(run);
    await run;
    pendingRuns.delete(run);
  }

  async function repeatRequest(request) {
    if (pendingRuns.size > 0) {
      failuresByRequest.delete(request);
      await startRequests([request], limitRepeats);
    }
  }

  await startRequests(requests, limitCalls);
  while (pendingRuns.size > 0) {
    await Promise.all([...pendingRuns]);
  }
  assertNotAborted(signal);
  return [...failuresByRequest.values()];
}
