import {selectMarkedRoom} from '../../inspection';
import {
  selectActiveModel,
  selectOrigin,
  selectShownSelection,
} from '../../models';
import {selectSceneModels} from './selectSceneModels';

/**
 * Keeps `scene` in step with the store and the loaded geometry, synchronously
 * and without React. No other code changes a model's appearance. Returns the
 * function that disconnects it.
 */
export function connectStore({scene, store, modelRegistry}) {
  function updateScene() {
    const state = store.getState();
    const loadedModels = selectSceneModels(state)
      .map(model => ({
        ...model,
        ...modelRegistry.getAssets(model.layout.id),
        loadedView: modelRegistry.getLoadedView(model.layout.id),
      }))
      .filter(model => model.batchedModel);
    scene.setOrigin(selectOrigin(state));
    scene.setRoomMarks(selectMarkedRoom(state));
    scene.setModels(loadedModels);
    scene.setActiveModelId(selectActiveModel(state)?.id ?? null);
    scene.setSelection(selectShownSelection(state));
  }

  updateScene();
  const unsubscribeFromStore = store.subscribe(updateScene);
  const unsubscribeFromRegistry = modelRegistry.subscribe(updateScene);
  // Frame listeners run just before the draw, in the same task.
  const unsubscribeFromFrames = scene.subscribeToFrames(() =>
    queueMicrotask(modelRegistry.disposeReplacedAssets),
  );
  return () => {
    unsubscribeFromFrames();
    unsubscribeFromStore();
    unsubscribeFromRegistry();
  };
}
