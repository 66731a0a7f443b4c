import {createSlice} from '@reduxjs/toolkit';

import {savedSpaceSchema} from './layoutSchema';
import {applyCadVisibility, replacePartIds} from './partMutations';
import {getInitialScale} from './scales';
import {markUpdated, redactSpace, saveCurrentSpace} from './spaceMutations';

const UNLOADED_FIELDS = {
  state: 'loading',
  errorCode: null,
  retryAt: null,
  progress: 0,
  section: null,
};

const NEW_MODEL_FIELDS = {
  ...UNLOADED_FIELDS,
  meshUri: null,
  sizeMeters: null,
  partCount: 0,
  isDetailReduced: false,
  revision: 0,
  retryCount: 0,
};

const EMPTY_SPACE = {
  currentSpaceId: null,
  models: [],
  activeModelId: null,
  origin: null,
  selection: null,
  // While the user is a guest: the `{spaceId, models}` to return to.
  suspendedSpace: null,
};

const initialState = {
  ...EMPTY_SPACE,
  spaces: {},
  liveStatus: {connection: 'responsive', checkedAt: null, requestCount: 0},
};

function findModel(state, modelId) {
  return state.models.find(model => model.id === modelId);
}

/** Replaces the open models. One that stays open keeps its load state. */
function setModels(state, {spaceId, models}) {
  state.currentSpaceId = spaceId;
  state.models = models.map(model => ({
    ...(findModel(state, model.id) ?? NEW_MODEL_FIELDS),
    ...model,
    spaceId,
  }));
  if (!findModel(state, state.activeModelId)) {
    state.activeModelId = models[0]?.id ?? null;
  }
  if (!findModel(state, state.selection?.modelId)) {
    state.selection = null;
  }
}

/** Defines a reducer `(state, payload, timestamp)` that stays pure. */
function createTimedReducer(reduceState) {
  return {
    prepare: payload => ({payload, meta: {timestamp: Date.now()}}),
    reducer: (state, {payload, meta}) =>
      reduceState(state, payload, meta.timestamp),
  };
}

const layoutReducers = {
  spaceOpened: createTimedReducer((state, space, timestamp) => {
    Object.assign(state, EMPTY_SPACE);
    setModels(state, space);
    saveCurrentSpace(state, timestamp);
  }),

  // Each AR session has a world origin of its own, so the origin is dropped.
  spaceClosed(state) {
    state.origin = null;
    state.selection = null;
    state.liveStatus = initialState.liveStatus;
    state.models.forEach(model => Object.assign(model, UNLOADED_FIELDS));
  },

  modelAdded: createTimedReducer((state, {modelId, ...space}, timestamp) => {
    setModels(state, space);
    state.activeModelId = modelId;
    state.selection = null;
    saveCurrentSpace(state, timestamp);
  }),

  // The remaining models stay where they are. If they have a saved layout as
  // a set, only the user's next change replaces it.
  modelRemoved: createTimedReducer((state, space, timestamp) => {
    const previousSpace = state.spaces[state.currentSpaceId];
    // A set that was abandoned before it was arranged is not worth listing.
    if (previousSpace?.models.some(entry => entry.offset === null)) {
      redactSpace(previousSpace, timestamp);
    }
    setModels(state, space);
    if (state.models.length === 0) {
      Object.assign(state, EMPTY_SPACE);
    } else if (!state.spaces[space.spaceId]) {
      saveCurrentSpace(state, timestamp);
    }
  }),

  modelChanged: createTimedReducer((state, {modelId, changes}, timestamp) => {
    const model = findModel(state, modelId);
    if (model && !state.suspendedSpace) {
      Object.assign(model, changes);
      saveCurrentSpace(state, timestamp);
    }
  }),

  modelActivated(state, {payload: modelId}) {
    if (findModel(state, modelId)) {
      state.activeModelId = modelId;
      if (state.selection?.modelId !== modelId) {
        state.selection = null;
      }
    }
  },

  selectionChanged(state, {payload: selection}) {
    if (selection && findModel(state, selection.modelId)) {
      state.selection = {partPoint: null, isFramed: false, ...selection};
      state.activeModelId = selection.modelId;
    } else {
      state.selection = null;
    }
  },

  originChanged(state, {payload: origin}) {
    state.origin = origin;
  },

  sharedLayoutReceived(state, {payload: models}) {
    if (!state.suspendedSpace) {
      state.suspendedSpace = {
        spaceId: state.currentSpaceId,
        models: state.models.map(model => ({...model, ...UNLOADED_FIELDS})),
      };
      state.origin = null;
    }
    setModels(state, {spaceId: null, models});
  },

  sharedLayoutLeft(state) {
    const {suspendedSpace} = state;
    if (suspendedSpace) {
      Object.assign(state, EMPTY_SPACE);
      setModels(state, suspendedSpace);
    }
  },
};

