import {difference, range} from 'es-toolkit';

import {getStudioId} from '../download/decalPolicy';
import {loadEventOccurred, selectLoadState} from '../state/loadStatusSlice';
import {selectModel, selectSelection} from '../state/selectors';

// Full detail costs an export for each studio, so a larger node stays reduced.
const MAX_VIEWED_PART_COUNT = 50;

/** True from `requestRemainingDecals` until the check ends. `assets` are the model's. */
export function selectIsDecalCheckPending(state, modelId, assets) {
  const loadState = selectLoadState(state, modelId);
  if (!loadState || loadState.jobs.completion.status === 'idle') {
    return false;
  }
  const requestedIds = new Set(loadState.decalStudioIds);
  return assets.uncheckedStudioIndices.every(index =>
    requestedIds.has(getStudioId(assets.manifest.studios[index])),
  );
}

/**
 * Gives the reduced parts among `partIds` their full detail, as far as the triangle
 * budget allows. The model then gets new ModelAssets. Repeating a request is free.
 */
export function requestFullDetail({modelId, partIds}) {
  return (dispatch, _getState, {modelRegistry}) => {
    const assets = modelRegistry.getAssets(modelId);
    if (!assets?.isDetailReduced) {
      return;
    }
    const {batchedModel, partTree} = assets;
    const reducedPartIds = partTree
      .collectPartIndices(partIds)
      .filter(partIndex => {
        const geometry = batchedModel.getPartGeometry(partIndex);
        return (
          geometry && geometry.triangleCount < geometry.sourceTriangleCount
        );
      })
      .map(partTree.getPartId);
    if (reducedPartIds.length > 0) {
      const event = {type: 'detailRequested', partIds: reducedPartIds};
      dispatch(loadEventOccurred(modelId, event));
    }
  };
}

/** Lists the visible parts, if the user has hidden at least as many. */
function listIsolatedParts(partTree, {hiddenPartIds, cadHiddenPartIds}) {
  if (difference(hiddenPartIds, cadHiddenPartIds).length === 0) {
    return [];
  }
  const hiddenIndices = partTree.collectPartIndices(hiddenPartIds);
  const visibleCount = partTree.partCount - hiddenIndices.length;
  return visibleCount <= Math.min(hiddenIndices.length, MAX_VIEWED_PART_COUNT)
    ? difference(range(partTree.partCount), hiddenIndices)
    : [];
}

/** Requests the full detail of the model's framed and isolated parts. */
export function requestViewedDetail(modelId) {
  return (dispatch, getState, {modelRegistry}) => {
    const model = selectModel(getState(), modelId);
    const assets = modelRegistry.getAssets(modelId);
    if (!model || !assets?.isDetailReduced) {
      return;
    }
    const {partTree} = assets;
    const selection = selectSelection(getState());
    const isFramed = selection?.modelId === modelId && selection.isFramed;
    const partIds = [
      isFramed ? partTree.collectPartIndices(selection.partIds) : [],
      listIsolatedParts(partTree, model.viewState),
    ]
      .filter(partIndices => partIndices.length <= MAX_VIEWED_PART_COUNT)
      .flatMap(partIndices => partIndices.map(partTree.getPartId));
    dispatch(requestFullDetail({modelId, partIds}));
  };
}

function createDecalRequest(modelId, {studios}, studioIndices) {
  const studioIds = studioIndices.map(index => getStudioId(studios[index]));
  return loadEventOccurred(modelId, {type: 'decalsRequested', studioIds});
}

/** Checks every studio of the model that is not yet checked for decals. */
export function requestRemainingDecals(modelId) {
  return (dispatch, _getState, {modelRegistry}) => {
    const {manifest, uncheckedStudioIndices} = modelRegistry.getAssets(modelId);
    dispatch(createDecalRequest(modelId, manifest, uncheckedStudioIndices));
  };
}

/** Checks the studio of the model's selected part for decals, once. */
export function requestSelectedDecals(modelId) {
  return (dispatch, getState, {modelRegistry}) => {
    const selection = selectSelection(getState());
    const assets = modelRegistry.getAssets(modelId);
    if (!assets || selection?.modelId !== modelId) {
      return;
    }
    const {manifest, partTree, content} = assets;
    const partIndex = partTree.getPartIndex(selection.partId);
    if (partIndex === -1) {
      return;
    }
    const {studioIndex} = manifest.getSource(
      manifest.geometryIndices[partIndex],
    );
    const {decalStudioIds} = selectLoadState(getState(), modelId);
    const isUnchecked =
      !content.decalResult ||
      assets.uncheckedStudioIndices.includes(studioIndex);
    const isRequested = decalStudioIds.includes(
      getStudioId(manifest.studios[studioIndex]),
    );
    if (isUnchecked && !isRequested) {
      dispatch(createDecalRequest(modelId, manifest, [studioIndex]));
    }
  };
}
