import {planAdjacentPlacement} from '../../../engine/placement';
import {modelPlacedAdjacent} from '../loading/provisionalSlice';
import {updatePlacement} from './placementThunks';
import {selectModels} from './selectors';

/** Places the model `modelId` to the right of all other models. */
export function placeBesideOthers(modelId, overrides) {
  return (dispatch, getState, {modelRegistry}) => {
    // A model that is loading or has failed has no bounds to place it by.
    const loadedModels = selectModels(getState())
      .map(({id, placement}) => ({
        id,
        layout: placement,
        restBounds: modelRegistry.getAssets(id)?.batchedModel.restBounds,
      }))
      .filter(({restBounds}) => restBounds);
    const model = loadedModels.find(({id}) => id === modelId);
    if (model) {
      const placedModels = loadedModels.filter(
        ({id, layout}) => id !== modelId && layout.offset,
      );
      const placement = planAdjacentPlacement({...model, placedModels});
      dispatch(updatePlacement(modelId, {...placement, ...overrides}));
      dispatch(modelPlacedAdjacent(modelId));
    }
  };
}
