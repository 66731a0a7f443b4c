import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {planAdjacentPlacement} from '../../../engine/placement';
import {
  modelChanged,
  selectCanEditLayout,
  selectModels,
  useModelAssets,
} from '../../models';

const selectUnplacedModelId = state =>
  selectModels(state).find(
    model => !model.offset && model.sizeMeters && model.state !== 'failed',
  )?.id;

/** The 3D view has no surface to tap, so it stands each new model beside the others. */
export function useAutoPlacement({scene, isEnabled}) {
  const dispatch = useDispatch();
  const canEditLayout = useSelector(selectCanEditLayout);
  const modelId = useSelector(selectUnplacedModelId);
  const isLoaded = useModelAssets(modelId) !== null;

  useEffect(() => {
    const node = isLoaded && scene.getModelNode(modelId);
    if (!isEnabled || !canEditLayout || !node) {
      return;
    }
    const changes = planAdjacentPlacement({
      layout: node.storedLayout,
      restBounds: node.restBounds,
      placedModels: scene.modelNodes
        .map(({storedLayout: layout, restBounds}) => ({layout, restBounds}))
        .filter(({layout}) => layout.offset),
    });
    dispatch(modelChanged({modelId, changes}));
  }, [canEditLayout, dispatch, isEnabled, isLoaded, modelId, scene]);
}
