import {useEffect} from 'react';

import {SMOOTHING_DURATION_MS} from '../../../engine/scene';

/** Shows a slider's value on the model while the finger is down, without the store. */
export function useSliderDraft(scene, modelId) {
  useEffect(
    () => () => scene.getModelNode(modelId)?.setDraft('slider', null),
    [modelId, scene],
  );
  return function setSliderDraft(changes) {
    scene
      .getModelNode(modelId)
      ?.setDraft('slider', changes, SMOOTHING_DURATION_MS);
  };
}
