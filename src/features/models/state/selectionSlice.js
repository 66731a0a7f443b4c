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
 * @property {string} partId A part or an assembly.
 * @property {?number[]} partPoint The tapped point in the part frame, if any.
 * @property {boolean} isFramed Whether the view singles the part out.
 */

// A null `activeModelId`, or one that is not open, means the first open model.
const initialState = {activeModelId: null, selectedPart: null};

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
        state.selectedPart = {partPoint: null, isFramed: false, ...selection};
        state.activeModelId = selection.modelId;
      } else {
        state.selectedPart = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(modelAdded, (_state, {payload: {modelId}}) => ({
        activeModelId: modelId,
        selectedPart: null,
      }))
      .addCase(modelLoaded, ({selectedPart}, {payload}) => {
        if (selectedPart?.modelId === payload.modelId) {
          const {partId} = selectedPart;
          selectedPart.partId = payload.newPartIds[partId] ?? partId;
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
export const {modelActivated, selectionChanged} = selectionSlice.actions;
