import {DEFAULT_VIEW_STATE} from 'dryfit-functions/shared/layoutSchema';
import {difference, isSubset, union} from 'es-toolkit/array';
import {omit} from 'es-toolkit/object';

import {viewStateApplied} from './layoutsSlice';
import {createPartFlags, findCoveringNodeIds} from './partFlags';
import {selectionChanged} from './selectionSlice';
import {selectModel, selectSelection} from './selectors';

const MAX_UNCOMPACTED_ID_COUNT = 500;

function changeVisibility({modelId, partIds, isUndoable}, getHiddenFlag) {
  return (dispatch, getState, {modelRegistry}) => {
    const partTree = modelRegistry.getAssets(modelId)?.partTree;
    if (!partIds.some(partId => partTree?.getNode(partId))) {
      return;
    }
    const {viewState} = selectModel(getState(), modelId);
    const targetFlags = createPartFlags(partTree, partIds);
    const hiddenFlags = createPartFlags(partTree, viewState.hiddenPartIds).map(
      (wasHidden, partIndex) =>
        getHiddenFlag(targetFlags[partIndex], wasHidden),
    );
    const hiddenPartIds = findCoveringNodeIds(partTree, hiddenFlags);
    dispatch(
      viewStateApplied({modelId, viewState: {hiddenPartIds}, isUndoable}),
    );
  };
}

/** Shows or hides the nodes `partIds`, with everything below them. */
export function setPartVisibility({isVisible, ...target}) {
  return changeVisibility(target, (isTarget, wasHidden) =>
    isTarget ? !isVisible : wasHidden,
  );
}

/** Hides everything except the nodes `partIds`. */
export function isolateParts(target) {
  return changeVisibility(target, isTarget => !isTarget);
}

/** Shortens a long list, which a session sends at each change, by naming whole assemblies. */
function compactNodeIds(partTree, nodeIds) {
  return nodeIds.length > MAX_UNCOMPACTED_ID_COUNT
    ? findCoveringNodeIds(partTree, createPartFlags(partTree, nodeIds))
    : nodeIds;
}

/**
 * Selects the nodes `partIds`. While the selection `isAdding`, they are added to
 * it instead, or removed if it already holds them all.
 */
export function pickParts({
  modelId,
  partIds,
  partPoint = null,
  isFramed = false,
}) {
  return (dispatch, getState, {modelRegistry}) => {
    const {partTree} = modelRegistry.getAssets(modelId);
    const selection = selectSelection(getState());
    if (!selection?.isAdding || selection.modelId !== modelId) {
      dispatch(
        selectionChanged({
          modelId,
          partIds: compactNodeIds(partTree, partIds),
          partPoint,
          isFramed,
        }),
      );
      return;
    }
    const selectedIndices = partTree.collectPartIndices(selection.partIds);
    const pickedIndices = partTree.collectPartIndices(partIds);
    const isRemoval = isSubset(selectedIndices, pickedIndices);
    const partIndices = isRemoval
      ? difference(selectedIndices, pickedIndices)
      : union(selectedIndices, pickedIndices);
    const addsOnePart = !isRemoval && pickedIndices.length === 1;
    dispatch(
      selectionChanged({
        modelId,
        partIds: compactNodeIds(partTree, partIndices.map(partTree.getPartId)),
        isAdding: true,
        ...(addsOnePart && {
          partId: partTree.getPartId(pickedIndices[0]),
          partPoint,
        }),
      }),
    );
  };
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
