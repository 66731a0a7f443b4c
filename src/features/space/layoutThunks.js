import {overlayChanged, selectLeaderId} from '../inspection';
import {
  resetModel,
  selectModel,
  selectModels,
  updatePlacement,
  viewStateApplied,
} from '../models';

// The two models of Compare's overlay are handled as one, through its leader.

export function changePlacement(modelId, placement) {
  return (dispatch, getState) => {
    const getLeaderId = id => selectLeaderId(getState(), id);
    const changes = placement.parentModelId
      ? {...placement, parentModelId: getLeaderId(placement.parentModelId)}
      : placement;
    dispatch(updatePlacement(getLeaderId(modelId), changes));
  };
}

export function copyScaleToUnplacedModels(sourceModelId) {
  return (dispatch, getState) => {
    const scale = selectModel(getState(), sourceModelId)?.placement.scale;
    for (const {id, placement} of selectModels(getState())) {
      if (scale && !placement.offset) {
        dispatch(changePlacement(id, {scale}));
      }
    }
  };
}

export function changeExplode(modelId, explode) {
  return (dispatch, getState) =>
    dispatch(
      viewStateApplied({
        modelId: selectLeaderId(getState(), modelId),
        viewState: {explode},
      }),
    );
}

/** Also explodes an assembled model, so that the choice has a visible effect. */
export function changeExplodeStyle(modelId, explodeStyle) {
  return (dispatch, getState) => {
    const leaderId = selectLeaderId(getState(), modelId);
    const explode = selectModel(getState(), leaderId).viewState.explode || 1;
    dispatch(
      viewStateApplied({modelId: leaderId, viewState: {explodeStyle, explode}}),
    );
  };
}

/** Also takes a follower out of its overlay, where it would keep the leader's explode. */
export function resetDisplayedModel(modelId) {
  return (dispatch, getState) => {
    if (selectLeaderId(getState(), modelId) !== modelId) {
      dispatch(overlayChanged(null));
    }
    dispatch(resetModel(modelId));
  };
}
