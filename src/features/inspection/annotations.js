import {uniq} from 'es-toolkit';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {getFeatureOutline} from '../../engine/inspection';
import {selectUnits} from '../preferences';
import {selectFocusedId} from './annotationsSlice';
import {selectFitAnnotations} from './inspectionSlice';
import {evaluateDrawnMeasurements} from './measure/evaluateMeasurements';
import {useEvaluations} from './measure/useEvaluations';
import {formatMeasurement} from './measurementText';

const DIMENSION_COLOR = '#FFFFFF';
// More would hide the model. The list reaches the others.
const MAX_DRAWN_MEASUREMENT_COUNT = 8;

/**
 * All that is drawn over the models, as AnnotationLines takes it, each with a `label`.
 * In order of priority: Fit check's, the focused measurement, then the newest.
 */
export function useAnnotations() {
  const evaluations = useEvaluations(evaluateDrawnMeasurements);
  const focusedId = useSelector(selectFocusedId);
  const fitAnnotations = useSelector(selectFitAnnotations);
  const units = useSelector(selectUnits);
  return useMemo(
    () => [
      ...fitAnnotations,
      ...listDrawnEvaluations(evaluations, focusedId).map(evaluation =>
        createMeasurementAnnotation(evaluation, units),
      ),
    ],
    [evaluations, fitAnnotations, focusedId, units],
  );
}

function listDrawnEvaluations(evaluations, focusedId) {
  const candidates = evaluations.filter(({status}) => status === 'current');
  return uniq([
    ...candidates.filter(({id}) => id === focusedId),
    ...candidates.reverse(),
  ]).slice(0, MAX_DRAWN_MEASUREMENT_COUNT);
}

function createMeasurementAnnotation({features, result}, units) {
  const outlines = features.map(getFeatureOutline);
  return {
    label: result && formatMeasurement(result, units),
    color: DIMENSION_COLOR,
    anchors: result?.anchors ?? outlines,
    outlines: outlines.concat(result?.anchors ?? []),
  };
}
