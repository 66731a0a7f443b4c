import {delay} from 'es-toolkit';
import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {
  getInitialScale,
  isOversize,
  selectModel,
  selectModels,
} from '../../models';
import {changePlacement} from '../layoutThunks';

// The question opens under the finger, where a double tap would answer it.
const CONFIRMATION_DELAY_MS = 400;

const selectIsSpaceUnplaced = state =>
  selectModels(state).every(({placement}) => !placement.offset);

// Any other scale of an unplaced space was chosen on an earlier visit.
const selectHasInitialScale = state =>
  selectModels(state).some(
    ({placement, sizeMeters}) =>
      sizeMeters && placement.scale === getInitialScale(sizeMeters),
  );

/**
 * A new space is stored at the scale that suits a desk. Its first model, named by
 * `surfaceScaledModelId`, goes to 1:1 on a floor or wall unless a scale is chosen.
 */
export function useFirstScale({pendingRequest, viewMode, scaleControl}) {
  const {dispatch, getState} = useStore();
  const isSpaceUnplaced = useSelector(selectIsSpaceUnplaced);
  const hasInitialScale = useSelector(selectHasInitialScale);
  const newModelId =
    isSpaceUnplaced && hasInitialScale ? pendingRequest?.modelId : null;

  // The 3D view places a model, which is then still new to the room.
  const [autoPlacedModelId, setAutoPlacedModelId] = useState(null);
  if (viewMode === '3d' && newModelId && newModelId !== autoPlacedModelId) {
    setAutoPlacedModelId(newModelId);
  }
  const firstModelId = pendingRequest?.canChangeSurface
    ? autoPlacedModelId
    : newModelId;

  function copyScaleToUnplacedModels(modelId) {
    const scale = selectModel(getState(), modelId)?.placement.scale;
    for (const {id, placement} of selectModels(getState())) {
      if (scale && !placement.offset) {
        dispatch(changePlacement(id, {scale}));
      }
    }
  }

  /** Applies the scale of a placement plan, once the rest of it is stored. */
  async function commitPlanScale({modelId, scale}) {
    setAutoPlacedModelId(null);
    if (scale && isOversize(selectModel(getState(), modelId).sizeMeters)) {
      await delay(CONFIRMATION_DELAY_MS);
    }
    if (scale && selectModel(getState(), modelId)) {
      await scaleControl.changeScale(modelId, scale, {isLocked: true});
    }
    if (isSpaceUnplaced) {
      copyScaleToUnplacedModels(modelId);
    }
  }

  return {
    surfaceScaledModelId: scaleControl.isScaleChosen(firstModelId)
      ? null
      : firstModelId,
    commitPlanScale,
  };
}
