import {useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {restOnPinnedSurface, selectUnrestedModelId} from '../../models';

/** Rests each model that the found pin positions on its surface, once it has loaded. */
export function usePinnedSurfaceContact() {
  const dispatch = useDispatch();
  const modelId = useSelector(selectUnrestedModelId);
  useLayoutEffect(() => {
    if (modelId) {
      dispatch(restOnPinnedSurface(modelId));
    }
  }, [dispatch, modelId]);
}
