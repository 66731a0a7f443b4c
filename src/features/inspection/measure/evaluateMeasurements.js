import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  measureFeatures,
  poseFeature,
  restoreFeature,
} from '../../../engine/inspection';
import {resolveMovedPose} from '../../../engine/kinematics';
import {selectModel} from '../../models';
import {selectMeasurements} from '../annotationsSlice';
import {selectDisplayedModel} from '../displaySelectors';
import {selectViewMeasurements} from '../inspectionSlice';

/**
 * A Measurement on the geometry that is loaded now.
 *
 * @typedef {object} Evaluation
 * @property {string} id The id of `measurement`.
 * @property {Measurement} measurement
 * @property {'current'|'pending'|'outdated'} status See restoreFeature.
 * @property {object[]} features As of snapToFeature; empty unless it is current.
 * @property {?object} result As of measureFeatures.
 */

const restoreFeatures = weakMapMemoize((measurement, assets) =>
  measurement.features.map(stored =>
    assets ? restoreFeature(stored, assets, measurement) : {status: 'pending'},
  ),
);

/**
 * The Evaluation of `measurement`. `assets` are its model's, or null before it loads.
 * Without a MechanismPose `pose`, the parts are at rest.
 */
export const evaluateMeasurement = weakMapMemoize(
  (measurement, assets, pose) => {
    const restorations = restoreFeatures(measurement, assets);
    const status = ['outdated', 'pending', 'current'].find(candidate =>
      restorations.some(restoration => restoration.status === candidate),
    );
    const isCurrent = status === 'current';
    const features = isCurrent
      ? restorations.map(({feature}) =>
          pose ? poseFeature(feature, pose) : feature,
        )
      : [];
    const result = isCurrent ? measureFeatures(features) : null;
    return {id: measurement.id, measurement, status, features, result};
  },
);

/**
 * The MechanismPose of an open model, or null at rest and before it loads. An entry of
 * the optional `poseDrafts`, by model id, overrides the stored pose.
 */
export function getDisplayedPose(state, modelRegistry, modelId, poseDrafts) {
  const model = selectDisplayedModel(state, modelId);
  const assets = modelRegistry.getAssets(modelId);
  return (
    model &&
    assets &&
    resolveMovedPose(assets, poseDrafts?.[modelId] ?? model.viewState)
  );
}

const createMemoizedList = weakMapMemoize((...items) => items);

function evaluateOnOpenModels(measurements, state, modelRegistry, poseDrafts) {
  return createMemoizedList(
    ...measurements
      .filter(({modelId}) => selectModel(state, modelId))
      .map(measurement =>
        evaluateMeasurement(
          measurement,
          modelRegistry.getAssets(measurement.modelId),
          getDisplayedPose(
            state,
            modelRegistry,
            measurement.modelId,
            poseDrafts,
          ),
        ),
      ),
  );
}

/** The Evaluations on the open models, oldest first. Equal lists are identical. */
export function evaluateMeasurements(state, modelRegistry) {
  return evaluateOnOpenModels(selectMeasurements(state), state, modelRegistry);
}

/** The user's Measurements, or those of a view while it is shown. */
export const selectDrawnMeasurements = state =>
  selectViewMeasurements(state) ?? selectMeasurements(state);

/** As evaluateMeasurements, for selectDrawnMeasurements. */
export function evaluateDrawnMeasurements(state, modelRegistry, poseDrafts) {
  const measurements = selectDrawnMeasurements(state);
  return evaluateOnOpenModels(measurements, state, modelRegistry, poseDrafts);
}

/** The Evaluation in the headline: that of `focusedId`, or else the latest current one. */
export function findFocusedEvaluation(evaluations, focusedId) {
  const candidates = evaluations.filter(({status}) => status === 'current');
  return candidates.find(({id}) => id === focusedId) ?? candidates.at(-1);
}
