import {useCallback, useSyncExternalStore} from 'react';

/** The model that the placement preview shows, or null. It renders only when that changes. */
export function usePreviewModelId(scene) {
  const subscribeToFrames = useCallback(
    listener => scene.subscribeToFrames(listener),
    [scene],
  );
  return useSyncExternalStore(subscribeToFrames, () =>
    scene.getPreviewModelId(),
  );
}
