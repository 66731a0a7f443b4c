import {AppError} from 'dryfit-functions/shared/AppError';

/**
 * Returns `enqueueItem(key, item, signal)`, which resolves to the item's result.
 * `processItems` maps a batch of items to their results, one batch at a time.
 * Equal keys share a result. An item whose signals have all aborted is dropped.
 */
export function createBatchQueue({batchSize, delayMs, processItems}) {
  // Queued and in-flight requests, oldest first.
  const requestsByKey = new Map();
  let isProcessing = false;

  function settleRequest({key, callers}, settleCaller) {
    requestsByKey.delete(key);
    callers.forEach(settleCaller);
  }

  function rejectRequests(requests, error) {
    requests.forEach(request =>
      settleRequest(request, ({reject}) => reject(error)),
    );
  }

  async function processBatch(requests) {
    try {
      const results = await processItems(requests.map(({item}) => item));
      requests.forEach((request, index) =>
        settleRequest(request, ({resolve}) => resolve(results[index])),
      );
    } catch (error) {
      rejectRequests(requests, error);
    }
  }

  async function processQueue() {
    isProcessing = true;
    while (requestsByKey.size > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      rejectRequests(
        [...requestsByKey.values()].filter(isAborted),
        new AppError('request/aborted', 'Every signal of the item aborted'),
      );
      if (requestsByKey.size > 0) {
        await processBatch([...requestsByKey.values()].slice(0, batchSize));
      }
    }
    isProcessing = false;
  }

  return function enqueueItem(key, item, signal) {
    return new Promise((resolve, reject) => {
      const request = requestsByKey.get(key) ?? {key, item, callers: []};
      request.callers.push({resolve, reject, signal});
      requestsByKey.set(key, request);
      if (!isProcessing) {
        processQueue();
      }
    });
  };
}

function isAborted({callers}) {
  return callers.every(({signal}) => signal.aborted);
}
