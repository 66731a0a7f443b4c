import {DEFAULT_VIEW_STATE} from 'dryfit-functions/shared/layoutSchema';
import {omit} from 'es-toolkit/object';

import {viewStateApplied} from './layoutsSlice';
import {selectModel} from './selectors';

/** The fewest node ids that cover exactly the parts flagged 1 in `hiddenFlags`. */
function findHiddenNodeIds(partTree, hiddenFlags) {
  const hiddenNodeIds = [];
  let coveredPartEnd = 0;
  let nextVisibleIndex = -1;
  for (const {id, partStart, partEnd} of partTree.getNodes()) {
    if (nextVisibleIndex < partStart) {
      const index = hiddenFlags.indexOf(0, partStart);
      nextVisibleIndex = index === -1 ? hiddenFlags.length : index;
    }
    if (partStart >= coveredPartEnd && partEnd <= nextVisibleIndex) {
      hiddenNodeIds.push(id);
      coveredPartEnd = partEnd;
    }
  }
  return hiddenNodeIds;
}

function changeVisibility({modelId, partId, isUndoable}, updateFlags) {
  return (dispatch, getState, {modelRegistry}) => {
    const partTree = modelRegistry.getAssets(modelId)?.partTree;
    const node = partTree?.getNode(partId);
    if (!node) {
      return;
    }
    const hiddenFlags = new Uint8Array(partTree.partCount);
    const {viewState} = selectModel(getState(), modelId);
    for (const partIndex of partTree.collectPartIndices(
      viewState.hiddenPartIds,
    )) {
      hiddenFlags[partIndex] = 1;
    }
    updateFlags(hiddenFlags, node);
    const hiddenPartIds = findHiddenNodeIds(partTree, hiddenFlags);
    dispatch(
      viewStateApplied({modelId, viewState: {hiddenPartIds}, isUndoable}),
    );
  };
}

/** Shows or hides a part, or an assembly with everything below it. */
export function setPartVisibility({isVisible, ...target}) {
  return changeVisibility(target, (hiddenFlags, {partStart, partEnd}) =>
    hiddenFlags.fill(isVisible ? 0 : 1, partStart, partEnd),
  );
}

/** Hides everything except one part or assembly. */
export function isolatePart(target) {
  return changeVisibility(target, (hiddenFlags, {partStart, partEnd}) =>
    hiddenFlags.fill(1).fill(0, partStart, partEnd),
  );
}

/** Returns a moved part to its position in the assembly. */
export function resetPartTransform({modelId, partId}) {
  return (dispatch, getState) => {
    const {viewState} = selectModel(getState(), modelId);
    const partTransforms = omit(viewState.partTransforms, [partId]);
    dispatch(viewStateApplied({modelId, viewState: {partTransforms}}));
  };
}

/** Restores the view state that a model has in CAD, undoably, and keeps its placement. */
export function resetModel(modelId) {
  return viewStateApplied({
    modelId,
    viewState: DEFAULT_VIEW_STATE,
    isUndoable: true,
  });
}
