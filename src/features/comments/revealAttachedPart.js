import {selectActiveModel, selectionChanged, selectModels} from '../models';
import {commentFocused} from './commentsSlice';

/**
 * Selects the part that `comment` is attached to, in the active model if it has
 * the part. Returns 'selected', 'partNotFound' or 'elementNotLoaded'.
 */
export function revealAttachedPart(comment, {isFramed}) {
  return (dispatch, getState, {modelRegistry}) => {
    const {id, elementId, partId, partPoint} = comment;
    const state = getState();
    const loadedModels = [
      selectActiveModel(state),
      ...selectModels(state),
    ].filter(
      model =>
        model.elementRef.elementId === elementId &&
        modelRegistry.getAssets(model.id),
    );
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
