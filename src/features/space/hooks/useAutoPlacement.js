import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  placeBesideOthers,
  selectCanEditLayout,
  selectModels,
  useModelAssets,
} from '../../models';

const selectUnplacedModelId = state =>
  selectModels(state).find(
    model =>
      !model.placement.offset && model.sizeMeters && model.state !== 'failed',
  )?.id;

/** The 3D view has no surface to tap, so it places each new model beside the others. */
export function useAutoPlacement({isEnabled}) {
  const dispatch = useDispatch();
  const canEditLayout = useSelector(selectCanEditLayout);
  const modelId = useSelector(selectUnplacedModelId);
  const isLoaded = useModelAssets(modelId) !== null;

  useEffect(() => {
    if (isEnabled && canEditLayout && isLoaded) {
      dispatch(placeBesideOthers(modelId));
    }
  }, [canEditLayout, dispatch, isEnabled, isLoaded, modelId]);
}
