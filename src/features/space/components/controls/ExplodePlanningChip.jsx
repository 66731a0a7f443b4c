import {
  StatusChip,
  useFrameValue,
  useHasTimedOut,
} from '../../../../components';

// Most plans take less time, and a chip for those would only flash.
const SHOW_DELAY_MS = 400;

function DelayedChip(props) {
  const isShown = useHasTimedOut(SHOW_DELAY_MS);
  return isShown && <StatusChip {...props} />;
}

/** Shows that `scene` is still computing the explode style of a large model. */
export function ExplodePlanningChip({scene, modelId, titleSuffix}) {
  const isPlanning = useFrameValue(scene, () =>
    scene.isExplodePlanning(modelId),
  );
  return (
    isPlanning && (
      <DelayedChip title={`Taking it apart…${titleSuffix}`} icon="timer-sand" />
    )
  );
}
