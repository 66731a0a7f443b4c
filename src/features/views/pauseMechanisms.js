import {pick} from 'es-toolkit';

import {viewStateApplied} from '../models';

function waitForFrame(scene) {
  return new Promise(resolve => {
    const unsubscribe = scene.subscribeToFrames(() => {
      unsubscribe();
      resolve();
    });
    scene.requestFrame();
  });
}

/**
 * Stores the drawn pose of each moving mechanism, which ends its Play in the next
 * frame, and resolves after that frame. A guest's mechanisms continue.
 */
export function pauseMechanisms(scene) {
  return async dispatch => {
    if (!scene.isMechanismMoving()) {
      return;
    }
    for (const [modelId, layout] of Object.entries(scene.getPoseDrafts())) {
      const viewState = pick(layout, ['mateValues', 'fixedPartIds']);
      dispatch(viewStateApplied({modelId, viewState}));
    }
    await waitForFrame(scene);
  };
}
