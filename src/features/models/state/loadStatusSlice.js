import {createSlice, original} from '@reduxjs/toolkit';

import {INITIAL_LOAD_STATE, describeLoadState} from '../loading/loadState';
import {reduceLoadState} from '../loading/reduceLoadState';

const EMPTY_SUMMARY = {
  meshUri: null,
  sizeMeters: null,
  partCount: 0,
  missingPartCount: 0,
  isDetailReduced: false,
  isFullScaleSuspended: false,
};

/**
 * What screens show of one open model's geometry. Never stored. It is separate from
 * the LoadState, so that a check that finds no edit causes no render.
 *
 * @typedef {object} ModelStatus
 * @property {'loading'|'ready'|'updating'|'stale'|'failed'} state
 * @property {?string} errorCode The cause of 'stale' or 'failed'.
 * @property {?number} retryAt Epoch milliseconds at which a rate limit ends.
 * @property {boolean} isStreaming Whether the missing parts are being downloaded.
 * @property {boolean} hasFailedRequests Whether that download has failed requests,
 *   which Retry repeats.
 * @property {?string} meshUri The cache path of the loaded manifest.
 * @property {?number[]} sizeMeters The size of the loaded parts along CAD X, Y and Z.
 * @property {number} partCount
 * @property {number} missingPartCount Those that have failed or not yet arrived.
 * @property {boolean} isDetailReduced Whether any part was simplified.
 * @property {boolean} isFullScaleSuspended Whether the model has turned out to
 *   exceed 5 m, so that its 1:1 awaits the user's confirmation.
 * @property {?object} deniedElementRef Names the model on screen after a loss of
 *   access has redacted its layout entry.
 */
export const INITIAL_LOAD_STATUS = {
  ...describeLoadState(INITIAL_LOAD_STATE),
  ...EMPTY_SUMMARY,
  deniedElementRef: null,
};

const initialState = {
  loadStatesByModelId: {},
  statusByModelId: {},
  // The indices of the parts that a live update has just changed.
  highlightsByModelId: {},
  liveStatus: {connection: 'responsive', checkedAt: null, isChecking: false},
};

function updateStatus({statusByModelId}, modelId, fields) {
  statusByModelId[modelId] ??= {...INITIAL_LOAD_STATUS};
  Object.assign(statusByModelId[modelId], fields);
}

const loadStatusSlice = createSlice({
  name: 'loadStatus',
  initialState,
  reducers: {
    loadEventOccurred: {
      prepare: (modelId, event) => ({
        payload: {modelId, event: {...event, timestamp: Date.now()}},
      }),
      reducer(state, {payload: {modelId, event}}) {
        const loadState = reduceLoadState(
          original(state).loadStatesByModelId[modelId] ?? INITIAL_LOAD_STATE,
          event,
        );
        state.loadStatesByModelId[modelId] = loadState;
        updateStatus(state, modelId, describeLoadState(loadState));
      },
    },

    modelStatusChanged(state, {payload: {modelId, ...fields}}) {
      updateStatus(state, modelId, fields);
    },

    // The other slices read `elementRef`, `newPartIds` and `cadHiddenPartIds`.
    modelLoaded: {
      prepare: payload => ({payload, meta: {timestamp: Date.now()}}),
      reducer(state, {payload: {modelId, summary}}) {
        updateStatus(state, modelId, {...summary, deniedElementRef: null});
        delete state.highlightsByModelId[modelId];
      },
    },

    modelFailed(state, {payload: modelId}) {
      updateStatus(state, modelId, EMPTY_SUMMARY);
      delete state.highlightsByModelId[modelId];
    },

    modelUnloaded(state, {payload: modelId}) {
      delete state.loadStatesByModelId[modelId];
      delete state.statusByModelId[modelId];
      delete state.highlightsByModelId[modelId];
    },

    highlightStarted(state, {payload: {modelId, partIndices}}) {
      state.highlightsByModelId[modelId] = partIndices;
    },

    highlightEnded(state, {payload: modelId}) {
      delete state.highlightsByModelId[modelId];
    },

    liveStatusChanged(state, {payload: fields}) {
      Object.assign(state.liveStatus, fields);
    },

    checkRequested(state) {
      state.liveStatus.isChecking = true;
    },

    spaceClosed: () => initialState,
  },
  selectors: {
    /** The LoadState, or undefined for a model that is not being loaded. */
    selectLoadState: (state, modelId) => state.loadStatesByModelId[modelId],
  },
});

export const loadStatusReducer = loadStatusSlice.reducer;

export const {
  checkRequested,
  highlightEnded,
  highlightStarted,
  liveStatusChanged,
  loadEventOccurred,
  modelFailed,
  modelLoaded,
  modelStatusChanged,
  modelUnloaded,
  spaceClosed,
} = loadStatusSlice.actions;

export const {selectLoadState} = loadStatusSlice.selectors;

/** Repeats whatever has failed of a model, without its backoff. */
export function retryRequested(modelId) {
  return loadEventOccurred(modelId, {type: 'retryRequested'});
}
