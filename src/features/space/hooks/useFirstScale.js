import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getInitialScale, selectModels} from '../../models';
import {copyScaleToUnplacedModels} from '../layoutThunks';

const selectIsSpaceUnplaced = state =>
  selectModels(state).every(({placement}) => !placement.offset);

// Any other scale of an unplaced space was chosen on an earlier visit.
const selectIsSpaceNew = state =>
  selectIsSpaceUnplaced(state) &&
  selectModels(state).some(
    ({placement, sizeMeters}) =>
      sizeMeters && placement.scale === getInitialScale(sizeMeters),
  );

/**
 * A new space is stored at the scale that suits a desk. Its first model, named by
 * `surfaceScaledModelId`, goes to 1:1 on a floor or wall unless a scale is chosen.
 */
export function useFirstScale({pendingRequest, viewMode, scaleControl}) {
  const dispatch = useDispatch();
  const isSpaceUnplaced = useSelector(selectIsSpaceUnplaced);
  const isSpaceNew = useSelector(selectIsSpaceNew);
  const newModelId = isSpaceNew ? pendingRequest?.modelId : null;

  // The 3D view gives a model an offset before its first placement in the room.
  const [autoPlacedModelId, setAutoPlacedModelId] = useState(null);
  if (viewMode === '3d' && newModelId && newModelId !== autoPlacedModelId) {
    setAutoPlacedModelId(newModelId);
  }
  const firstModelId = pendingRequest?.canChangeSurface
    ? autoPlacedModelId
    : newModelId;

  /** Applies the scale of a placement plan, once the rest of it is stored. */
  async function commitPlanScale({modelId, scale}) {
    setAutoPlacedModelId(null);
    if (scale) {
      await scaleControl.changeScale(modelId, scale, {isLocked: true});
    }
    if (isSpaceUnplaced) {
      dispatch(copyScaleToUnplacedModels(modelId));
    }
  }

  return {
    surfaceScaledModelId: scaleControl.isScaleChosen(firstModelId)
      ? null
      : firstModelId,
    commitPlanScale,
  };
}
