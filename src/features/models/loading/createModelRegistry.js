import {EventEmitter} from 'eventemitter3';

/**
 * The non-serializable data of a loaded model.
 *
 * @typedef {object} ModelAssets
 * @property {ModelContent} content What they were built from.
 * @property {object} manifest
 * @property {object} partTree
 * @property {BatchedModel} batchedModel
 * @property {boolean} isDetailReduced
 * @property {object[]} decals Each has its `texture`.
 * @property {object[]} notes The parts and decals that cannot be shown.
 * @property {number[]} missingPartIndices The parts that have not arrived.
 * @property {number[]} failedPartIndices Those of them whose download has failed.
 * @property {number[]} uncheckedStudioIndices The studios that are checked for
 *   decals only on request, and have not been.
 */

/**
 * The outcome of loading the exploded view that a model's style names.
 *
 * @typedef {object} LoadedView
 * @property {string} explodeStyle
 * @property {?ExplodedView} explodedView Null if it is deleted or out of reach; the
 *   model then explodes radially.
 */

/** Disposes of the GPU resources of `assets` that `retainedAssets` does not share. */
export function disposeAssets({batchedModel, decals}, retainedAssets) {
  if (batchedModel !== retainedAssets?.batchedModel) {
    batchedModel.dispose();
  }
  if (decals !== retainedAssets?.decals) {
    const textures = new Set(decals.map(decal => decal.texture));
    retainedAssets?.decals.forEach(decal => textures.delete(decal.texture));
    textures.forEach(texture => texture.dispose());
  }
}

/** Holds the ModelAssets and the LoadedView of each open model. */
export function createModelRegistry() {
  const assetsByModelId = new Map();
  const replacedAssetsByModelId = new Map();
  const loadedViewsByModelId = new Map();
  const events = new EventEmitter();

  function getAssets(modelId) {
    return assetsByModelId.get(modelId) ?? null;
  }

  /**
   * To be called after a frame. three deletes a shader program with its last
   * material, so disposing of a build before the next is drawn would relink it.
   */
  function disposeReplacedAssets() {
    replacedAssetsByModelId.forEach(assets => disposeAssets(assets));
    replacedAssetsByModelId.clear();
  }

  /** Pass null as `assets` to remove the model. */
  function setAssets(modelId, assets) {
    const previousAssets = getAssets(modelId);
    if (assets) {
      assetsByModelId.set(modelId, assets);
    } else {
      assetsByModelId.delete(modelId);
      disposeReplacedAssets();
    }
    events.emit('change');
    if (!previousAssets) {
      return;
    }
    // Of several builds between two frames, only the first has been drawn.
    const isDrawnModelReplaced =
      assets &&
      assets.batchedModel !== previousAssets.batchedModel &&
      !replacedAssetsByModelId.has(modelId);
    if (isDrawnModelReplaced) {
      replacedAssetsByModelId.set(modelId, previousAssets);
    } else {
      disposeAssets(previousAssets, assets);
    }
  }

  function setLoadedView(modelId, loadedView) {
    loadedViewsByModelId.set(modelId, loadedView);
    events.emit('change');
  }

  function addListener(listener) {
    events.on('change', listener);
    return () => events.off('change', listener);
  }

  return {
    getAssets,
    setAssets,
    getLoadedView: modelId => loadedViewsByModelId.get(modelId) ?? null,
    setLoadedView,
    disposeReplacedAssets,
    isEmpty: () => assetsByModelId.size === 0,
    subscribe: addListener,
  };
}
