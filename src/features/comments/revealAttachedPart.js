import {sortBy} from 'es-toolkit';

import {selectActiveModel, selectionChanged, selectModels} from '../models';
import {commentFocused} from './commentsSlice';

/** Returns the loaded models of `elementId`: `preferredModelId` first, then the active one. */
export function listLoadedModels(elementId, preferredModelId) {
  return (_dispatch, getState, {modelRegistry}) => {
    const activeModel = selectActiveModel(getState());
    const models = selectModels(getState()).filter(
      model =>
        model.elementRef.elementId === elementId &&
        modelRegistry.getAssets(model.id),
    );
    return sortBy(models, [
      model => model.id !== preferredModelId,
      model => model.id !== activeModel.id,
    ]);
  };
}

/**
 * Selects the part that `comment` is attached to, in `modelId` or else the active model
 * if that has the part. Returns 'selected', 'partNotFound' or 'elementNotLoaded'.
 */
export function revealAttachedPart(comment, {isFramed, modelId}) {
  return (dispatch, _getState, {modelRegistry}) => {
    const {id, elementId, partId, partPoint} = comment;
    const loadedModels = dispatch(listLoadedModels(elementId, modelId));
    const model = loadedModels.find(candidate =>
      modelRegistry.getAssets(candidate.id).partTree.getNode(partId),
    );
    if (!model) {
      return loadedModels.length > 0 ? 'partNotFound' : 'elementNotLoaded';
    }
    dispatch(commentFocused(id));
    dispatch(
      selectionChanged({modelId: model.id, partId, partPoint, isFramed}),
    );
    return 'selected';
  };
}
