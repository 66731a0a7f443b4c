import {useEffect, useEffectEvent} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useConfirm} from '../../../components';
import {DESK_SCALE, FULL_SCALE} from '../../../engine/placement';
import {
  getModelLabel,
  isOversize,
  modelStatusChanged,
  selectCanEditLayout,
  selectModel,
  selectModels,
} from '../../models';
import {formatSize, selectUnits} from '../../preferences';
import {changePlacement} from '../layoutThunks';
import {useModelFlag} from './useModelFlag';

const isUnplacedOversize = ({placement, sizeMeters}) =>
  !placement.offset && placement.scale === FULL_SCALE && isOversize(sizeMeters);

const selectGrownModelId = state =>
  selectModels(state).find(model => model.isFullScaleSuspended)?.id;

/**
 * The confirmation before a model over 5 m is shown at 1:1. It opens by itself
 * for an added model that inherits 1:1, and for one that arriving parts take past
 * 5 m. `confirmFullScale(modelId)` opens it, and resolves to the answer.
 */
export function useFullScaleConfirmation() {
  const {dispatch, getState} = useStore();
  const requestConfirmation = useConfirm();
  const [isAnswered, setIsAnswered] = useModelFlag();
  const grownModelId = useSelector(selectGrownModelId);
  const addedModelId = useSelector(state =>
    selectCanEditLayout(state)
      ? selectModels(state).find(
          model => isUnplacedOversize(model) && !isAnswered(model.id),
        )?.id
      : undefined,
  );

  async function confirmFullScale(modelId) {
    const {elementRef, sizeMeters} = selectModel(getState(), modelId);
    const size = formatSize(sizeMeters, selectUnits(getState()));
    const isConfirmed = await requestConfirmation({
      title: 'Place at full size?',
      message: `${getModelLabel(elementRef)} is more than 5 m on a side, so it may not fit the room.\n${size}`,
      confirmTitle: 'Place at full size',
      cancelTitle: 'Keep it smaller',
    });
    if (isConfirmed) {
      setIsAnswered(modelId, true);
    }
    return isConfirmed;
  }

  const confirmAddedModel = useEffectEvent(async modelId => {
    if (!(await confirmFullScale(modelId))) {
      dispatch(changePlacement(modelId, {scale: DESK_SCALE}));
      setIsAnswered(modelId, true);
    }
  });

  const confirmGrownModel = useEffectEvent(async modelId => {
    if (await confirmFullScale(modelId)) {
      dispatch(changePlacement(modelId, {scale: FULL_SCALE}));
    }
    dispatch(modelStatusChanged({modelId, isFullScaleSuspended: false}));
  });

  useEffect(() => {
    if (addedModelId) {
      confirmAddedModel(addedModelId);
    }
  }, [addedModelId]);

  useEffect(() => {
    if (grownModelId) {
      confirmGrownModel(grownModelId);
    }
  }, [grownModelId]);

  return {confirmFullScale, isConfirmingAddedModel: Boolean(addedModelId)};
}
