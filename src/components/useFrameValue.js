import {useCallback, useSyncExternalStore} from 'react';

/** Reads a value in every frame of `scene`, and renders only when it changes. */
export function useFrameValue(scene, getValue) {
  const subscribeToFrames = useCallback(
    listener => scene.subscribeToFrames(listener),
    [scene],
  );
  return useSyncExternalStore(subscribeToFrames, getValue);
}
