import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {partition} from 'es-toolkit';
import {selectSharedLayout} from '../../models';
import {selectFocusedId} from '../annotationsSlice';
import {
  evaluateMeasurement,
  getDisplayedPose,
  selectDrawnMeasurements,
} from './evaluateMeasurements';

/** The Measurements on the open models: the focused one, then the newest first. */
export const selectShareableMeasurements = createSelector(
  [selectDrawnMeasurements, selectSharedLayout, selectFocusedId],
  (measurements, {models}, focusedId) =>
    partition(
      measurements
        .filter(({modelId}) => models.some(({id}) => id === modelId))
        .reverse(),
      ({id}) => id === focusedId,
    ).flat(),
);

// The schema cannot check that a shape from another phone has the fields of its kind.
const evaluateUntrusted = weakMapMemoize((measurement, assets, pose) => {
  try {
    return evaluateMeasurement(measurement, assets, pose);
  } catch {
    return {status: 'outdated'};
  }
});

const addColors = weakMapMemoize((entries, ...evaluations) =>
  evaluations
    .map((evaluation, index) => ({...evaluation, color: entries[index].color}))
    .filter(({status}) => status === 'current'),
);

/**
 * The current Evaluations of the other participants' Measurements on this phone's
 * geometry, each with its owner's `color`. Equal lists are identical.
 */
export function evaluateRemoteMeasurements(state, modelRegistry, poseDrafts) {
  const entries = state.annotations.remoteMeasurements;
  return addColors(
    entries,
    ...entries.map(({measurement}) =>
      evaluateUntrusted(
        measurement,
        modelRegistry.getAssets(measurement.modelId),
        getDisplayedPose(state, modelRegistry, measurement.modelId, poseDrafts),
      ),
    ),
  );
}
