import {createSlice} from '@reduxjs/toolkit';
import {measureFeatures} from '../../engine/inspection';

const MAX_MEASUREMENT_COUNT = 8;

const initialState = {
  toolName: 'measure',
  isXray: false,
  // `{features, isKept}` with one or two features of snapToFeature, oldest first.
  measurements: [],
  // `{previousModelId, nextModelId, isOverlaid, changes}`; `changes` is null
  // until it is computed.
  comparison: null,
  fitAnnotations: [],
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
    xrayChanged(state, {payload: isXray}) {
      state.isXray = isXray;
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
      {payload: {previousModelId, nextModelId, isOverlaid}},
    ) {
      state.comparison = {
        previousModelId,
        nextModelId,
        isOverlaid,
        changes: null,
      };
    },
    comparisonUpdated(state, {payload: fields}) {
      if (state.comparison) {
        Object.assign(state.comparison, fields);
      }
    },
    comparisonEnded(state) {
      state.comparison = null;
    },
    fitAnnotationsChanged(state, {payload: annotations}) {
      state.fitAnnotations = annotations;
    },
    inspectionReset: () => initialState,
  },
  selectors: {
    selectToolName: state => state.toolName,
    selectIsXray: state => state.isXray,
    selectMeasurements: state => state.measurements,
    selectComparison: state => state.comparison,
    selectFitAnnotations: state => state.fitAnnotations,
  },
});

export const inspectionReducer = inspectionSlice.reducer;

export const {
  comparisonEnded,
  comparisonStarted,
  comparisonUpdated,
  featureTapped,
  fitAnnotationsChanged,
  inspectionReset,
  measurementKept,
  measurementsCleared,
  modelGeometryReleased,
  tapUndone,
  toolSelected,
  xrayChanged,
} = inspectionSlice.actions;

export const {
  selectComparison,
  selectFitAnnotations,
  selectIsXray,
  selectMeasurements,
  selectToolName,
} = inspectionSlice.selectors;
