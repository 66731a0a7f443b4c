/**
 * Calls `listener` before each frame of `scene` in which a model or one of its
 * parts has moved, appeared or gone, and before the first frame.
 * Returns the function that unsubscribes.
 */
export function subscribeToPartChanges(scene, listener) {
  let previousState = [];
  const unsubscribe = scene.subscribeToFrames(() => {
    const state = [scene.viewMode];
    scene.getModelIds().forEach(modelId => {
      const model = scene.getBatchedModel(modelId);
      state.push(model, model.partChangeCount, ...model.matrixWorld.elements);
    });
    if (
      state.length !== previousState.length ||
      state.some((value, index) => value !== previousState[index])
    ) {
      previousState = state;
      listener();
    }
  });
  scene.requestFrame();
  return unsubscribe;
}
