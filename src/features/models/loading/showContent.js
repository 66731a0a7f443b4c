import {Vector3} from 'three';

import {
  isMechanismPrepared,
  prepareMechanism,
} from '../../../engine/kinematics';
import {assertNotAborted, runInSlices} from '../../../engine/model';
import {
  highlightStarted,
  modelLoaded,
  modelStatusChanged,
  selectLoadState,
} from '../state/loadStatusSlice';
import {selectionChanged} from '../state/selectionSlice';
import {selectModel, selectModels, selectSelection} from '../state/selectors';
import {compareAssets} from './compareAssets';
import {disposeAssets} from './createModelRegistry';
import {getManifestPath} from './manifestFiles';
import {buildAssets} from './modelAssets';
import {settlePlacement} from './settlePlacement';

const NO_CHANGES = {newPartIds: {}, changedIndices: [], hasLostParts: false};

function hasPartState({store, modelId}, {manifest}) {
  const {viewState} = selectModel(store.getState(), modelId);
  return (
    manifest.hiddenNodeIndices.length > 0 ||
    viewState.hiddenPartIds.length > 0 ||
    Object.keys(viewState.partTransforms).length > 0
  );
}

function needsMechanism({store, modelId}, shownAssets) {
  const {mateValues} = selectModel(store.getState(), modelId).viewState;
  return (
    Object.keys(mateValues).length > 0 ||
    (shownAssets && isMechanismPrepared(shownAssets.manifest))
  );
}

/** A generator for runInSlices that returns the result of `compareAssets`. */
function* prepareSwap(context, shownAssets, assets) {
  if (needsMechanism(context, shownAssets)) {
    yield* prepareMechanism(assets.manifest);
  }
  if (shownAssets && shownAssets.content !== assets.content) {
    return yield* compareAssets(shownAssets, assets, context.elementRef.kind);
  }
  // The next frame looks up hidden, moved and selected parts by id.
  if (shownAssets || hasPartState(context, assets)) {
    yield* assets.partTree.prepareIds();
  }
  return NO_CHANGES;
}

function summarizeAssets(assets) {
  const {manifest, partTree, batchedModel} = assets;
  return {
    meshUri: getManifestPath(manifest),
    sizeMeters: batchedModel.restBounds.getSize(new Vector3()).toArray(),
    partCount: partTree.partCount,
    missingPartCount: assets.missingPartIndices.length,
    isDetailReduced: assets.isDetailReduced,
  };
}

function deselectDeletedParts(store, modelId, partTree) {
  const selection = selectSelection(store.getState());
  if (selection?.modelId !== modelId) {
    return;
  }
  const partIds = selection.partIds.filter(id => partTree.getNode(id));
  if (partIds.length < selection.partIds.length) {
    store.dispatch(
      selectionChanged({
        ...selection,
        ...(!partIds.includes(selection.partId) && {
          partId: null,
          partPoint: null,
        }),
        partIds,
      }),
    );
  }
}

function publishGeometry({store, modelId, elementRef}, assets, newPartIds) {
  const {manifest, partTree} = assets;
  store.dispatch(
    modelLoaded({
      modelId,
      summary: summarizeAssets(assets),
      elementRef: {
        ...elementRef,
        name: manifest.name,
        microversionId: manifest.microversionId,
      },
      newPartIds,
      cadHiddenPartIds: partTree.getCadHiddenNodeIds(),
    }),
  );
  deselectDeletedParts(store, modelId, partTree);
}

function swapAssets(
  context,
  shownAssets,
  assets,
  {newPartIds, changedIndices},
) {
  const {store, services, modelId, sendEvent} = context;
  const isScaleAutomatic = selectModels(store.getState()).every(
    ({placement}) => placement.scale === null,
  );
  if (assets.batchedModel === shownAssets?.batchedModel) {
    store.dispatch(modelStatusChanged({modelId, ...summarizeAssets(assets)}));
  } else {
    publishGeometry(context, assets, newPartIds);
  }
  services.modelRegistry.setAssets(modelId, assets);
  const previousMissingCount =
    shownAssets?.missingPartIndices.length ?? Infinity;
  const hasNewParts = assets.missingPartIndices.length < previousMissingCount;
  if (hasNewParts) {
    store.dispatch(settlePlacement({modelId, isScaleAutomatic}));
  }
  if (changedIndices.length > 0) {
    store.dispatch(highlightStarted({modelId, partIndices: changedIndices}));
  }
  sendEvent({type: 'partsShown', hasNewParts});
}

async function buildAndSwap(context, requestedContent) {
  const {store, services, modelId, signal} = context;
  assertNotAborted(signal);
  const shownAssets = services.modelRegistry.getAssets(modelId);
  const content = requestedContent ?? shownAssets.content;
  const assets = await buildAssets(content, {
    services,
    shownAssets: shownAssets?.content === content ? shownAssets : null,
    detailPartIds: selectLoadState(store.getState(), modelId).detailPartIds,
    signal,
  });
  if (!assets || assets === shownAssets) {
    return assets !== null;
  }
  try {
    const steps = prepareSwap(context, shownAssets, assets);
    const changes = await runInSlices(steps, signal);
    assertNotAborted(signal);
    if (!changes.hasLostParts) {
      swapAssets(context, shownAssets, assets, changes);
    }
    return !changes.hasLostParts;
  } finally {
    if (services.modelRegistry.getAssets(modelId) !== assets) {
      disposeAssets(assets, shownAssets);
    }
  }
}

/**
 * Builds what `content` holds now, and puts it on screen. Resolves to false, and
 * changes nothing, if it has no geometry or lacks a part that is on screen.
 */
export function showContent(context, content) {
  return context.enqueueBuild(buildAndSwap, context, content);
}

/** As `showContent`, for the content that is on screen when the build starts. */
export function refreshShownContent(context) {
  return showContent(context, null);
}
