import {Piscina} from 'piscina';
import {AppError} from '../shared/AppError.js';

// cadProxy's CPU count. The threads start with this module, while the first
// export is still downloading.
const THREAD_COUNT = 2;

const pool = new Piscina({
  filename: new URL('meshWorker.js', import.meta.url).href,
  minThreads: THREAD_COUNT,
  maxThreads: THREAD_COUNT,
});

/**
 * Runs `prepareExport(task)` in a worker thread, so that the instance keeps
 * answering other calls. Aborting `signal` ends the thread's work.
 */
export async function prepareExportInWorker(task, signal) {
  const {result, failure} = await pool.run(task, {signal});
  if (failure) {
    throw new AppError(failure.code, failure.message);
  }
  return result;
}
