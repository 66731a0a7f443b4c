import {sortBy} from 'es-toolkit';

import {
  createPartFlags,
  selectActiveModel,
  selectionChanged,
  selectModels,
} from '../models';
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

function isNodeHidden(partTree, nodeId, {hiddenPartIds}) {
  const hiddenFlags = createPartFlags(partTree, hiddenPartIds);
  return partTree.getPartIndices(nodeId).every(index => hiddenFlags[index]);
}

/**
 * Selects the part that `comment` is attached to, in `modelId` or else the active model
 * if that has the part. Returns a sentence on why the part is not visible, or null.
 */
export function revealAttachedPart(comment, {isFramed, modelId}) {
  return (dispatch, _getState, {modelRegistry}) => {
    const {id, elementId, partId, partName, partPoint} = comment;
    const loadedModels = dispatch(listLoadedModels(elementId, modelId));
    const model = loadedModels.find(candidate =>
      modelRegistry.getAssets(candidate.id).partTree.getNode(partId),
    );
    if (!model) {
      return loadedModels.length > 0
        ? `${partName} is no longer in this model.`
        : `${partName} is in a tab that isn’t open in this space.`;
    }
    dispatch(commentFocused(id));
    dispatch(
      selectionChanged({modelId: model.id, partId, partPoint, isFramed}),
    );
    const {partTree} = modelRegistry.getAssets(model.id);
    return isNodeHidden(partTree, partId, model.viewState)
      ? `${partName} is hidden.`
      : null;
  };
}
