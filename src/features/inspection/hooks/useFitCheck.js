import {useCallback, useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {measureClearance, measureWallGaps} from '../../../engine/inspection';
import {FULL_SCALE} from '../../../engine/placement';
import {selectModels, selectOrigin, useModelAssets} from '../../models';
import {selectUnits} from '../../preferences';
import {createClearanceAnnotation, createWallAnnotation} from '../annotations';
import {fitAnnotationsChanged} from '../inspectionSlice';
import {useSceneComputation} from './useSceneComputation';

const COLLISION_LAYER_NAME = 'collision';
const COLLISION_COLOR = '#FF4D4A';
// A gap that rounds to 0 cm is contact, and is not tinted.
const WALL_TOLERANCE_METERS = 0.005;

/**
 * Measures `model` against the walls and against the other models at its scale,
 * and marks the results in the scene. Returns `{wallGaps, clearances}`; each is
 * null until measured, and `wallGaps` stays null unless `canMeasureWalls`.
 */
export function useFitCheck(scene, model) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const isInRoom = useSelector(state => selectOrigin(state) !== null);
  const batchedModel = useModelAssets(model.id)?.batchedModel;
  const canMeasureWalls = isInRoom && model.scale === FULL_SCALE;
  const wallGaps = useWallGaps(scene, canMeasureWalls ? batchedModel : null);
  const clearances = useClearances(scene, model, batchedModel);

  useEffect(() => {
    const annotations = [
      ...(wallGaps ?? []).map(createWallAnnotation),
      ...(clearances ?? [])
        .filter(clearance => clearance.points)
        .map(clearance =>
          createClearanceAnnotation(clearance, model.id, units),
        ),
    ];
    dispatch(fitAnnotationsChanged(annotations));
    return () => {
      dispatch(fitAnnotationsChanged([]));
    };
  }, [clearances, dispatch, model.id, units, wallGaps]);

  return {wallGaps, clearances, canMeasureWalls};
}

function useWallGaps(scene, batchedModel) {
  const createSteps = useCallback(
    () => measureWallGaps(batchedModel, scene.getPlanes()),
    [batchedModel, scene],
  );
  const wallGaps = useSceneComputation(
    scene,
    batchedModel ? createSteps : null,
    {readsPlanes: true},
  );

  useEffect(() => {
    if (!wallGaps) {
      return;
    }
    batchedModel.setWallPlanes(
      wallGaps.map(({plane}) =>
        plane.clone().set(plane.normal, plane.constant + WALL_TOLERANCE_METERS),
      ),
    );
    return () => batchedModel.setWallPlanes([]);
  }, [batchedModel, wallGaps]);

  return wallGaps;
}

function useClearances(scene, model, batchedModel) {
  const otherModelIds = useSelector(
    state =>
      selectModels(state)
        .filter(({id, scale}) => id !== model.id && scale === model.scale)
        .map(({id}) => id),
    shallowEqual,
  );
  const createSteps = useCallback(
    onProgress =>
      measureClearances({scene, batchedModel, otherModelIds, onProgress}),
    [batchedModel, otherModelIds, scene],
  );
  const clearances = useSceneComputation(
    scene,
    batchedModel ? createSteps : null,
  );

  useEffect(() => {
    const tintsByModel = collectCollisionTints(clearances ?? []);
    // X-ray, because a colliding part can be wholly inside another.
    tintsByModel.forEach((tints, collidingModel) => {
      collidingModel.setPartTints(COLLISION_LAYER_NAME, tints);
      collidingModel.setXray(COLLISION_LAYER_NAME, true);
    });
    return () =>
      tintsByModel.forEach((tints, collidingModel) => {
        collidingModel.setPartTints(COLLISION_LAYER_NAME, null);
        collidingModel.setXray(COLLISION_LAYER_NAME, false);
      });
  }, [clearances]);

  return clearances;
}

function* measureClearances({scene, batchedModel, otherModelIds, onProgress}) {
  const clearances = [];
  for (const modelId of scene
    .getModelIds()
    .filter(id => otherModelIds.includes(id))) {
    const batchedModels = [batchedModel, scene.getBatchedModel(modelId)];
    const clearance = yield* measureClearance(...batchedModels, getResult =>
      onProgress(() => [
        ...clearances,
        {...getResult(), modelId, batchedModels, isPartial: true},
      ]),
    );
    if (clearance) {
      clearances.push({...clearance, modelId, batchedModels});
    }
  }
  return clearances;
}

function collectCollisionTints(clearances) {
  const tintsByModel = new Map();
  for (const {batchedModels, collidingIndices} of clearances) {
    batchedModels.forEach((batchedModel, side) => {
      for (const partIndex of collidingIndices[side]) {
        const tints = tintsByModel.get(batchedModel) ?? new Map();
        tintsByModel.set(batchedModel, tints.set(partIndex, COLLISION_COLOR));
      }
    });
  }
  return tintsByModel;
}
