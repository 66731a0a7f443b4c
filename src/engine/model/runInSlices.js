import {delay} from 'es-toolkit';

const SLICE_DURATION_MS = 10;
// A run's first slice shares its task with the caller's preceding work.
const FIRST_SLICE_DURATION_MS = 4;
// Each pause between slices waits for a display frame, so slices are longer while
// no model has to follow the camera.
const LONG_SLICE_DURATION_MS = 45;
// A run that starts this soon after a slice is in the same task, and shares its
// deadline.
const SAME_TASK_INTERVAL_MS = 2;

let deadlineMs = 0;
let sliceEndMs = 0;
let minSliceDurationMs = 0;

/** To be enabled only while no model is on screen. */
export function setLongSlicesEnabled(isEnabled) {
  minSliceDurationMs = isEnabled ? LONG_SLICE_DURATION_MS : 0;
  deadlineMs = Math.min(deadlineMs, getDeadlineMs(FIRST_SLICE_DURATION_MS));
}

function getDeadlineMs(durationMs) {
  return Date.now() + Math.max(durationMs, minSliceDurationMs);
}

/** Throws an AbortError if `signal` is aborted. React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('signal was aborted.'), {name: 'AbortError'});
  }
}

/**
 * Runs the generator `steps` to its end and resolves with its return value.
 * Each `yield` is a point at which the event loop may take over, so that the
 * scene keeps following the camera. Rejects with an AbortError once `signal`
 * is aborted.
 */
export async function runInSlices(steps, signal) {
  if (Math.abs(Date.now() - sliceEndMs) > SAME_TASK_INTERVAL_MS) {
    deadlineMs = getDeadlineMs(FIRST_SLICE_DURATION_MS);
  }
  for (;;) {
    assertNotAborted(signal);
    const step = runSlice(steps);
    if (step.done) {
      return step.value;
    }
    await delay(0);
    deadlineMs = getDeadlineMs(SLICE_DURATION_MS);
  }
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
