/**
 * Holds what the store cannot: each open model's
 * `{manifest, partTree, batchedModel, notes}`. It owns the batched models, and
 * disposes of one after the listeners have seen its replacement.
 */
export function createModelRegistry() {
  const assetsByModelId = new Map();
  const listeners = new Set();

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
    listeners.forEach(listener => listener());
    if (previousModel !== assets?.batchedModel) {
      previousModel?.dispose();
    }
  }

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {getAssets, setAssets, subscribe: addListener};
}
