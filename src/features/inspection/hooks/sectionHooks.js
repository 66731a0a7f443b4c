import {debounce, isEqual} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {
  getSectionTravel,
  subscribeToPartChanges,
} from '../../../engine/inspection';

const RANGE_DEBOUNCE_MS = 100;

/**
 * The `{min, max}` offsets of the slider of a Section, in metres. They enclose the
 * visible parts as exploded and moved, and the section itself.
 */
export function useSectionTravel(scene, modelId, {normal, offsetMeters}) {
  const {x, y, z} = normal;
  const [range, setRange] = useState(() =>
    scene.getVisibleRange(modelId, normal),
  );

  useEffect(() => {
    const updateRange = debounce(
      () => {
        const next = scene.getVisibleRange(modelId, {x, y, z});
        setRange(previous => (isEqual(previous, next) ? previous : next));
      },
      RANGE_DEBOUNCE_MS,
      {edges: ['leading', 'trailing']},
    );
    const unsubscribe = subscribeToPartChanges(scene, updateRange);
    return () => {
      unsubscribe();
      updateRange.cancel();
    };
  }, [modelId, scene, x, y, z]);

  const {min, max} = getSectionTravel(
    range ?? {min: offsetMeters, max: offsetMeters},
  );
  return {min: Math.min(min, offsetMeters), max: Math.max(max, offsetMeters)};
}

/** Returns the function that opens the 3D view, facing the cut of a model. */
export function useLookAtCut(scene, modelId, onViewIn3d) {
  const [isPending, setIsPending] = useState(false);

  // Opening the 3D view resets its camera, so the turn waits for its first frame.
  useEffect(() => {
    if (!isPending) {
      return;
    }
    const unsubscribe = scene.subscribeToFrames(() => {
      if (scene.getViewMode() !== '3d') {
        return;
      }
      unsubscribe();
      setIsPending(false);
      const model = scene.getBatchedModel(modelId);
      if (model?.sectionPlane) {
        const {normal} = model.sectionPlane;
        scene.lookAlong(normal.clone().transformDirection(model.matrixWorld));
      }
    });
    scene.requestFrame();
    return unsubscribe;
  }, [isPending, modelId, scene]);

  return () => {
    onViewIn3d();
    setIsPending(true);
  };
}
