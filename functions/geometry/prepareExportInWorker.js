import {Piscina} from 'piscina';
import {CAD_PROXY_CPU_COUNT} from '../cad/proxySettings.js';
import {AppError} from '../shared/AppError.js';

const IDLE_TIMEOUT_MS = 60_000;

const pool = new Piscina({
  filename: new URL('meshWorker.js', import.meta.url).href,
  // One thread starts with this module, while the first export is downloading.
  minThreads: 1,
  maxThreads: CAD_PROXY_CPU_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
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
