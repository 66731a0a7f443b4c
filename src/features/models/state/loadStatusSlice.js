import {createSlice} from '@reduxjs/toolkit';

/**
 * What this run of the app knows about one open model's geometry. Never stored.
 *
 * @typedef {object} LoadStatus
 * @property {'loading'|'ready'|'updating'|'stale'|'failed'} state
 * @property {?string} errorCode The cause of 'stale' or 'failed'.
 * @property {?number} retryAt Epoch milliseconds at which a rate limit ends.
 * @property {number} progress Of the first load, from 0 to 1.
 * @property {number} retryCount The number of times that the user chose Retry.
 * @property {?string} meshUri The cache path of the loaded manifest.
 * @property {?number[]} sizeMeters The assembled size along CAD X, Y and Z.
 * @property {number} partCount
 * @property {boolean} isDetailReduced Whether any part was simplified.
 * @property {?object} deniedElementRef Names the model on screen after a loss of
 *   access has redacted its layout entry.
 */
export const INITIAL_LOAD_STATUS = {
  state: 'loading',
  errorCode: null,
  retryAt: null,
  progress: 0,
  retryCount: 0,
  meshUri: null,
  sizeMeters: null,
  partCount: 0,
  missingPartCount: 0,
  isDetailReduced: false,
  deniedElementRef: null,
};

const initialState = {
  statusByModelId: {},
  // The indices of the parts that a live update has just changed.
  highlightsByModelId: {},
  liveStatus: {connection: 'responsive', checkedAt: null, requestCount: 0},
};

function updateStatus({statusByModelId}, modelId, fields) {
  statusByModelId[modelId] ??= {...INITIAL_LOAD_STATUS};
  Object.assign(statusByModelId[modelId], fields);
}

const loadStatusSlice = createSlice({
  name: 'loadStatus',
  initialState,
  reducers: {
    modelStatusChanged(state, {payload: {modelId, ...fields}}) {
      updateStatus(state, modelId, fields);
    },

    // The other slices read `elementRef`, `newPartIds` and `cadHiddenPartIds`.
    modelLoaded: {
      prepare: payload => ({payload, meta: {timestamp: Date.now()}}),
      reducer(state, {payload: {modelId, summary}}) {
        updateStatus(state, modelId, {
          ...summary,
          progress: 1,
          deniedElementRef: null,
        });
        delete state.highlightsByModelId[modelId];
      },
    },

    modelUnloaded(state, {payload: modelId}) {
      delete state.statusByModelId[modelId];
      delete state.highlightsByModelId[modelId];
    },

    highlightStarted(state, {payload: {modelId, partIndices}}) {
      state.highlightsByModelId[modelId] = partIndices;
    },

    highlightEnded(state, {payload: modelId}) {
      delete state.highlightsByModelId[modelId];
    },

    retryRequested(state, {payload: modelId}) {
      const status = state.statusByModelId[modelId];
      if (status?.state === 'failed') {
        state.statusByModelId[modelId] = {
          ...INITIAL_LOAD_STATUS,
          deniedElementRef: status.deniedElementRef,
          retryCount: status.retryCount + 1,
        };
      }
    },

    liveStatusChanged(state, {payload: fields}) {
      Object.assign(state.liveStatus, fields);
    },

    checkRequested(state) {
      state.liveStatus.requestCount++;
    },

    spaceClosed: () => initialState,
  },
});

export const loadStatusReducer = loadStatusSlice.reducer;

export const {
  checkRequested,
  highlightEnded,
  highlightStarted,
  liveStatusChanged,
  modelLoaded,
  modelStatusChanged,
  modelUnloaded,
  retryRequested,
  spaceClosed,
} = loadStatusSlice.actions;
