import {useCallback, useState} from 'react';

import {SmoothedTransform} from '../poseMessages/SmoothedTransform';

/** Returns a marker's `getWorldPoint`, which eases towards `getTargetPoint()` instead of jumping. */
export function useSmoothedPoint(scene, getTargetPoint) {
  const [smoothed] = useState(() => new SmoothedTransform());

  return useCallback(() => {
    const position = getTargetPoint();
    if (!position) {
      smoothed.resetEasing();
      return null;
    }
    smoothed.moveTowards({position}, performance.now());
    if (smoothed.isMoving) {
      scene.requestFrame();
    }
    return smoothed.position;
  }, [getTargetPoint, scene, smoothed]);
}
