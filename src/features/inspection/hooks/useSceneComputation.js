import {useEffect, useState} from 'react';
import {subscribeToPoses} from '../../../engine/inspection';
import {startComputation} from './startComputation';

const THROTTLE_INTERVAL_MS = 200;

/**
 * The latest result of the generator that `createSteps` returns, or null before
 * the first. It runs again, a few times a second at most, when a model moves and,
 * with `readsPlanes`, when tracking refines a plane. A null `createSteps` stops it.
 */
export function useSceneComputation(
  scene,
  createSteps,
  {readsPlanes = false} = {},
) {
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    if (!createSteps) {
      return;
    }
    let timeoutId = null;
    let cancelComputation = null;
    let computedPlanes = null;

    function restartComputation() {
      timeoutId = null;
      computedPlanes = scene.getPlanes();
      cancelComputation?.();
      cancelComputation = startComputation(createSteps(), result => {
        cancelComputation = null;
        setLatest({createSteps, result});
      });
    }

    function scheduleComputation() {
      timeoutId ??= setTimeout(restartComputation, THROTTLE_INTERVAL_MS);
    }

    const unsubscribeFromPoses = subscribeToPoses(scene, scheduleComputation);
    // Planes change all the time, so they never cancel a running computation.
    const unsubscribeFromFrames = scene.subscribeToFrames(() => {
      if (
        readsPlanes &&
        !cancelComputation &&
        scene.getPlanes() !== computedPlanes
      ) {
        scheduleComputation();
      }
    });
    return () => {
      unsubscribeFromPoses();
      unsubscribeFromFrames();
      clearTimeout(timeoutId);
      cancelComputation?.();
    };
  }, [createSteps, readsPlanes, scene]);

  return latest?.createSteps === createSteps ? latest.result : null;
}
