import {useStore} from 'react-redux';

import {FULL_SCALE, planMountedEntries} from '../../../engine/placement';
import {selectDisplayedModels} from '../../inspection';
import {isOversize} from '../../models';
import {changePlacement} from '../layoutThunks';
import {useFullScaleConfirmation} from './useFullScaleConfirmation';
import {useModelFlag} from './useModelFlag';

/** The models over 5 m that reach 1:1 when `modelId`, with those mounted on it, takes `scale`. */
function listUnconfirmedModels(models, modelId, scale) {
  const findModel = id => models.find(model => model.id === id);
  const model = findModel(modelId);
  const placement = {...model.placement, scale};
  return [
    {...model, placement},
    ...planMountedEntries(models, modelId, placement),
  ].filter(
    scaled =>
      scaled.placement.scale === FULL_SCALE &&
      findModel(scaled.id).placement.scale !== FULL_SCALE &&
      isOversize(scaled.sizeMeters),
  );
}

/** Applies the user's scale changes, and holds the 1:1 lock. */
export function useScaleControl() {
  const {dispatch, getState} = useStore();
  const {confirmFullScale, isConfirmingAddedModel} = useFullScaleConfirmation();
  const [isScaleChosen, setIsScaleChosen] = useModelFlag();
  const [isUnlocked, setIsUnlocked] = useModelFlag();
  const setScaleLock = (modelId, isLocked) => setIsUnlocked(modelId, !isLocked);

  /** Resolves to false when the user declines 1:1 for a model over 5 m. */
  async function changeScale(modelId, scale, {isLocked = false} = {}) {
    const models = selectDisplayedModels(getState());
    setIsScaleChosen(modelId, true);
    for (const {id} of listUnconfirmedModels(models, modelId, scale)) {
      if (!(await confirmFullScale(id))) {
        return false;
      }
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
