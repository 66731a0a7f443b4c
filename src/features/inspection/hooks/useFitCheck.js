import {useCallback, useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {measureClearance, measureWallGaps} from '../../../engine/inspection';
import {FULL_SCALE} from '../../../engine/placement';
import {selectOrigin, useModelAssets} from '../../models';
import {selectUnits} from '../../preferences';
import {createClearanceAnnotation, createWallAnnotation} from '../annotations';
import {selectDisplayedModels} from '../displaySelectors';
import {createFitEffects} from '../fitEffects';
import {fitCheckComputed, fitCheckEnded} from '../inspectionSlice';
import {useSceneComputation} from './useSceneComputation';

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
  const canMeasureWalls = isInRoom && model.placement.scale === FULL_SCALE;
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
    const effectsByModelId = createFitEffects({
      modelId: model.id,
      wallGaps: wallGaps ?? [],
      clearances: clearances ?? [],
    });
    dispatch(fitCheckComputed({annotations, effectsByModelId}));
  }, [clearances, dispatch, model.id, units, wallGaps]);

  useEffect(
    () => () => {
      dispatch(fitCheckEnded());
    },
    [dispatch],
  );

  return {wallGaps, clearances, canMeasureWalls};
}

function useWallGaps(scene, batchedModel) {
  const createSteps = useCallback(
    () => measureWallGaps(batchedModel, scene.getPlanes()),
    [batchedModel, scene],
  );
  return useSceneComputation(scene, batchedModel ? createSteps : null, {
    readsPlanes: true,
  });
}

function useClearances(scene, model, batchedModel) {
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
      measureClearances({scene, batchedModel, otherModelIds, onProgress}),
    [batchedModel, otherModelIds, scene],
  );
  return useSceneComputation(scene, batchedModel ? createSteps : null);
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
        {...getResult(), modelId, isPartial: true},
      ]),
    );
    if (clearance) {
      clearances.push({...clearance, modelId});
    }
  }
  return clearances;
}
