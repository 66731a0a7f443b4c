import {mapValues, union} from 'es-toolkit';

import {addFailure, canRetry, isTransient, skipBackoff} from './failurePolicy';
import {
  IDLE_JOB,
  finishJob,
  retryJobIfDue,
  scheduleJob,
  startJob,
} from './jobStates';
import {
  INITIAL_LOAD_STATE,
  LoadStatus,
  getModelState,
  isLoadRunning,
} from './loadState';
import {startDueMatesRead} from './startDueMatesRead';

const MAX_DETAIL_PART_COUNT = 200;

const {OPENING, STREAMING, INCOMPLETE, CURRENT} = LoadStatus;
const {READING, UPDATING, OUTDATED, FAILED} = LoadStatus;

// Each can concern one tab or workspace, or the whole document.
const DENIAL_CODES = [
  'cad/no-access',
  'session/no-cad-access',
  'model/parts-unavailable',
];

function updateJob(state, jobName, reduceJob, event) {
  const {jobs} = state;
  return {
    ...state,
    jobs: {...jobs, [jobName]: reduceJob(jobs[jobName], event)},
  };
}

function scheduleJobIf(isDue, state, jobName) {
  return isDue ? updateJob(state, jobName, scheduleJob) : state;
}

/** Continues the Failure in `field`. The first denial in a run checks access. */
function recordFailure(state, field, event, overrides) {
  const {code} = event.error;
  return scheduleJobIf(
    DENIAL_CODES.includes(code) && state[field]?.code !== code,
    {...state, [field]: {...addFailure(state[field], event), ...overrides}},
    'access',
  );
}

function unloadModel(state) {
  return {
    ...state,
    status: FAILED,
    coveredMicroversionIds: [],
    jobs: {...INITIAL_LOAD_STATE.jobs, access: state.jobs.access},
  };
}

function hasNewerEdit({checkedMicroversionId, coveredMicroversionIds}) {
  return (
    checkedMicroversionId !== null &&
    !coveredMicroversionIds.includes(checkedMicroversionId)
  );
}

/** A failed update stays due, even if a delayed check reports the older microversion. */
function needsUpdate(state) {
  return (
    hasNewerEdit(state) ||
    (state.status === OUTDATED && state.loadFailure !== null)
  );
}

/** Returns the status of the load that an idle model needs, or null. */
function findDueStatus(state) {
  if (state.status === FAILED) {
    return OPENING;
  }
  if (needsUpdate(state)) {
    return state.status === CURRENT ? READING : UPDATING;
  }
  return state.status === INCOMPLETE ? STREAMING : null;
}

function startDueLoad(state) {
  const status = !isLoadRunning(state.status) && findDueStatus(state);
  const triggerMicroversionId = state.checkedMicroversionId;
  return status ? {...state, status, triggerMicroversionId} : state;
}

/** Starts the load and the jobs that are due and whose backoff has ended. */
function startDueWork(state, {timestamp}) {
  // Jobs work on the model on screen.
  if (state.status === OPENING) {
    return state;
  }
  const isLoadAllowed = canRetry(state.loadFailure, timestamp);
  return {
    ...startDueMatesRead(
      isLoadAllowed ? startDueLoad(state) : state,
      timestamp,
    ),
    jobs: mapValues(state.jobs, job => retryJobIfDue(job, timestamp)),
  };
}

function skipBackoffs(state) {
  const {status, loadFailure, jobs} = state;
  const needsRetry = status === FAILED && loadFailure.retryAt === Infinity;
  return {
    ...state,
    loadFailure: needsRetry ? loadFailure : skipBackoff(loadFailure),
    matesFailure: skipBackoff(state.matesFailure),
    jobs: mapValues(jobs, job => ({...job, failure: skipBackoff(job.failure)})),
  };
}

/** Parts that arrive disprove the earlier failures. */
function applyShownParts(state, {hasNewParts}) {
  return state.status === OPENING || (state.status === STREAMING && hasNewParts)
    ? {...state, status: STREAMING, checkFailure: null, loadFailure: null}
    : state;
}

/** Starts the backoff of the `retry` job, from where that of the load has reached. */
function applyRequestFailure(state, event) {
  const failure =
    state.jobs.retry.failure ??
    addFailure(state.loadFailure, {...event, isStale: true});
  return updateJob(state, 'retry', job => ({...job, failure}));
}

function finishLoad(previous, event) {
  const {isVersion, triggerMicroversionId, detailPartIds} = previous;
  const {microversionId, isFromCache, error} = event;
  const isChanged = previous.status !== READING;
  let state = microversionId
    ? {
        ...previous,
        coveredMicroversionIds: [triggerMicroversionId, microversionId],
        areMatesMissing: Boolean(event.areMatesMissing),
      }
    : previous;
  state = updateJob(state, 'retry', () => IDLE_JOB);
  state = scheduleJobIf(isChanged, state, 'completion');
  state = scheduleJobIf(isChanged && detailPartIds.length > 0, state, 'detail');
  // A version has no checks, which are what reveal an unshared document.
  state = scheduleJobIf(isFromCache && isVersion, state, 'access');
  if (error) {
    const failureEvent = {...event, isStale: true};
    return {
      ...recordFailure(state, 'loadFailure', failureEvent),
      status: INCOMPLETE,
    };
  }
  const isOutdated = hasNewerEdit(state) || (isFromCache && !isVersion);
  return {...state, status: isOutdated ? OUTDATED : CURRENT, loadFailure: null};
}

