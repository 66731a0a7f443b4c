import {useStore} from 'react-redux';

import {FULL_SCALE} from '../../../engine/placement';
import {selectDisplayedModel} from '../../inspection';
import {isOversize} from '../../models';
import {changePlacement} from '../layoutThunks';
import {useFullScaleConfirmation} from './useFullScaleConfirmation';
import {useModelFlag} from './useModelFlag';

/** Applies the user's scale changes, and holds the 1:1 lock. */
export function useScaleControl() {
  const {dispatch, getState} = useStore();
  const {confirmFullScale, isConfirmingAddedModel} = useFullScaleConfirmation();
  const [isScaleChosen, setIsScaleChosen] = useModelFlag();
  const [isUnlocked, setIsUnlocked] = useModelFlag();
  const setScaleLock = (modelId, isLocked) => setIsUnlocked(modelId, !isLocked);

  /** Resolves to false when the user declines 1:1 for a model over 5 m. */
  async function changeScale(modelId, scale, {isLocked = false} = {}) {
    const {placement, sizeMeters} = selectDisplayedModel(getState(), modelId);
    const needsConfirmation =
      scale === FULL_SCALE &&
      placement.scale !== FULL_SCALE &&
      isOversize(sizeMeters);
    setIsScaleChosen(modelId, true);
    if (needsConfirmation && !(await confirmFullScale(modelId))) {
      return false;
    }
    dispatch(changePlacement(modelId, {scale}));
    setScaleLock(modelId, isLocked);
    return true;
  }

  return {
    changeScale,
    setScaleLock,
    isScaleChosen,
    isConfirmingAddedModel,
    isScaleLocked: ({id, placement}) =>
      placement.scale === FULL_SCALE && !isUnlocked(id),
  };
}
