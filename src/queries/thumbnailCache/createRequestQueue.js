import {AppError} from 'dryfit-functions/shared/AppError';
import {delay} from 'es-toolkit';
import pLimit from 'p-limit';

/**
 * Returns `enqueueItem(key, item, signal)`, which resolves to `processItem(item)`.
 * An item waits at least `delayMs`, and `concurrency` items run at once. Equal
 * keys share a result. An item whose signals have all aborted is dropped.
 */
export function createRequestQueue({concurrency, delayMs, processItem}) {
  const limitConcurrency = pLimit(concurrency);
  const requestsByKey = new Map();

  async function processRequest(key, item) {
    try {
      if (requestsByKey.get(key).signals.every(signal => signal.aborted)) {
        throw new AppError('request/aborted', `Every signal of ${key} aborted`);
      }
      return await processItem(item);
    } finally {
      requestsByKey.delete(key);
    }
  }

  async function scheduleRequest(key, item) {
    await delay(delayMs);
    return limitConcurrency(processRequest, key, item);
  }

  return function enqueueItem(key, item, signal) {
    if (!requestsByKey.has(key)) {
      requestsByKey.set(key, {signals: [], result: scheduleRequest(key, item)});
    }
    const request = requestsByKey.get(key);
    request.signals.push(signal);
    return request.result;
  };
}
