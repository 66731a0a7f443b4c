import {modelChanged} from './modelsSlice';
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

function changeVisibility({modelId, partId}, updateFlags) {
  return (dispatch, getState, {modelRegistry}) => {
    const partTree = modelRegistry.getAssets(modelId)?.partTree;
    const node = partTree?.getNode(partId);
    if (!node) {
      return;
    }
    const hiddenFlags = new Uint8Array(partTree.partCount);
    const model = selectModel(getState(), modelId);
    for (const partIndex of partTree.collectPartIndices(model.hiddenPartIds)) {
      hiddenFlags[partIndex] = 1;
    }
    updateFlags(hiddenFlags, node);
    const hiddenPartIds = findHiddenNodeIds(partTree, hiddenFlags);
    dispatch(modelChanged({modelId, changes: {hiddenPartIds}}));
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

/**
 * Restores moved parts, explode and visibility, and keeps the placement.
 * Returns the `changes` with which `modelChanged` undoes it.
 */
export function resetModel(modelId) {
  return (dispatch, getState) => {
    const {explode, partTransforms, hiddenPartIds, cadHiddenPartIds} =
      selectModel(getState(), modelId);
    const changes = {
      explode: 0,
      partTransforms: {},
      hiddenPartIds: cadHiddenPartIds,
    };
    dispatch(modelChanged({modelId, changes}));
    return {explode, partTransforms, hiddenPartIds};
  };
}
