import {createSelector, createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sortBy} from 'es-toolkit';
import {
  anchorFound,
  cadDataPurged,
  documentAccessLost,
  modelsDiscarded,
  pinsSaved,
  selectCanEditLayout,
  sharedLayoutEntered,
  sharedLayoutLeft,
  spaceOpened,
} from '../models';
import {inspectionReset} from './inspectionSlice';
import {measurementSchema} from './measure/measurementSchema';
import {
  attachMarks,
  detachOpenings,
  INITIAL_ROOM_STATE,
  removeModelDistances,
  removeOpenings,
  removeUnpinnedRooms,
  roomReducers,
} from './room/roomReducers';
import {openingSchema, pinnedRoomSchema} from './room/roomSchemas';

const UNSTORED_STATE = {
  // A guest's Measurements, and one that has no value until its second tap.
  temporaryMeasurements: {},
  // The Measurement in the headline, or null for the latest.
  focusedId: null,
  // The Measurement whose second feature the next tap selects, or null.
  openId: null,
};

// Adding or removing a model opens another space, so a Measurement names its model.
const initialState = {
  measurements: {},
  // Those of a session's other participants, each as `{measurement, color}`.
  remoteMeasurements: [],
  ...UNSTORED_STATE,
  ...INITIAL_ROOM_STATE,
};

function removeMeasurements(state, isRemoved) {
  for (const collection of [state.measurements, state.temporaryMeasurements]) {
    for (const {id} of Object.values(collection).filter(isRemoved)) {
      delete collection[id];
    }
  }
}

/** Removes all that holds a model's geometry: Measurements, and distances to the room. */
function removeMeasuredFeatures(state, isRemoved) {
  removeMeasurements(state, isRemoved);
  removeModelDistances(state, isRemoved);
}

const annotationsSlice = createSlice({
  name: 'annotations',
  initialState,
  reducers: {
    ...roomReducers,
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
    remoteMeasurementsChanged(state, {payload: entries}) {
      state.remoteMeasurements = entries;
    },
    measurementsRemoved(state, {payload: ids}) {
      removeMeasurements(state, ({id}) => ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(documentAccessLost, (state, {payload}) =>
        removeMeasuredFeatures(state, ({documentId}) => documentId === payload),
      )
      .addCase(modelsDiscarded, (state, {payload: modelIds}) => {
        removeMeasuredFeatures(state, ({modelId}) =>
          modelIds.includes(modelId),
        );
        detachOpenings(state, modelIds);
      })
      .addCase(cadDataPurged, state =>
        removeMeasuredFeatures(state, () => true),
      )
      .addCase(anchorFound, attachMarks)
      .addCase(pinsSaved, removeUnpinnedRooms)
      .addCase(spaceOpened, roomReducers.worldFrameLost)
      .addCase(sharedLayoutLeft, state =>
        removeOpenings(state, opening => opening.isTemporary),
      )
      .addMatcher(
        isAnyOf(
          cadDataPurged,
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
  {field: 'openings', schema: openingSchema},
  {field: 'pinnedRooms', schema: pinnedRoomSchema},
];

export const {
  measurementFocused,
  measurementSaved,
  measurementsRemoved,
  openingRemoved,
  openingSaved,
  remoteMeasurementsChanged,
  roomMarkRemoved,
  roomMarkSaved,
  worldFrameLost,
} = annotationsSlice.actions;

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
