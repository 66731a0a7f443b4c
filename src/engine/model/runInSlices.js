const SLICE_DURATION_MS = 10;

/**
 * Runs the generator `steps` to its end and resolves with its return value.
 * Each `yield` is a point at which the event loop may take over, so that the
 * scene keeps following the camera. Rejects with an AbortError once `signal`
 * is aborted.
 */
export async function runInSlices(steps, signal) {
  while (!signal?.aborted) {
    const step = runSlice(steps);
    if (step.done) {
      return step.value;
    }
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  throw Object.assign(new Error('signal was aborted.'), {name: 'AbortError'});
}

function runSlice(steps) {
  const deadlineMs = Date.now() + SLICE_DURATION_MS;
  let step = steps.next();
  while (!step.done && Date.now() < deadlineMs) {
    step = steps.next();
  }
  return step;
}

/** Calls `processChunk(start, end)` over 0..count, and yields after each. */
export function* processInChunks(count, chunkSize, processChunk) {
  for (let start = 0; start < count; start += chunkSize) {
    processChunk(start, Math.min(start + chunkSize, count));
    yield;
  }
}
