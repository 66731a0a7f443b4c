import {createSelector, createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sortBy} from 'es-toolkit';
import {
  cadDataPurged,
  documentAccessLost,
  modelsDiscarded,
  selectCanEditLayout,
  sharedLayoutEntered,
  sharedLayoutLeft,
  spaceOpened,
} from '../models';
import {inspectionReset} from './inspectionSlice';
import {measurementSchema} from './measure/measurementSchema';

const UNSTORED_STATE = {
  // A guest's Measurements, and one that has no value until its second tap.
  temporaryMeasurements: {},
  // The Measurement in the headline, or null for the latest.
  focusedId: null,
  // The Measurement whose second feature the next tap selects, or null.
  openId: null,
};

// Adding or removing a model opens another space, so a Measurement names its model.
const initialState = {measurements: {}, ...UNSTORED_STATE};

function removeMeasurements(state, isRemoved) {
  for (const collection of [state.measurements, state.temporaryMeasurements]) {
    for (const {id} of Object.values(collection).filter(isRemoved)) {
      delete collection[id];
    }
  }
}

const annotationsSlice = createSlice({
  name: 'annotations',
  initialState,
  reducers: {
    measurementSaved(state, {payload: measurement}) {
      const {id, isTemporary} = measurement;
      const {measurements, temporaryMeasurements} = state;
      delete measurements[id];
      delete temporaryMeasurements[id];
      const collection = isTemporary ? temporaryMeasurements : measurements;
      collection[id] = measurement;
    },
    measurementFocused(state, {payload: {id, isOpen = false}}) {
      state.focusedId = id;
      state.openId = isOpen ? id : null;
    },
    measurementsRemoved(state, {payload: ids}) {
      removeMeasurements(state, ({id}) => ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(documentAccessLost, (state, {payload}) =>
        removeMeasurements(state, ({documentId}) => documentId === payload),
      )
      .addCase(modelsDiscarded, (state, {payload: modelIds}) =>
        removeMeasurements(state, ({modelId}) => modelIds.includes(modelId)),
      )
      .addCase(cadDataPurged, () => initialState)
      .addMatcher(
        isAnyOf(
          inspectionReset,
          sharedLayoutEntered,
          sharedLayoutLeft,
          spaceOpened,
        ),
        state => {
          Object.assign(state, UNSTORED_STATE);
        },
      ),
  selectors: {
    selectFocusedId: state => state.focusedId,
    selectOpenId: state => state.openId,
  },
});

export const annotationsReducer = annotationsSlice.reducer;

export const annotationsCollections = [
  {field: 'measurements', schema: measurementSchema},
];

export const {measurementFocused, measurementSaved, measurementsRemoved} =
  annotationsSlice.actions;

export const {selectFocusedId, selectOpenId} = annotationsSlice.selectors;

/** The Measurements of every model, oldest first. A guest's saved ones are omitted. */
export const selectMeasurements = createSelector(
  [
    state => state.annotations.measurements,
    state => state.annotations.temporaryMeasurements,
    selectCanEditLayout,
  ],
  (measurements, temporaryMeasurements, canEditLayout) =>
    sortBy(
      [
        ...(canEditLayout ? Object.values(measurements) : []),
        ...Object.values(temporaryMeasurements),
      ],
      ['sequenceNumber'],
    ),
);
