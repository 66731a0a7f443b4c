import {addListener} from '@reduxjs/toolkit';
import {AppError} from 'dryfit-functions/shared/AppError';
import {delay} from 'es-toolkit';
import pLimit from 'p-limit';

import {documentAccessLost} from '../state/layoutsSlice';
import {
  highlightEnded,
  highlightStarted,
  loadEventOccurred,
  modelFailed,
  modelStatusChanged,
  modelUnloaded,
  selectLoadState,
} from '../state/loadStatusSlice';
import {
  selectCanEditLayout,
  selectModel,
  selectSelection,
} from '../state/selectors';
import {JOB_TASKS} from './jobTasks';
import {LoadStatus, isLoadRunning} from './loadState';
import {LOAD_TASKS} from './loadTasks';
import {requestSelectedDecals, requestViewedDetail} from './partRequests';

const HIGHLIGHT_DURATION_MS = 2000;

/**
 * What a load or a job receives.
 *
 * @typedef {object} TaskContext
 * @property {object} store
 * @property {object} services
 * @property {string} modelId
 * @property {object} elementRef
 * @property {function} sendEvent Gives an event to `reduceLoadState`.
 * @property {function} enqueueBuild Runs the model's builds one at a time.
 * @property {AbortSignal} signal Aborted when the task ends or the model is unloaded.
 * @property {function} fork The listener middleware's.
 */

/** Returns the fields of `error` that the LoadState needs. */
function serializeError(state, error) {
  if (!(error instanceof AppError)) {
    return {code: 'unexpected'};
  }
  const isGuestDenial =
    error.code === 'cad/no-access' && !selectCanEditLayout(state);
  return {
    code: isGuestDenial ? 'session/no-cad-access' : error.code,
    retryAfterMs: error.details.retryAfterMs,
  };
}

/** Resolves to `{result}` or `{error}`. Rejects if the listener is cancelled. */
async function runTask(performTask, context, listenerApi) {
  const {signal, fork} = listenerApi;
  const outcome = await performTask({...context, signal, fork}).then(
    result => ({result}),
    error => ({error}),
  );
  listenerApi.throwIfCancelled();
  if (outcome.error && !(outcome.error instanceof AppError)) {
    context.services.crashLog.recordError(outcome.error);
  }
  return outcome;
}

/** Matches a load event of `modelId` for which `isMatch(next, previous)` holds. */
function matchTransition(modelId, isMatch) {
  return (action, state, previousState) => {
    const loadState = selectLoadState(state, modelId);
    return (
      loadEventOccurred.match(action) &&
      action.payload.modelId === modelId &&
      loadState !== undefined &&
      isMatch(loadState, selectLoadState(previousState, modelId))
    );
  };
}

function hasJustFailed({status}, previous) {
  return status === LoadStatus.FAILED && previous?.status !== status;
}

function createLoadListener(context, requestCheck) {
  const {modelId, sendEvent} = context;
  return {
    predicate: matchTransition(
      modelId,
      (next, previous) =>
        isLoadRunning(next.status) !== isLoadRunning(previous?.status),
    ),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const {status} = selectLoadState(listenerApi.getState(), modelId);
      if (!isLoadRunning(status)) {
        return;
      }
      const {result, error} = await runTask(
        LOAD_TASKS[status],
        context,
        listenerApi,
      );
      if (error) {
        sendEvent({type: 'loadFailed', error});
        return;
      }
      sendEvent({type: 'loadFinished', ...result});
      if (result.isFromCache) {
        requestCheck();
      } else if (!result.error) {
        // An edit that was seen during the load does not wait for the next check.
        sendEvent({type: 'ticked'});
      }
    },
  };
}

