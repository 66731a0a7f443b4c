import {noop} from 'es-toolkit';
import pLimit from 'p-limit';

import {runInSlices} from '../../../engine/model';
import {isRateLimit} from '../../../errors';
import {showContent} from './showContent';

const MIN_REBUILD_INTERVAL_MS = 500;
// Rebuilds then take at most a fifth of the time that decoding also needs.
const INTERVAL_TO_BUILD_RATIO = 4;

/**
 * Downloads what `content` lacks, with the options of `downloadMissing`. Resolves
 * to the error that decides the next attempt, or null.
 */
export async function downloadParts(content, {onFailure = noop, ...options}) {
  const failures = await content.download.downloadMissing({
    ...options,
    onFailure(failure) {
      failure.geometryIndices.forEach(index =>
        content.failedIndices.add(index),
      );
      onFailure(failure);
    },
  });
  const errors = failures.map(failure => failure.error);
  return errors.find(isRateLimit) ?? errors.at(-1) ?? null;
}

/** Returns a function that shows `content` at once, or after the running interval. */
function createThrottledRebuild(context, content, {signal, delay}) {
  const enqueueRebuild = pLimit(1);

  async function rebuildModel() {
    const startMs = Date.now();
    if (await showContent({...context, signal}, content)) {
      const intervalMs = (Date.now() - startMs) * INTERVAL_TO_BUILD_RATIO;
      await runInSlices(content.partTree.prepareNodes(), signal);
      await delay(Math.max(intervalMs, MIN_REBUILD_INTERVAL_MS));
    }
  }

  return function requestRebuild() {
    const {loadedPartCount, partCount} = content.download.getProgress();
    if (enqueueRebuild.pendingCount === 0 && loadedPartCount < partCount) {
      // The final build throws the same error, and reports it.
      enqueueRebuild(rebuildModel).catch(noop);
    }
  };
}

/**
 * As `downloadParts`, and shows the parts as they arrive. The end of the download
 * cancels a running rebuild, so that the caller's final build does not wait.
 */
export async function streamParts(context, content) {
  content.repeatableFailures = [];
  const {value, error} = await context.fork(forkApi => {
    const requestRebuild = createThrottledRebuild(context, content, forkApi);
    return downloadParts(content, {
      signal: forkApi.signal,
      onArrival: requestRebuild,
      onFailure(failure) {
        // A halted download fails hundreds of requests in one task.
        if (content.repeatableFailures.length === 0) {
          context.sendEvent({type: 'requestFailed', error: failure.error});
        }
        content.repeatableFailures.push(failure);
        requestRebuild();
      },
    });
  }).result;
  if (error) {
    throw error;
  }
  return value;
}
