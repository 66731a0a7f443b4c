import {useEffect, useState} from 'react';
import {subscribeToPartChanges} from '../../../engine/inspection';
import {
  PARTIAL_RESULT_INTERVAL_MS,
  THROTTLE_INTERVAL_MS,
} from './computationIntervals';
import {startComputation} from './startComputation';

/**
 * The latest result of the generator that `createSteps` returns, or null before
 * the first. It runs again, a few times a second at most, when a model moves and,
 * with `readsPlanes`, when tracking refines a plane. A null `createSteps` stops it.
 * A slow generator can call its argument with a getter of its partial result.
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
    let intervalId = null;
    let getPartialResult = null;
    const publishResult = result => setLatest({createSteps, result});

    function pollPartialResult(getResult) {
      getPartialResult = getResult;
      intervalId ??= setInterval(
        () => publishResult(getPartialResult()),
        PARTIAL_RESULT_INTERVAL_MS,
      );
    }

    function stopComputation() {
      clearInterval(intervalId);
      intervalId = null;
      cancelComputation?.();
      cancelComputation = null;
    }

    function restartComputation() {
      timeoutId = null;
      computedPlanes = scene.getPlanes();
      // The interval continues, or a drag would keep the result from before it.
      cancelComputation?.();
      cancelComputation = startComputation(
        createSteps(pollPartialResult),
        result => {
          stopComputation();
          publishResult(result);
        },
      );
    }

    function scheduleComputation() {
      timeoutId ??= setTimeout(restartComputation, THROTTLE_INTERVAL_MS);
    }

    const unsubscribeFromParts = subscribeToPartChanges(
      scene,
      scheduleComputation,
    );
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
      unsubscribeFromParts();
      unsubscribeFromFrames();
      clearTimeout(timeoutId);
      stopComputation();
    };
  }, [createSteps, readsPlanes, scene]);

  return latest?.createSteps === createSteps ? latest.result : null;
}
