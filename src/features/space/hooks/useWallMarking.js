import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useToast} from '../../../components';
import {raycastFloor} from '../../../engine/placement';
import {useServices} from '../../../services';
import {markWall} from '../../inspection';

/** Marks an undetected wall with two taps. `wallMarking` is `{startPoint}`, or null when idle. */
export function useWallMarking(scene) {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const showToast = useToast();
  const [wallMarking, setWallMarking] = useState(null);

  function finishWall(endPoint) {
    const footPoints = [wallMarking.startPoint.toArray(), endPoint.toArray()];
    if (!dispatch(markWall(footPoints, scene.getCamera()))) {
      showToast({message: 'Tap further from the first point.'});
      return;
    }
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
