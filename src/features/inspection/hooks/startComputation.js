import {runInSlices} from '../../../engine/model';

/** Runs the generator `steps` between frames. Returns the function that cancels it. */
export function startComputation(steps, onResult) {
  const controller = new AbortController();
  const {signal} = controller;
  runInSlices(steps, signal).then(
    result => {
      if (!signal.aborted) {
        onResult(result);
      }
    },
    error => {
      if (!signal.aborted) {
        throw error;
      }
    },
  );
  return () => controller.abort();
}