function createJobListener(context, jobName) {
  const {modelId, sendEvent} = context;
  const enqueueRun = pLimit(1);
  const getJobStatus = loadState => loadState?.jobs[jobName].status;

  async function runJob(listenerApi) {
    listenerApi.throwIfCancelled();
    sendEvent({type: 'jobStarted', jobName});
    const {error} = await runTask(JOB_TASKS[jobName], context, listenerApi);
    sendEvent({type: 'jobFinished', jobName, error});
  }

  return {
    predicate: matchTransition(
      modelId,
      (next, previous) => getJobStatus(next) !== getJobStatus(previous),
    ),
    async effect(_action, listenerApi) {
      const status = getJobStatus(
        selectLoadState(listenerApi.getState(), modelId),
      );
      if (status === 'idle') {
        listenerApi.cancelActiveListeners();
      } else if (status === 'due') {
        await enqueueRun(runJob, listenerApi);
      }
    },
  };
}

function createFailureListener({services, modelId}) {
  return {
    predicate: matchTransition(modelId, hasJustFailed),
    effect(_action, {dispatch}) {
      dispatch(modelFailed(modelId));
      services.modelRegistry.setAssets(modelId, null);
    },
  };
}

/** Unloads the model when its document is purged, whichever model found the denial. */
function createAccessListener({modelId, elementRef, sendEvent}) {
  const {documentId} = elementRef;
  return {
    predicate: action =>
      documentAccessLost.match(action) && action.payload === documentId,
    effect(_action, {dispatch}) {
      const message = `Document ${documentId} is not readable.`;
      sendEvent({
        type: 'accessLost',
        error: new AppError('cad/no-access', message),
      });
      dispatch(modelStatusChanged({modelId, deniedElementRef: elementRef}));
    },
  };
}

function createHighlightListener({modelId}) {
  return {
    predicate: action =>
      highlightStarted.match(action) && action.payload.modelId === modelId,
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const {signal} = listenerApi;
      await listenerApi.pause(delay(HIGHLIGHT_DURATION_MS, {signal}));
      listenerApi.dispatch(highlightEnded(modelId));
    },
  };
}

/** Requests the decals and the full detail of selected, framed or isolated parts. */
function createViewListener({modelId}) {
  const selectHiddenPartIds = state =>
    selectModel(state, modelId)?.viewState.hiddenPartIds;
  return {
    predicate: (action, state, previousState) =>
      (loadEventOccurred.match(action) &&
        action.payload.event.type === 'partsShown') ||
      selectSelection(state) !== selectSelection(previousState) ||
      selectHiddenPartIds(state) !== selectHiddenPartIds(previousState),
    effect(_action, {dispatch}) {
      dispatch(requestSelectedDecals(modelId));
      dispatch(requestViewedDetail(modelId));
    },
  };
}

/**
 * Opens `model`, and runs the work that its LoadState calls for until
 * `stopEffects`, which also unloads the model.
 */
export function startModelEffects({store, services, model, requestCheck}) {
  const {id: modelId, elementRef} = model;

  function sendEvent(event) {
    const error = event.error && serializeError(store.getState(), event.error);
    store.dispatch(loadEventOccurred(modelId, {...event, error}));
  }

  const enqueueBuild = pLimit(1);
  const context = {
    store,
    services,
    modelId,
    elementRef,
    sendEvent,
    enqueueBuild,
  };
  const subscriptions = [
    createLoadListener(context, requestCheck),
    ...Object.keys(JOB_TASKS).map(name => createJobListener(context, name)),
    createFailureListener(context),
    createAccessListener(context),
    createHighlightListener(context),
    createViewListener(context),
  ].map(listener => store.dispatch(addListener(listener)));
  sendEvent({type: 'opened', isVersion: Boolean(elementRef.versionId)});

  function stopEffects() {
    subscriptions.forEach(unsubscribe => unsubscribe({cancelActive: true}));
    services.modelRegistry.setAssets(modelId, null);
    store.dispatch(modelUnloaded(modelId));
  }

  return {modelId, elementRef, sendEvent, stopEffects};
}
