import {isEqual} from 'es-toolkit';
import {refineFeature, storeFeature} from '../../../engine/inspection';
import {
  requestFullDetail,
  selectCanEditLayout,
  selectModel,
} from '../../models';
import {
  measurementFocused,
  measurementSaved,
  measurementsRemoved,
  selectFocusedId,
  selectMeasurements,
  selectOpenId,
} from '../annotationsSlice';
import {
  evaluateMeasurement,
  evaluateMeasurements,
  findFocusedEvaluation,
} from './evaluateMeasurements';

/** For each model. */
export const MAX_MEASUREMENT_COUNT = 50;

function findOpenEvaluation(state, modelRegistry) {
  return evaluateMeasurements(state, modelRegistry).find(
    ({id}) => id === selectOpenId(state),
  );
}

function saveTaps(measurement) {
  return (dispatch, getState, {modelRegistry}) => {
    const {id, modelId, features} = measurement;
    const assets = modelRegistry.getAssets(modelId);
    const {result} = evaluateMeasurement(measurement, assets);
    const isTemporary = !result || !selectCanEditLayout(getState());
    dispatch(measurementSaved({...measurement, isTemporary}));
    dispatch(measurementFocused({id, isOpen: features.length === 1}));
  };
}

/** Puts a measurement in the headline, and closes the open one. One without a value is removed. */
export function focusMeasurement(id) {
  return (dispatch, getState, {modelRegistry}) => {
    const open = findOpenEvaluation(getState(), modelRegistry);
    if (open?.status === 'current' && !open.result) {
      dispatch(measurementsRemoved([open.id]));
    }
    dispatch(measurementFocused({id}));
  };
}

/**
 * Completes the open measurement with a `feature` of snapToFeature, or starts one.
 * Returns false if its model already has MAX_MEASUREMENT_COUNT measurements.
 */
export function addFeature(feature) {
  return (dispatch, getState, {createUuid, modelRegistry}) => {
    const state = getState();
    const {modelId} = feature;
    const stored = storeFeature(feature, modelRegistry.getAssets(modelId));
    const open = findOpenEvaluation(state, modelRegistry)?.measurement;
    // Two models have no common frame in CAD; Fit check measures between them.
    if (open?.modelId === modelId) {
      dispatch(saveTaps({...open, features: [...open.features, stored]}));
      return true;
    }
    const measurements = selectMeasurements(state);
    const measurementCount = measurements.filter(
      measurement => measurement.modelId === modelId,
    ).length;
    if (measurementCount >= MAX_MEASUREMENT_COUNT) {
      return false;
    }
    const {documentId, kind} = selectModel(state, modelId).elementRef;
    dispatch(focusMeasurement(null));
    dispatch(
      saveTaps({
        id: createUuid(),
        sequenceNumber: (measurements.at(-1)?.sequenceNumber ?? 0) + 1,
        modelId,
        documentId,
        elementKind: kind,
        features: [stored],
      }),
    );
    return true;
  };
}

/** Reverts the last tap of the measurement in the headline. */
export function undoTap() {
  return (dispatch, getState, {modelRegistry}) => {
    const measurement = findFocusedEvaluation(
      evaluateMeasurements(getState(), modelRegistry),
      selectFocusedId(getState()),
    )?.measurement;
    if (measurement?.features.length === 2) {
      dispatch(saveTaps({...measurement, features: [measurement.features[0]]}));
    } else if (measurement) {
      dispatch(measurementsRemoved([measurement.id]));
    }
  };
}

/** Saves deleted `measurements` again, except on a model that is no longer loaded. */
export function restoreMeasurements(measurements) {
  return (dispatch, _getState, {modelRegistry}) =>
    measurements
      .filter(({modelId}) => modelRegistry.getAssets(modelId))
      .forEach(measurement => dispatch(measurementSaved(measurement)));
}

function refineMeasurement({measurement, features}) {
  return (dispatch, _getState, {modelRegistry}) => {
    const {modelId} = measurement;
    const assets = modelRegistry.getAssets(modelId);
    const storedFeatures = features.map(feature =>
      storeFeature(refineFeature(feature, assets.batchedModel), assets),
    );
    if (!isEqual(storedFeatures, measurement.features)) {
      dispatch(measurementSaved({...measurement, features: storedFeatures}));
    }
    const partIds = storedFeatures
      .filter(({reducedTap}) => reducedTap)
      .map(({partId}) => partId);
    if (partIds.length > 0) {
      dispatch(requestFullDetail({modelId, partIds}));
    }
  };
}

/**
 * Updates the measurements from the loaded geometry: removes those on changed parts,
 * and requests or applies full detail. Returns the number that it removed.
 */
export function reconcileMeasurements() {
  return (dispatch, getState, {modelRegistry}) => {
    const evaluations = evaluateMeasurements(getState(), modelRegistry);
    evaluations
      .filter(({status}) => status === 'current')
      .forEach(evaluation => dispatch(refineMeasurement(evaluation)));
    const outdatedIds = evaluations
      .filter(({status}) => status === 'outdated')
      .map(({id}) => id);
    if (outdatedIds.length > 0) {
      dispatch(measurementsRemoved(outdatedIds));
    }
    return outdatedIds.length;
  };
}
