import {placementChanged, selectModels} from '../models';
import {placementRestored, placementSaved, selectSpacePin} from './pinsSlice';

// A bracket pinned to a workshop wall may be placed manually on an office desk,
// which rewrites its placement. These thunks keep the one that it had at the
// pin. Several models keep their latest arrangement instead.

function selectOnlyModel(state) {
  const models = selectModels(state);
  return models.length === 1 ? models[0] : null;
}

export function savePinnedPlacement() {
  return (dispatch, getState) => {
    const model = selectOnlyModel(getState());
    if (model?.placement.offset) {
      dispatch(placementSaved(model));
    }
  };
}

export function restorePinnedPlacement() {
  return (dispatch, getState) => {
    const model = selectOnlyModel(getState());
    const {savedPlacements} = selectSpacePin(getState());
    const placement = model && savedPlacements?.[model.id];
    if (!placement) {
      return;
    }
    dispatch(placementChanged({modelId: model.id, placement}));
    dispatch(placementRestored(model));
  };
}