function failLoad(state, event) {
  const {code} = event.error;
  const isUpdate = state.status === READING || state.status === UPDATING;
  const isMatesRead =
    isUpdate &&
    state.areMatesMissing &&
    !state.loadFailure &&
    !hasNewerEdit(state);
  if (isMatesRead) {
    return {...recordFailure(state, 'matesFailure', event), status: CURRENT};
  }
  if (isUpdate && code !== 'model/empty') {
    return {...recordFailure(state, 'loadFailure', event), status: OUTDATED};
  }
  if (isTransient(event.error)) {
    const failureEvent = {...event, isStale: true};
    return unloadModel(recordFailure(state, 'loadFailure', failureEvent));
  }
  // An offline open is repeated on reconnecting; any other needs Retry or an edit.
  const retryAt = code === 'model/not-downloaded' ? 0 : Infinity;
  return unloadModel(recordFailure(state, 'loadFailure', event, {retryAt}));
}

function applyCheckResult(previous, event) {
  const {microversionId} = event;
  const {status, loadFailure} = previous;
  // A first load precedes any check, so its failure is attributed to this
  // microversion. An empty tab is read again: it may have just been filled.
  const triggerMicroversionId =
    previous.triggerMicroversionId ??
    (loadFailure?.code === 'model/empty' ? null : microversionId);
  const state = {
    ...previous,
    checkedMicroversionId: microversionId,
    checkFailure: null,
  };
  if (!isLoadRunning(status)) {
    state.triggerMicroversionId = triggerMicroversionId;
  }
  if (triggerMicroversionId !== microversionId) {
    state.loadFailure = skipBackoff(loadFailure);
  }
  if (status === CURRENT || status === OUTDATED) {
    const wasReady = getModelState(previous) === 'ready';
    state.status = wasReady || !needsUpdate(state) ? CURRENT : OUTDATED;
  }
  return startDueWork(state, event);
}

function retryNow(state, event) {
  if (state.status === FAILED) {
    return startDueLoad(state);
  }
  const nextState = startDueWork(skipBackoffs(state), event);
  return scheduleJobIf(
    state.isVersion && state.status === CURRENT,
    nextState,
    'access',
  );
}

const REDUCERS_BY_EVENT_TYPE = {
  opened: (_state, {isVersion}) => ({...INITIAL_LOAD_STATE, isVersion}),

  partsShown: applyShownParts,
  requestFailed: applyRequestFailure,

  // The manifest differs, or reading it is slow.
  updateDetected: state =>
    state.status === READING ? {...state, status: UPDATING} : state,

  loadFinished: finishLoad,
  loadFailed: failLoad,
  checkSucceeded: applyCheckResult,
  checkFailed: (state, event) => recordFailure(state, 'checkFailure', event),

  disconnected: (state, {timestamp}) =>
    recordFailure(state, 'checkFailure', {
      error: {code: 'network/unreachable'},
      timestamp,
      isStale: true,
    }),

  // A workspace's check succeeds again only if the document is shared again.
  accessLost: (state, event) =>
    unloadModel({
      ...state,
      loadFailure: {
        ...addFailure(null, event),
        retryAt: state.isVersion ? Infinity : 0,
      },
    }),

  ticked: startDueWork,
  resumed: skipBackoffs,
  retryRequested: retryNow,

  jobStarted: (state, {jobName}) => updateJob(state, jobName, startJob),
  jobFinished: (state, event) =>
    updateJob(state, event.jobName, finishJob, event),

  // Geometry comes first: the end of the stream schedules the job.
  decalsRequested: (state, {studioIds}) =>
    scheduleJobIf(
      state.status !== STREAMING,
      {...state, decalStudioIds: union(state.decalStudioIds, studioIds)},
      'completion',
    ),

  detailRequested(state, {partIds}) {
    const knownIds = new Set(state.detailPartIds);
    const detailPartIds = union(partIds, state.detailPartIds).slice(
      0,
      MAX_DETAIL_PART_COUNT,
    );
    return detailPartIds.every(partId => knownIds.has(partId))
      ? state
      : updateJob({...state, detailPartIds}, 'detail', scheduleJob);
  },
};

/**
 * Returns the LoadState that follows `event`, which is `{type, timestamp}` and
 * the fields of its type. `startModelEffects` runs the work that a state calls for.
 *
 * One load runs at a time and always fetches the latest manifest, so a late
 * response cannot replace a newer model, and a run of edits cannot starve it.
 */
export function reduceLoadState(state, event) {
  return REDUCERS_BY_EVENT_TYPE[event.type](state, event);
}
