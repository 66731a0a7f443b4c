import {useCallback, useEffect, useMemo} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {
  countCheckedParts,
  measureClearance,
  measureObstacleGaps,
  measureWallGaps,
} from '../../../engine/inspection';
import {FULL_SCALE, getSurfaceKind} from '../../../engine/placement';
import {listObstacles} from '../../../engine/room';
import {selectOrigin, useModelAssets} from '../../models';
import {selectUnits} from '../../preferences';
import {selectDisplayedModels} from '../displaySelectors';
import {
  MAX_GEOMETRIES_PER_REQUEST,
  useFullGeometries,
} from '../hooks/useFullGeometries';
import {useSceneComputation} from '../hooks/useSceneComputation';
import {fitCheckComputed} from '../inspectionSlice';
import {selectMarkedRoom, selectOpenings} from '../room/roomSelectors';
import {createFitMarks} from './fitMarks';
import {usePassages} from './usePassages';

// Full detail can cost CAD exports, which a certain gap above this is not worth.
const MAX_REFINED_GAP_METERS = 0.05;

/**
 * Measures `model` against the room, the openings and the other models at its scale, and
 * marks the results in the scene. Returns:
 * - `wallGaps` and `obstacleGaps`: null until measured, and always unless `canMeasureRoom`
 * - `clearances`: null until measured; each has the other model's `modelId` and `partCounts`
 * - `partCounts`: those of `model` (see countCheckedParts); null until measured
 * - `openings`, their `passages` (see usePassages), and the `options` of that check
 * - `detailStatus`: the `status` of useFullGeometries
 */
export function useFitCheck(scene, model, {isAsShown}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const isInRoom = useSelector(state => selectOrigin(state) !== null);
  const batchedModel = useModelAssets(model.id)?.batchedModel;
  const canMeasureRoom = isInRoom && model.placement.scale === FULL_SCALE;
  const {fullGeometries, requestParts, status} = useFullGeometries();
  const options = useMemo(
    () => ({isAsShown, fullGeometries}),
    [fullGeometries, isAsShown],
  );
  const {boxes} = useSelector(selectMarkedRoom);
  const {wallGaps = null, obstacleGaps = null} =
    useRoomGaps(
      scene,
      {model, batchedModel: canMeasureRoom ? batchedModel : null, boxes},
      options,
    ) ?? {};
  const openings = useSelector(selectOpenings);
  const passages = usePassages(scene, {model, openings}, options);
  const {clearances = null, partCounts = null} =
    useClearances(scene, {model, batchedModel}, options) ?? {};

  const findings = useMemo(
    () => ({
      modelId: model.id,
      wallGaps: wallGaps ?? [],
      obstacleGaps: obstacleGaps ?? [],
      boxes,
      passages: passages ?? [],
      clearances: clearances ?? [],
      partCounts,
    }),
    [boxes, clearances, model.id, obstacleGaps, partCounts, passages, wallGaps],
  );
  useEffect(() => {
    dispatch(fitCheckComputed(createFitMarks(findings, units)));
  }, [dispatch, findings, units]);
  useEffect(
    () => requestParts(listDetailRequests(findings)),
    [findings, requestParts],
  );

  return {
    wallGaps,
    obstacleGaps,
    openings,
    passages,
    options,
    clearances,
    partCounts,
    canMeasureRoom,
    detailStatus: status,
  };
}

function needsFullDetail({isPartial, isCertain, gapMeters, reducedIndices}) {
  const isCheap = reducedIndices.flat().length <= MAX_GEOMETRIES_PER_REQUEST;
  return (
    !isPartial &&
    (!isCertain || (isCheap && gapMeters < MAX_REFINED_GAP_METERS))
  );
}

function listDetailRequests({
  modelId,
  wallGaps,
  obstacleGaps,
  passages,
  clearances,
}) {
  return [
    ...[...wallGaps, ...obstacleGaps, ...passages].map(finding => ({
      modelId,
      partIndices: finding.reducedIndices,
    })),
    ...clearances.filter(needsFullDetail).flatMap(clearance => [
      {modelId, partIndices: clearance.reducedIndices[0]},
      {modelId: clearance.modelId, partIndices: clearance.reducedIndices[1]},
    ]),
  ];
}

/** A model stays lifted off its surface until it has eased back together. */
function isAssembling(batchedModel, {isAsShown}) {
  return !isAsShown && batchedModel.explode > 0;
}

function useRoomGaps(scene, {model, batchedModel, boxes}, options) {
  const isHanging = getSurfaceKind(model.placement.surfaceNormal) === 'ceiling';
  const createSteps = useCallback(
    () =>
      measureRoomGaps(
        batchedModel,
        {planes: scene.getPlanes(), boxes},
        {...options, isHanging},
      ),
    [batchedModel, boxes, isHanging, options, scene],
  );
  return useSceneComputation(scene, batchedModel ? createSteps : null, {
    readsPlanes: true,
  });
}

function* measureRoomGaps(batchedModel, room, options) {
  if (isAssembling(batchedModel, options)) {
    return null;
  }
  const obstacles = listObstacles(room);
  return {
    wallGaps: yield* measureWallGaps(batchedModel, room.planes, options),
    obstacleGaps: yield* measureObstacleGaps(batchedModel, obstacles, options),
  };
}

function useClearances(scene, {model, batchedModel}, options) {
  const otherModelIds = useSelector(
    state =>
      selectDisplayedModels(state)
        .filter(
          ({id, placement}) =>
            id !== model.id && placement.scale === model.placement.scale,
        )
        .map(({id}) => id),
    shallowEqual,
  );
  const createSteps = useCallback(
    onProgress =>
      measureClearances(
        {scene, batchedModel, otherModelIds, onProgress},
        options,
      ),
    [batchedModel, options, otherModelIds, scene],
  );
  return useSceneComputation(scene, batchedModel ? createSteps : null);
}

function* measureClearances(
  {scene, batchedModel, otherModelIds, onProgress},
  options,
) {
  const partCounts = countCheckedParts(batchedModel, options);
  const clearances = [];
  for (const modelId of scene
    .getModelIds()
    .filter(id => otherModelIds.includes(id))) {
    const otherModel = scene.getBatchedModel(modelId);
    if (
      !otherModel ||
      [batchedModel, otherModel].some(model => isAssembling(model, options))
    ) {
      return null;
    }
    const fields = {
      modelId,
      partCounts: countCheckedParts(otherModel, options),
    };
    const clearance = yield* measureClearance(batchedModel, otherModel, {
      ...options,
      onProgress: getResult =>
        onProgress(() => ({
          partCounts,
          clearances: [
            ...clearances,
            {...getResult(), ...fields, isPartial: true},
          ],
        })),
    });
    if (clearance) {
      clearances.push({...clearance, ...fields});
    }
  }
  return {partCounts, clearances};
}
