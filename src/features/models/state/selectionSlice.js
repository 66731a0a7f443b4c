import {createSlice, isAnyOf} from '@reduxjs/toolkit';

import {
  cadDataPurged,
  modelAdded,
  sharedLayoutEntered,
  sharedLayoutLeft,
  spaceOpened,
} from './layoutsSlice';
import {
  modelFailed,
  modelLoaded,
  modelUnloaded,
  spaceClosed,
} from './loadStatusSlice';

/**
 * @typedef {object} Selection
 * @property {string} modelId
 * @property {string[]} partIds The selected parts and assemblies. None is inside another.
 * @property {?string} partId The one that was picked last, which a drag moves and a
 *   comment attaches. Null if several were picked at once.
 * @property {?number[]} partPoint The tapped point in the part frame, if any.
 * @property {boolean} isFramed Whether the view singles the parts out.
 * @property {boolean} isAdding Whether a tap adds to the selection or replaces it.
 */

// A null `activeModelId`, or one that is not open, means the first open model.
// `matches` is the `{modelId, partIds}` that a search lights up, or null.
const initialState = {activeModelId: null, selectedPart: null, matches: null};

/** Completes a Selection from its `partId` or its `partIds`. Returns null if it is empty. */
function createSelection({partId = null, partIds = [partId], ...fields}) {
  if (partIds.length === 0) {
    return null;
  }
  return {
    partPoint: null,
    isFramed: false,
    isAdding: false,
    ...fields,
    partIds,
    partId: partIds.length === 1 ? partIds[0] : partId,
  };
}

function deselectModel(state, modelId) {
  if (state.selectedPart?.modelId === modelId) {
    state.selectedPart = null;
  }
}

const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    modelActivated(state, {payload: modelId}) {
      state.activeModelId = modelId;
      if (state.selectedPart?.modelId !== modelId) {
        state.selectedPart = null;
      }
    },

    selectionChanged(state, {payload: selection}) {
      if (selection) {
        state.selectedPart = createSelection(selection);
        state.activeModelId = selection.modelId;
      } else {
        state.selectedPart = null;
      }
    },

    matchesChanged(state, {payload: matches}) {
      state.matches = matches;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(modelAdded, (_state, {payload: {modelId}}) => ({
        ...initialState,
        activeModelId: modelId,
      }))
      .addCase(modelLoaded, ({selectedPart}, {payload}) => {
        if (selectedPart?.modelId === payload.modelId) {
          const {partId, partIds} = selectedPart;
          selectedPart.partId = payload.newPartIds[partId] ?? partId;
          // Changed in place, because a new Selection would move the camera.
          partIds.forEach((id, index) => {
            partIds[index] = payload.newPartIds[id] ?? id;
          });
        }
      })
      .addCase(spaceClosed, state => {
        state.selectedPart = null;
      })
      .addMatcher(isAnyOf(modelFailed, modelUnloaded), (state, {payload}) =>
        deselectModel(state, payload),
      )
      .addMatcher(
        isAnyOf(
          cadDataPurged,
          sharedLayoutEntered,
          sharedLayoutLeft,
          spaceOpened,
        ),
        () => initialState,
      ),
});

export const selectionReducer = selectionSlice.reducer;
export const {matchesChanged, modelActivated, selectionChanged} =
  selectionSlice.actions;