const loadingReducers = {
  modelStatusChanged(state, {payload: {modelId, ...status}}) {
    const model = findModel(state, modelId);
    if (model) {
      Object.assign(model, status);
    }
    if (status.state === 'failed' && state.selection?.modelId === modelId) {
      state.selection = null;
    }
  },

  modelLoaded: createTimedReducer((state, payload, timestamp) => {
    const {modelId, summary, elementChanges, newPartIds} = payload;
    const model = findModel(state, modelId);
    const previousName = model.elementRef.name;
    Object.assign(model, summary, {progress: 1, revision: model.revision + 1});
    Object.assign(model.elementRef, elementChanges);
    replacePartIds(state, model, newPartIds);
    applyCadVisibility(model, payload.cadHiddenPartIds);

    const isFirstLoad = model.scale === null;
    model.scale ??=
      state.models.find(({scale}) => scale !== null)?.scale ??
      getInitialScale(summary.sizeMeters);
    const hasRenames =
      model.elementRef.name !== previousName ||
      Object.keys(newPartIds).length > 0;
    if (isFirstLoad || hasRenames) {
      saveCurrentSpace(state, timestamp);
    }
  }),

  liveStatusChanged(state, {payload: changes}) {
    Object.assign(state.liveStatus, changes);
  },

  retryRequested(state, {payload: modelId}) {
    const model = findModel(state, modelId);
    if (model?.state === 'failed') {
      Object.assign(model, UNLOADED_FIELDS, {retryCount: model.retryCount + 1});
    }
  },

  checkRequested(state) {
    state.liveStatus.requestCount++;
  },
};

const savedSpaceReducers = {
  spacePinChanged: createTimedReducer(
    (state, {spaceId, anchorId}, timestamp) => {
      if (anchorId !== null && spaceId === state.currentSpaceId) {
        saveCurrentSpace(state, timestamp);
      }
      const space = state.spaces[spaceId];
      if (space) {
        Object.assign(space, {anchorId, pinned: anchorId !== null});
        markUpdated(space, timestamp);
      }
    },
  ),

  spaceUploaded(state, {payload: {id, updatedAt}}) {
    state.spaces[id].syncedAt = updatedAt;
  },

  spacesDownloaded(state, {payload: remoteSpaces}) {
    for (const remoteSpace of remoteSpaces) {
      const localSpace = state.spaces[remoteSpace.id];
      if (!localSpace || localSpace.updatedAt < remoteSpace.updatedAt) {
        // A pin belongs to the phone that holds its anchor.
        const {anchorId = null, pinned = false} = localSpace ?? {};
        state.spaces[remoteSpace.id] = {...remoteSpace, anchorId, pinned};
      }
    }
  },

  documentAccessLost: createTimedReducer((state, documentId, timestamp) => {
    Object.values(state.spaces)
      .filter(space => space.documentKey.includes(documentId))
      .forEach(space => redactSpace(space, timestamp));
  }),

  cadDataPurged: createTimedReducer((state, _payload, timestamp) => {
    Object.assign(state, EMPTY_SPACE);
    Object.values(state.spaces).forEach(space => redactSpace(space, timestamp));
  }),
};

const modelsSlice = createSlice({
  name: 'models',
  initialState,
  reducers: {...layoutReducers, ...loadingReducers, ...savedSpaceReducers},
});

export const modelsReducer = modelsSlice.reducer;
export const modelsCollections = [{field: 'spaces', schema: savedSpaceSchema}];

export const {
  cadDataPurged,
  checkRequested,
  documentAccessLost,
  liveStatusChanged,
  modelActivated,
  modelAdded,
  modelChanged,
  modelLoaded,
  modelRemoved,
  modelStatusChanged,
  originChanged,
  retryRequested,
  selectionChanged,
  sharedLayoutLeft,
  sharedLayoutReceived,
  spaceClosed,
  spaceOpened,
  spacePinChanged,
  spacesDownloaded,
  spaceUploaded,
} = modelsSlice.actions;
