import {createSelector} from '@reduxjs/toolkit';
import {getFeatureOutline, measureFeatures} from '../../engine/inspection';
import {darkColors} from '../../theme';
import {selectUnits} from '../preferences';
import {selectFitAnnotations, selectMeasurements} from './inspectionSlice';
import {
  formatClearance,
  formatMeasurement,
  roundToCentimeters,
} from './measurementText';

/** All that is drawn over the models, as AnnotationLines takes it, each with a `label`. */
export const selectAnnotations = createSelector(
  [selectMeasurements, selectFitAnnotations, selectUnits],
  (measurements, fitAnnotations, units) =>
    measurements
      .map(({features}) => createMeasurementAnnotation(features, units))
      .concat(fitAnnotations),
);

function createMeasurementAnnotation(features, units) {
  const result = measureFeatures(features);
  const outlines = features.map(getFeatureOutline);
  return {
    label: result && formatMeasurement(result, units),
    color: darkColors.primary,
    anchors: result?.anchors ?? outlines,
    outlines: outlines.concat(result?.anchors ?? []),
  };
}

export function createWallAnnotation({plane, gapMeters, worldPoint}) {
  const centimeters = roundToCentimeters(gapMeters);
  const wallPoint = worldPoint
    .clone()
    .addScaledVector(plane.normal, -gapMeters);
  return {
    label: `≈ ${Math.abs(centimeters)} cm${centimeters < 0 ? ' into the wall' : ''}`,
    color: centimeters < 0 ? darkColors.error : darkColors.positive,
    anchors: [worldPoint, wallPoint].map(point => ({point: point.toArray()})),
    outlines: [],
  };
}

export function createClearanceAnnotation(clearance, modelId, units) {
  return {
    label: formatClearance(clearance, units),
    color: darkColors.positive,
    anchors: clearance.points.map(point => ({modelId, point: point.toArray()})),
    outlines: [],
  };
}
