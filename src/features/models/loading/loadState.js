import {STALE_FAILURE_COUNT} from './failurePolicy';
import {IDLE_JOB} from './jobStates';

export const LoadStatus = {
  /** The first parts are being read from the cache or downloaded. */
  OPENING: 'opening',
  /** Some parts are on screen, and the others are being downloaded. */
  STREAMING: 'streaming',
  /** Some parts failed, and wait for their next attempt. */
  INCOMPLETE: 'incomplete',
  /** No newer edit is known. */
  CURRENT: 'current',
  /** The manifest is being read after an edit, which may be in another tab. */
  READING: 'reading',
  /** A newer design is being downloaded. */
  UPDATING: 'updating',
  /** The model came from the cache and is unchecked, or its update failed. */
  OUTDATED: 'outdated',
  /** Nothing is on screen, and nothing is being loaded. */
  FAILED: 'failed',
};

const {OPENING, STREAMING, CURRENT, READING, UPDATING, FAILED} = LoadStatus;

/**
 * The state of `reduceLoadState` for one open model.
 *
 * @typedef {object} LoadState
 * @property {string} status A LoadStatus.
 * @property {boolean} isVersion
 * @property {?string} checkedMicroversionId The result of the last check.
 * @property {?string} triggerMicroversionId The checked one when the last load began.
 * @property {string[]} coveredMicroversionIds The model is at least as new as these.
 * @property {?Failure} checkFailure
 * @property {?Failure} loadFailure
 * @property {boolean} areMatesMissing The cached manifest must be read again for them.
 * @property {?Failure} matesFailure Of that read, which does not make the model stale.
 * @property {{access: Job, completion: Job, detail: Job, retry: Job}} jobs
 * @property {string[]} decalStudioIds Checked for decals, beyond the default policy.
 * @property {string[]} detailPartIds Drawn at full detail, the last requested first.
 */
export const INITIAL_LOAD_STATE = {
  status: OPENING,
  isVersion: false,
  checkedMicroversionId: null,
  triggerMicroversionId: null,
  coveredMicroversionIds: [],
  checkFailure: null,
  loadFailure: null,
  areMatesMissing: false,
  matesFailure: null,
  jobs: {
    access: IDLE_JOB,
    completion: IDLE_JOB,
    detail: IDLE_JOB,
    retry: IDLE_JOB,
  },
  decalStudioIds: [],
  detailPartIds: [],
};

export function isLoadRunning(status) {
  return [OPENING, STREAMING, READING, UPDATING].includes(status);
}

/** The first check also registers a webhook, so it waits for the first load. */
export function needsChecks({status, isVersion, loadFailure}) {
  const isFirstLoad =
    status === OPENING || (status === STREAMING && !loadFailure);
  return !isVersion && !isFirstLoad;
}

/** Returns the Failure that makes a model on screen stale, or null. */
function findStaleCause({checkFailure, loadFailure, jobs}) {
  const failureCount = (checkFailure?.count ?? 0) + (loadFailure?.count ?? 0);
  if (failureCount >= STALE_FAILURE_COUNT) {
    return checkFailure ?? loadFailure;
  }
  // Any other failure of this job concerns only decals, and is a note.
  const {failure} = jobs.completion;
  return failure?.code === 'storage/full' ? failure : null;
}

/** Returns the `state` of the specification's LoadedModel. */
export function getModelState(loadState) {
  const {status} = loadState;
  if (status === OPENING) {
    return 'loading';
  }
  if (status === FAILED) {
    return 'failed';
  }
  if (findStaleCause(loadState)) {
    return 'stale';
  }
  return status === CURRENT || status === READING ? 'ready' : 'updating';
}

function findReportedFailure(loadState) {
  const {status, loadFailure} = loadState;
  if (status === FAILED) {
    return loadFailure;
  }
  return status === OPENING ? null : findStaleCause(loadState);
}

function hasFailedRequests({status, jobs: {retry}}) {
  return (
    status === STREAMING &&
    retry.status === 'idle' &&
    retry.failure !== null &&
    retry.failure.rateLimitEndsAt === null
  );
}

/** Returns the fields of a ModelStatus that follow from `loadState`. */
export function describeLoadState(loadState) {
  const failure = findReportedFailure(loadState);
  return {
    state: getModelState(loadState),
    errorCode: failure?.code ?? null,
    retryAt: failure?.rateLimitEndsAt ?? null,
    isStreaming: loadState.status === STREAMING,
    hasFailedRequests: hasFailedRequests(loadState),
  };
}
