import {useEffect} from 'react';

/** Shows a slider's value on the model while the finger is down, without the store. */
export function useSliderDraft(scene, modelId) {
  useEffect(() => () => scene.setSliderDraft(modelId, null), [modelId, scene]);
  return changes => scene.setSliderDraft(modelId, changes);
}
