import {createSelector} from '@reduxjs/toolkit';
import {FULL_SCALE, listMountedEntries} from '../../../engine/placement';
import {getModelLabel, selectOrigin} from '../../models';
import {selectDisplayedModels} from '../displaySelectors';
import {selectComparison} from '../inspectionSlice';

/** Why the travel of `model` is not checked against `other`, or null. */
function findExclusion(model, other, overlay) {
  const overlayIds = [overlay?.leaderId, overlay?.followerId];
  if (overlayIds.includes(model.id) && overlayIds.includes(other.id)) {
    return 'overlaid';
  }
  if (!other.sizeMeters) {
    return 'unloaded';
  }
  return other.placement.scale === model.placement.scale ? null : 'scaled';
}

/** The part of `model` on which `other`, or the model that carries it, is mounted. */
function findMountPartId(models, model, other) {
  const mountedModel = models.find(
    ({id, placement}) =>
      placement.parentModelId === model.id &&
      (id === other.id || listMountedEntries(models, id).includes(other)),
  );
  return mountedModel?.placement.mountPoint?.partId ?? null;
}

function describeOtherModel(other, {models, model, overlay}) {
  const {id, elementRef, placement, viewState} = other;
  const {mateValues, fixedPartIds} = viewState;
  const exclusion = findExclusion(model, other, overlay);
  return {
    modelId: id,
    label: getModelLabel(elementRef),
    exclusion,
    layout: exclusion ? null : {placement, mateValues, fixedPartIds},
    mountPartId: findMountPartId(models, model, other),
  };
}

function findRoomExclusion({placement}, isInRoom) {
  if (!isInRoom) {
    return 'unplaced';
  }
  return placement.scale === FULL_SCALE ? null : 'scaled';
}

/**
 * All in the store that a travel check of the model `modelId` depends on, apart from that
 * model's own pose: its `placement`, the `roomExclusion` and the `otherModels`.
 */
export const selectTravelScope = createSelector(
  [
    selectDisplayedModels,
    state => selectOrigin(state) !== null,
    state => selectComparison(state)?.overlay,
    (state, modelId) => modelId,
  ],
  (models, isInRoom, overlay, modelId) => {
    const model = models.find(({id}) => id === modelId);
    return (
      model && {
        placement: model.placement,
        roomExclusion: findRoomExclusion(model, isInRoom),
        otherModels: models
          .filter(other => other !== model)
          .map(other => describeOtherModel(other, {models, model, overlay})),
      }
    );
  },
);
