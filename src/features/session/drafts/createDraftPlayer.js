import {replaceEqualDeep} from '@tanstack/react-query';
import {clamp} from 'es-toolkit';

import {DRAFT_INTERVAL_MS} from './draftMessages';
import {interpolateDraft} from './interpolateDraft';

// A longer time between two messages is a pause of the host, not a slow link.
const MAX_TRANSITION_MS = 400;

function sampleTransition({start, end, startMs, durationMs}) {
  const fraction = (performance.now() - startMs) / durationMs;
  return interpolateDraft(start, end, fraction);
}

/**
 * Shows the host's drafts in `scene`. Each moves towards the latest message during
 * the time that passed since the one before, so a steady motion stays steady.
 */
export function createDraftPlayer(scene) {
  // Each is `{start, end, value, startMs, durationMs}`.
  const transitionsByModelId = new Map();

  function startTransition(modelId, draft) {
    const startMs = performance.now();
    const previous = transitionsByModelId.get(modelId);
    const intervalMs = previous ? startMs - previous.startMs : 0;
    transitionsByModelId.set(modelId, {
      start: previous && sampleTransition(previous),
      // Unchanged fields keep their identity, so the scene skips them.
      end: replaceEqualDeep(previous?.end, draft),
      startMs,
      durationMs: clamp(intervalMs, DRAFT_INTERVAL_MS, MAX_TRANSITION_MS),
    });
  }

  function setDrafts(draftsByModelId) {
    for (const modelId of transitionsByModelId.keys()) {
      if (!draftsByModelId[modelId]) {
        transitionsByModelId.delete(modelId);
        scene.setRemoteDraft(modelId, null);
      }
    }
    for (const [modelId, draft] of Object.entries(draftsByModelId)) {
      startTransition(modelId, draft);
    }
    scene.requestFrame();
  }

  const unsubscribe = scene.subscribeToFrames(() => {
    transitionsByModelId.forEach((transition, modelId) => {
      if (transition.value !== transition.end) {
        transition.value = sampleTransition(transition);
        scene.setRemoteDraft(modelId, transition.value);
        scene.requestFrame();
      }
    });
  });

  return {
    setDrafts,
    stopPlaying() {
      unsubscribe();
      setDrafts({});
    },
  };
}
