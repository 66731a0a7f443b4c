import {isEqual} from 'es-toolkit';
import {useCallback, useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {FULL_SCALE} from '../../../engine/placement';
import {selectOrigin} from '../../models';
import {selectUnits} from '../../preferences';
import {selectDisplayedModels} from '../displaySelectors';
import {
  MAX_GEOMETRIES_PER_REQUEST,
  useFullGeometries,
} from '../hooks/useFullGeometries';
import {useSceneComputation} from '../hooks/useSceneComputation';
import {fitCheckComputed} from '../inspectionSlice';
import {selectMarkedRoom, selectOpenings} from '../room/roomSelectors';
import {listClearanceParts} from './clearanceParts';
import {getFitGroup} from './fitGroup';
import {createFitMarks} from './fitMarks';
import {measureClearances, measureRoom} from './fitSteps';
import {usePassages} from './usePassages';

// Full detail can cost CAD exports, which a certain gap above this is not worth.
const MAX_REFINED_GAP_METERS = 0.05;

const NO_ROOM_GAPS = {wallGaps: [], obstacleGaps: [], reducedParts: []};
const NO_CLEARANCES = {clearances: [], partCounts: null, missingPartCount: 0};

function needsFullDetail({isPartial, isCertain, gapMeters, reducedIndices}) {
  const isCheap = reducedIndices.flat().length <= MAX_GEOMETRIES_PER_REQUEST;
  return (
    !isPartial &&
    (!isCertain || (isCheap && gapMeters < MAX_REFINED_GAP_METERS))
  );
}

function listDetailRequests({reducedParts, passages, clearances}) {
  return [
    ...reducedParts,
    ...passages.flatMap(
      passage => (passage.separatePassage ?? passage).reducedParts,
    ),
    ...listClearanceParts(clearances.filter(needsFullDetail), 'reducedIndices'),
  ];
}

function useRoomGaps(scene, {group, boxes, canMeasureRoom}, options) {
  const createSteps = useCallback(
    () => measureRoom(scene, {group, boxes}, options),
    [boxes, group, options, scene],
  );
  return useSceneComputation(scene, canMeasureRoom ? createSteps : null, {
    readsPlanes: true,
  });
}

function useClearances(scene, group, options) {
  const createSteps = useCallback(
    onProgress => measureClearances(scene, {group, onProgress}, options),
    [group, options, scene],
  );
  return useSceneComputation(scene, createSteps);
}

/**
 * Measures the FitGroup of `model` against the room, the openings and the other models at
 * its scale, and marks the results in the scene. Returns:
 * - `group`, and the fields of measureRoom and measureClearances
 * - `openings`, their `passages` (see usePassages), and the `options` of that check
 * - `isMeasuring`: true while a list is empty, or `partCounts` null, for lack of a result
 * - `canMeasureRoom`, and `detailStatus`: the `status` of useFullGeometries
 */
export function useFitCheck(scene, model, {isAsShown}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const isInRoom = useSelector(state => selectOrigin(state) !== null);
  const canMeasureRoom = isInRoom && model.placement.scale === FULL_SCALE;
  const group = useSelector(
    state => getFitGroup(selectDisplayedModels(state), model),
    isEqual,
  );
  const {fullGeometries, requestParts, status} = useFullGeometries();
  const options = useMemo(
    () => ({isAsShown, fullGeometries}),
    [fullGeometries, isAsShown],
  );
  const {boxes} = useSelector(selectMarkedRoom);
  const openings = useSelector(selectOpenings);
  const roomGaps = useRoomGaps(scene, {group, boxes, canMeasureRoom}, options);
  const passages = usePassages(scene, {group, openings}, options);
  const modelGaps = useClearances(scene, group, options);

  const findings = useMemo(
    () => ({
      ...(roomGaps ?? NO_ROOM_GAPS),
      ...(modelGaps ?? NO_CLEARANCES),
      passages: passages ?? [],
      boxes,
      group,
    }),
    [boxes, group, modelGaps, passages, roomGaps],
  );
  useEffect(() => {
    dispatch(fitCheckComputed(createFitMarks(findings, units)));
  }, [dispatch, findings, units]);
  useEffect(
    () => requestParts(listDetailRequests(findings)),
    [findings, requestParts],
  );

  return {
    ...findings,
    openings,
    options,
    canMeasureRoom,
    detailStatus: status,
    isMeasuring:
      !modelGaps ||
      (canMeasureRoom && !roomGaps) ||
      (openings.length > 0 && !passages),
  };
}
