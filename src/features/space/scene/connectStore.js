import {selectModels, selectOrigin, selectSelection} from '../../models';

/**
 * Keeps `scene` in step with the store and the loaded geometry, synchronously
 * and without React. Returns the function that disconnects it.
 */
export function connectStore({scene, store, modelRegistry}) {
  function updateScene() {
    const state = store.getState();
    const loadedModels = selectModels(state)
      .map(layout => ({layout, ...modelRegistry.getAssets(layout.id)}))
      .filter(({layout, batchedModel}) => batchedModel && layout.scale);
    scene.setOrigin(selectOrigin(state));
    scene.setModels(loadedModels);
    scene.setSelection(selectSelection(state));
  }

  updateScene();
  const unsubscribeFromStore = store.subscribe(updateScene);
  const unsubscribeFromRegistry = modelRegistry.subscribe(updateScene);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromRegistry();
  };
}
