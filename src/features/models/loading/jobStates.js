import {addFailure, canRetry} from './failurePolicy';

/**
 * Work that runs beside a model's loads, one run at a time.
 *
 * @typedef {object} Job
 * @property {'idle'|'due'|'running'} status
 * @property {?Failure} failure An idle job with a failure waits for its backoff.
 */
export const IDLE_JOB = {status: 'idle', failure: null};

export function scheduleJob(job) {
  return {...job, status: 'due'};
}

export function startJob(job) {
  return {...job, status: 'running'};
}

/** A job that was scheduled again while it ran stays due. */
export function finishJob(job, event) {
  return {
    status: job.status === 'due' ? 'due' : 'idle',
    failure: event.error ? addFailure(job.failure, event) : null,
  };
}

export function retryJobIfDue(job, timestamp) {
  const isDue =
    job.status === 'idle' && job.failure && canRetry(job.failure, timestamp);
  return isDue ? scheduleJob(job) : job;
}
