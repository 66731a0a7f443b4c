import {useCallback, useState} from 'react';

import {SceneMarker} from '../../../components';
import {SmoothedTransform} from '../poseMessages/SmoothedTransform';

/** A SceneMarker that eases towards `getTargetPoint()` instead of jumping. */
export function SmoothedMarker({scene, getTargetPoint, children}) {
  const [smoothed] = useState(() => new SmoothedTransform());

  const getWorldPoint = useCallback(() => {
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

  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      {children}
    </SceneMarker>
  );
}
