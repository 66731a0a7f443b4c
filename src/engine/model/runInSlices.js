import {delay} from 'es-toolkit';

const SLICE_DURATION_MS = 10;
// A run's first slice shares its task with whatever the caller did before it.
const FIRST_SLICE_DURATION_MS = 4;
// A run that starts this soon after a slice is in the same task, and shares its
// deadline.
const SAME_TASK_INTERVAL_MS = 2;

let deadlineMs = 0;
let sliceEndMs = 0;

/**
 * Runs the generator `steps` to its end and resolves with its return value.
 * Each `yield` is a point at which the event loop may take over, so that the
 * scene keeps following the camera. Rejects with an AbortError once `signal`
 * is aborted.
 */
export async function runInSlices(steps, signal) {
  if (Date.now() - sliceEndMs > SAME_TASK_INTERVAL_MS) {
    deadlineMs = Date.now() + FIRST_SLICE_DURATION_MS;
  }
  while (!signal?.aborted) {
    const step = runSlice(steps);
    if (step.done) {
      return step.value;
    }
    await delay(0);
    deadlineMs = Date.now() + SLICE_DURATION_MS;
  }
  throw Object.assign(new Error('signal was aborted.'), {name: 'AbortError'});
}

function runSlice(steps) {
  let step = steps.next();
  while (!step.done && Date.now() < deadlineMs) {
    step = steps.next();
  }
  sliceEndMs = Date.now();
  return step;
}

/** Calls `processChunk(start, end)` over 0..count, and yields after each. */
export function* processInChunks(count, chunkSize, processChunk) {
  for (let start = 0; start < count; start += chunkSize) {
    processChunk(start, Math.min(start + chunkSize, count));
    yield;
  }
}

/** As processInChunks, with one call of `processItem(index)` for each index. */
export function processEach(count, chunkSize, processItem) {
  return processInChunks(count, chunkSize, (start, end) => {
    for (let index = start; index < end; index++) {
      processItem(index);
    }
  });
}
