import {EventEmitter} from 'eventemitter3';

/**
 * What the store cannot hold of a loaded model.
 *
 * @typedef {object} ModelAssets
 * @property {object} manifest
 * @property {object} partTree
 * @property {BatchedModel} batchedModel
 * @property {object[]} decals Each has its `texture`.
 * @property {object[]} notes Parts and decals that are missing.
 */

/** Disposes of the GPU resources of `assets` that `nextAssets` does not share. */
export function disposeAssets({batchedModel, decals}, nextAssets) {
  if (batchedModel !== nextAssets?.batchedModel) {
    batchedModel.dispose();
  }
  if (decals !== nextAssets?.decals) {
    decals.forEach(({texture}) => texture.dispose());
  }
}

/**
 * Holds the ModelAssets of each open model. It owns them, and disposes of them
 * after the listeners have seen their replacement.
 */
export function createModelRegistry() {
  const assetsByModelId = new Map();
  const events = new EventEmitter();

  function getAssets(modelId) {
    return assetsByModelId.get(modelId) ?? null;
  }

  /** Pass null as `assets` to remove the model. */
  function setAssets(modelId, assets) {
    const previousAssets = getAssets(modelId);
    if (assets) {
      assetsByModelId.set(modelId, assets);
    } else {
      assetsByModelId.delete(modelId);
    }
    events.emit('change');
    if (previousAssets) {
      disposeAssets(previousAssets, assets);
    }
  }

  function addListener(listener) {
    events.on('change', listener);
    return () => events.off('change', listener);
  }

  return {getAssets, setAssets, subscribe: addListener};
}
