import {createSlice} from '@reduxjs/toolkit';
import {modelLoaded} from '../models';

const NO_FIT_MARKS = {annotations: [], effectsByModelId: {}};

const initialState = {
  toolName: 'measure',
  // The joint of the active model that the Motion tool shows; null while it is closed.
  activeJointId: null,
  // A guest's own choice of X-ray by model id; null or absent to follow the host's.
  xrayOverrides: {},
  // `{previousModelId, nextModelId, overlay, changes}`. `changes` is null until
  // it is computed. `overlay` is null, or the `{leaderId, followerId}` of the
  // model that stays in place and the one that is drawn on it.
  comparison: null,
  // The overlay that starts once its follower, a version added from Compare, has loaded.
  pendingOverlay: null,
  // What Fit check judges, 'whole' or 'shown'; null while it is closed.
  fitScope: null,
  // Fit check's annotations, and its ModelEffects by model id.
  fitMarks: NO_FIT_MARKS,
  // Fit check's present text, `{modelName, title, color, detail, rows}`, for a view.
  fitResult: null,
  // The Measurements of the shown view, drawn in place of the user's own; else null.
  viewMeasurements: null,
  // What is being marked in the room, or null: its `annotations`, and a `reticleStatus`
  // of 'searching' or 'found' if it uses the reticle.
  roomDraft: null,
  // A RoomReading for each distance in the room, oldest first.
  roomReadings: [],
};

const inspectionSlice = createSlice({
  name: 'inspection',
  initialState,
  reducers: {
    toolSelected(state, {payload: toolName}) {
      state.toolName = toolName;
    },
    activeJointChanged(state, {payload: jointId}) {
      state.activeJointId = jointId;
    },
    xrayOverridden(state, {payload: {modelId, isXray}}) {
      state.xrayOverrides[modelId] = isXray;
    },
    comparisonStarted(
      state,
      {payload: {previousModelId, nextModelId, overlay}},
    ) {
      state.comparison = {previousModelId, nextModelId, overlay, changes: null};
    },
    comparisonComputed({comparison}, {payload: changes}) {
      if (comparison) {
        comparison.changes = changes;
      }
    },
    overlayChanged({comparison}, {payload: overlay}) {
      comparison.overlay = overlay;
    },
    comparisonEnded(state) {
      state.comparison = null;
    },
    pendingOverlayChanged(state, {payload: overlay}) {
      state.pendingOverlay = overlay;
    },
    fitScopeChanged(state, {payload: scope}) {
      state.fitScope = scope;
    },
    fitCheckComputed(state, {payload: fitMarks}) {
      state.fitMarks = fitMarks;
    },
    fitResultChanged(state, {payload: fitResult}) {
      state.fitResult = fitResult;
    },
    roomDraftChanged(state, {payload: roomDraft}) {
      state.roomDraft = roomDraft;
    },
    roomReadingsComputed(state, {payload: roomReadings}) {
      state.roomReadings = roomReadings;
    },
    fitCheckEnded(state) {
      state.fitResult = null;
      state.fitScope = null;
      state.fitMarks = NO_FIT_MARKS;
    },
    viewMeasurementsChanged(state, {payload: measurements}) {
      state.viewMeasurements = measurements;
    },
    inspectionReset: () => initialState,
  },
  // Part indices are valid only for the geometry that they were computed from.
  extraReducers: builder =>
    builder.addCase(
      modelLoaded,
      ({comparison, fitMarks}, {payload: {modelId}}) => {
        delete fitMarks.effectsByModelId[modelId];
        if (
          [comparison?.previousModelId, comparison?.nextModelId].includes(
            modelId,
          )
        ) {
          comparison.changes = null;
        }
      },
    ),
  selectors: {
    selectActiveJointId: state => state.activeJointId,
    selectToolName: state => state.toolName,
    selectXrayOverrides: state => state.xrayOverrides,
    selectComparison: state => state.comparison,
    selectFitAnnotations: state => state.fitMarks.annotations,
    selectFitResult: state => state.fitResult,
    selectViewMeasurements: state => state.viewMeasurements,
    selectRoomDraft: state => state.roomDraft,
    selectRoomReadings: state => state.roomReadings,
    selectFitScope: state => state.fitScope,
    selectPendingOverlay: state => state.pendingOverlay,
    selectFitEffects: state => state.fitMarks.effectsByModelId,
  },
});

export const inspectionReducer = inspectionSlice.reducer;

export const {
  activeJointChanged,
  comparisonComputed,
  comparisonEnded,
  comparisonStarted,
  fitCheckComputed,
  fitCheckEnded,
  fitResultChanged,
  fitScopeChanged,
  inspectionReset,
  overlayChanged,
  pendingOverlayChanged,
  roomDraftChanged,
  roomReadingsComputed,
  toolSelected,
  viewMeasurementsChanged,
  xrayOverridden,
} = inspectionSlice.actions;

export const {
  selectActiveJointId,
  selectComparison,
  selectFitAnnotations,
  selectFitEffects,
  selectFitResult,
  selectFitScope,
  selectPendingOverlay,
  selectRoomDraft,
  selectRoomReadings,
  selectToolName,
  selectViewMeasurements,
  selectXrayOverrides,
} = inspectionSlice.selectors;
