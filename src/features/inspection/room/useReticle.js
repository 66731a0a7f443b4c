import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {findRoomPoint, getPointDistance} from '../../../engine/room';
import {useServices} from '../../../services';

const POLL_INTERVAL_MS = 100;
const MIN_MOVE_METERS = 0.002;

/**
 * Follows the real surface under the centre of the screen. `point` is its world point,
 * or null, a few times a second; `readPoint()` gives the present one. `intersectRay`
 * replaces the search for a surface.
 */
export function useReticle(scene, intersectRay) {
  const {tracking} = useServices();
  const hitsRef = useRef([]);
  const [point, setPoint] = useState(null);

  function readPoint() {
    if (tracking.getStatus() !== 'normal') {
      return null;
    }
    const {width, height} = scene.getViewport();
    const ray = scene.getRay(width / 2, height / 2);
    return intersectRay
      ? intersectRay(ray)
      : findRoomPoint(ray, {planes: scene.getPlanes(), hits: hitsRef.current});
  }

  const updatePoint = useEffectEvent(() => {
    const nextPoint = readPoint();
    const isSteady =
      point &&
      nextPoint &&
      getPointDistance(point, nextPoint) < MIN_MOVE_METERS;
    if (!isSteady) {
      setPoint(nextPoint);
    }
  });

  useEffect(() => {
    const stopWatching = tracking.watchCenterHits(hits => {
      hitsRef.current = hits;
    });
    const intervalId = setInterval(() => updatePoint(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      stopWatching();
    };
  }, [tracking]);

  return {point, readPoint};
}
