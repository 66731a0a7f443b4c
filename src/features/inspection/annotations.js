import {uniq} from 'es-toolkit';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {getFeatureOutline} from '../../engine/inspection';
import {selectUnits} from '../preferences';
import {selectFocusedId} from './annotationsSlice';
import {evaluateDrawnMeasurements} from './measure/evaluateMeasurements';
import {
  selectFitAnnotations,
  selectRoomDraft,
  selectRoomReadings,
} from './inspectionSlice';
import {evaluateRemoteMeasurements} from './measure/sharedMeasurements';
import {useEvaluations} from './measure/useEvaluations';
import {formatMeasurement} from './measurementText';
import {createLineAnnotation} from './room/roomAnnotations';
import {formatReading} from './room/roomText';

const DIMENSION_COLOR = '#FFFFFF';
// More would hide the model. The list reaches the others.
const MAX_DRAWN_MEASUREMENT_COUNT = 8;

/**
 * All that is drawn over the models, as AnnotationLines takes it, each with a `label`.
 * In order of priority: what is being marked, Fit check's, the focused measurement,
 * the newest, the room's distances, and the measurements of other participants.
 * While a mechanism moves, measurements follow the `poseDrafts` of usePoseDrafts, and
 * Fit check's marks, which belong to the stored pose, are omitted.
 */
export function useAnnotations(poseDrafts = null) {
  const evaluations = useEvaluations(evaluateDrawnMeasurements, poseDrafts);
  const remoteEvaluations = useEvaluations(
    evaluateRemoteMeasurements,
    poseDrafts,
  );
  const isMoving = poseDrafts !== null;
  const focusedId = useSelector(selectFocusedId);
  const fitAnnotations = useSelector(selectFitAnnotations);
  const roomDraft = useSelector(selectRoomDraft);
  const roomReadings = useSelector(selectRoomReadings);
  const units = useSelector(selectUnits);
  return useMemo(
    () => [
      ...(roomDraft?.annotations ?? []),
      ...(isMoving ? [] : fitAnnotations),
      ...listDrawnEvaluations(evaluations, focusedId).map(evaluation =>
        createMeasurementAnnotation(evaluation, units),
      ),
      ...listDistanceAnnotations(roomReadings, units),
      ...remoteEvaluations.map(evaluation => ({
        ...createMeasurementAnnotation(evaluation, units),
        color: evaluation.color,
      })),
    ],
    [
      evaluations,
      fitAnnotations,
      focusedId,
      isMoving,
      remoteEvaluations,
      roomDraft,
      roomReadings,
      units,
    ],
  );
}

function listDistanceAnnotations(roomReadings, units) {
  return roomReadings
    .filter(({problem}) => !problem)
    .slice(-MAX_DRAWN_MEASUREMENT_COUNT)
    .reverse()
    .map(reading =>
      createLineAnnotation(reading.anchors, {
        label: formatReading(reading, units),
      }),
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
