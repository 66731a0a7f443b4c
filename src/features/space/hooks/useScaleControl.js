import {union, without} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useConfirm} from '../../../components';
import {DESK_SCALE, FULL_SCALE} from '../../../engine/placement';
import {selectDisplayedModel} from '../../inspection';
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

/** Owns the 1:1 lock, and the question before a model over 5 m is shown at 1:1. */
export function useScaleControl() {
  const store = useStore();
  const requestConfirmation = useConfirm();
  const [isLockedByModelId, setIsLockedByModelId] = useState({});
  const [answeredModelIds, setAnsweredModelIds] = useState([]);
  const [chosenModelIds, setChosenModelIds] = useState([]);

  // A model that is removed and added again has the same id, and starts afresh.
  const removedModelId = useSelector(state =>
    [...answeredModelIds, ...chosenModelIds].find(
      modelId => !selectModel(state, modelId),
    ),
  );
  if (removedModelId) {
    setAnsweredModelIds(without(answeredModelIds, removedModelId));
    setChosenModelIds(without(chosenModelIds, removedModelId));
  }

  // An added model takes the active model's scale, which can be 1:1.
  const unconfirmedModelId = useSelector(state =>
    selectCanEditLayout(state)
      ? selectModels(state).find(
          ({id, placement: {offset, scale}, sizeMeters}) =>
            !offset &&
            scale === FULL_SCALE &&
            isOversize(sizeMeters) &&
            !answeredModelIds.includes(id),
        )?.id
      : undefined,
  );

  const suspendedModelId = useSelector(
    state => selectModels(state).find(model => model.isFullScaleSuspended)?.id,
  );

  function confirmFullScale(modelId) {
    const state = store.getState();
    const {elementRef, sizeMeters} = selectModel(state, modelId);
    const size = formatSize(sizeMeters, selectUnits(state));
    return requestConfirmation({
      title: 'Place at full size?',
      message: `${getModelLabel(elementRef)} is more than 5 m on a side, so it may not fit the room.\n${size}`,
      confirmTitle: 'Place at full size',
      cancelTitle: 'Keep it smaller',
    });
  }

  function setScaleLock(modelId, isLocked) {
    setIsLockedByModelId(previous => ({...previous, [modelId]: isLocked}));
  }

  function commitScale(modelId, scale) {
    store.dispatch(changePlacement(modelId, {scale}));
  }

  /** Resolves to false when the user declines. */
  async function changeScale(modelId, scale, {isLocked = false} = {}) {
    const model = selectDisplayedModel(store.getState(), modelId);
    const needsConfirmation =
      scale === FULL_SCALE &&
      model.placement.scale !== FULL_SCALE &&
      isOversize(model.sizeMeters);
    setChosenModelIds(modelIds => union(modelIds, [modelId]));
    if (needsConfirmation) {
      if (!(await confirmFullScale(modelId))) {
        return false;
      }
      setAnsweredModelIds(modelIds => union(modelIds, [modelId]));
    }
    commitScale(modelId, scale);
    setScaleLock(modelId, isLocked);
    return true;
  }

  const confirmAddedModel = useEffectEvent(modelId => {
    confirmFullScale(modelId).then(isConfirmed => {
      if (!isConfirmed) {
        commitScale(modelId, DESK_SCALE);
      }
      setAnsweredModelIds(modelIds => [...modelIds, modelId]);
    });
  });

  useEffect(() => {
    if (unconfirmedModelId) {
      confirmAddedModel(unconfirmedModelId);
    }
  }, [unconfirmedModelId]);

  const confirmGrownModel = useEffectEvent(async modelId => {
    if (await confirmFullScale(modelId)) {
      commitScale(modelId, FULL_SCALE);
    }
    store.dispatch(modelStatusChanged({modelId, isFullScaleSuspended: false}));
  });

  useEffect(() => {
    if (suspendedModelId) {
      confirmGrownModel(suspendedModelId);
    }
  }, [suspendedModelId]);

  return {
    changeScale,
    setScaleLock,
    isScaleChosen: modelId => chosenModelIds.includes(modelId),
    isConfirmingAddedModel: Boolean(unconfirmedModelId),
    isScaleLocked: ({id, placement}) =>
      placement.scale === FULL_SCALE && (isLockedByModelId[id] ?? true),
  };
}
