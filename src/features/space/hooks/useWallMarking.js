import {useState} from 'react';

import {useToast} from '../../../components';
import {createMarkedWall, raycastFloor} from '../../../engine/placement';
import {useServices} from '../../../services';

/** Marks an undetected wall with two taps. `wallMarking` is `{startPoint}`, or null when idle. */
export function useWallMarking(scene) {
  const {createUuid, haptics} = useServices();
  const showToast = useToast();
  const [wallMarking, setWallMarking] = useState(null);

  function finishWall(endPoint) {
    const wall = createMarkedWall({
      id: createUuid(),
      startPoint: wallMarking.startPoint,
      endPoint,
      viewerPosition: scene.getCamera().position,
    });
    if (!wall) {
      showToast({message: 'Tap further from the first point.'});
      return;
    }
    scene.addMarkedWall(wall);
    setWallMarking(null);
    haptics.playSuccess();
    showToast({message: 'Wall marked.', tone: 'positive'});
  }

  function markWallPoint({x, y}) {
    const hit = raycastFloor(scene.getRay(x, y), scene.getPlanes());
    if (!hit) {
      showToast({message: 'Tap the floor, right at the foot of the wall.'});
    } else if (wallMarking.startPoint) {
      finishWall(hit.point);
    } else {
      haptics.playSelection();
      setWallMarking({startPoint: hit.point});
    }
  }

  return {
    wallMarking,
    markWallPoint,
    startWallMarking: () => setWallMarking({startPoint: null}),
    cancelWallMarking: () => setWallMarking(null),
  };
}
