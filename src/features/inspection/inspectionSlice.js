import {createSlice} from '@reduxjs/toolkit';
import {measureFeatures} from '../../engine/inspection';
import {modelLoaded} from '../models';

const MAX_MEASUREMENT_COUNT = 8;
const NO_FIT_MARKS = {annotations: [], effectsByModelId: {}};

const initialState = {
  toolName: 'measure',
  // A guest's own choice of X-ray by model id; null or absent to follow the host's.
  xrayOverrides: {},
  // `{features, isKept}` with one or two features of snapToFeature, oldest first.
  measurements: [],
  // `{previousModelId, nextModelId, overlay, changes}`. `changes` is null until
  // it is computed. `overlay` is null, or the `{leaderId, followerId}` of the
  // model that stays in place and the one that is drawn on it.
  comparison: null,
  // Fit check's annotations, and its ModelEffects by model id.
  fitMarks: NO_FIT_MARKS,
};

/** Whether the next tapped feature would become the second of `measurement`. */
export function isOpenMeasurement(measurement) {
  return measurement?.features.length === 1 && !measurement.isKept;
}

const inspectionSlice = createSlice({
  name: 'inspection',
  initialState,
  reducers: {
    toolSelected(state, {payload: toolName}) {
      state.toolName = toolName;
    },
    xrayOverridden(state, {payload: {modelId, isXray}}) {
      state.xrayOverrides[modelId] = isXray;
    },
    featureTapped({measurements}, {payload: feature}) {
      const latest = measurements.at(-1);
      if (isOpenMeasurement(latest)) {
        // Two models have no common frame in CAD; Fit measures between them.
        if (latest.features[0].modelId === feature.modelId) {
          latest.features.push(feature);
          return;
        }
        if (!measureFeatures(latest.features)) {
          measurements.pop();
        }
      }
      measurements.push({features: [feature], isKept: false});
      measurements.splice(0, measurements.length - MAX_MEASUREMENT_COUNT);
    },
    measurementKept({measurements}) {
      measurements.at(-1).isKept = true;
    },
    tapUndone({measurements}) {
      const latest = measurements.at(-1);
      if (latest.features.length === 2) {
        latest.features.pop();
      } else {
        measurements.pop();
      }
    },
    measurementsCleared(state) {
      state.measurements = [];
    },
    modelGeometryReleased(state, {payload: modelId}) {
      state.measurements = state.measurements.filter(
        ({features}) => features[0].modelId !== modelId,
      );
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
    fitCheckComputed(state, {payload: fitMarks}) {
      state.fitMarks = fitMarks;
    },
    fitCheckEnded(state) {
      state.fitMarks = NO_FIT_MARKS;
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
    selectToolName: state => state.toolName,
    selectXrayOverrides: state => state.xrayOverrides,
    selectMeasurements: state => state.measurements,
    selectComparison: state => state.comparison,
    selectFitAnnotations: state => state.fitMarks.annotations,
    selectFitEffects: state => state.fitMarks.effectsByModelId,
  },
});

export const inspectionReducer = inspectionSlice.reducer;

export const {
  comparisonComputed,
  comparisonEnded,
  comparisonStarted,

  featureTapped,
  fitCheckComputed,
  fitCheckEnded,
  inspectionReset,
  measurementKept,
  measurementsCleared,
  modelGeometryReleased,
  overlayChanged,
  tapUndone,
  toolSelected,
  xrayOverridden,
} = inspectionSlice.actions;

export const {
  selectComparison,
  selectFitAnnotations,
  selectFitEffects,
  selectMeasurements,
  selectToolName,
  selectXrayOverrides,
} = inspectionSlice.selectors;
