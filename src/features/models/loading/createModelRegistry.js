import {EventEmitter} from 'eventemitter3';

/**
 * Holds what the store cannot: each open model's
 * `{manifest, partTree, batchedModel, notes}`. It owns the batched models, and
 * disposes of one after the listeners have seen its replacement.
 */
export function createModelRegistry() {
  const assetsByModelId = new Map();
  const events = new EventEmitter();

  function getAssets(modelId) {
    return assetsByModelId.get(modelId) ?? null;
  }

  /** Pass null as `assets` to remove the model. */
  function setAssets(modelId, assets) {
    const previousModel = getAssets(modelId)?.batchedModel;
    if (assets) {
      assetsByModelId.set(modelId, assets);
    } else {
      assetsByModelId.delete(modelId);
    }
    events.emit('change');
    if (previousModel !== assets?.batchedModel) {
      previousModel?.dispose();
    }
  }

  function addListener(listener) {
    events.on('change', listener);
    return () => events.off('change', listener);
  }

  return {getAssets, setAssets, subscribe: addListener};
}
