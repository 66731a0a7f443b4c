import {useMemo} from 'react';
import {measurePassages} from '../../../engine/inspection';
import {getAxisVector, isWallNormal} from '../../../engine/placement';
import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {useModelAssets} from '../../models';
import {useSceneComputation} from '../hooks/useSceneComputation';

const TYPED_TOLERANCE_METERS = 5e-4;
// Each end of a measured side has the tracking error.
const MEASURED_TOLERANCE_METERS = 2 * ROOM_TOLERANCE_METERS;

function addTolerance(opening) {
  const isEstimated = opening.isWidthEstimated || opening.isHeightEstimated;
  return {
    ...opening,
    toleranceMeters: isEstimated
      ? MEASURED_TOLERANCE_METERS
      : TYPED_TOLERANCE_METERS,
  };
}

/** A Passage does not depend on where the model stands, so a move reuses the result. */
function createCachedSteps(batchedModel, openings, options) {
  let cache = null;
  return function* measureOrReusePassages() {
    const {partChangeCount} = batchedModel;
    if (cache?.partChangeCount !== partChangeCount) {
      const passages = yield* measurePassages(batchedModel, openings, options);
      cache = {partChangeCount, passages};
    }
    return cache.passages;
  };
}

/** The Passages of `model` through `openings`. Null until measured, and without openings. */
export function usePassages(scene, {model, openings}, options) {
  const batchedModel = useModelAssets(model.id)?.batchedModel;
  const {upAxis, surfaceNormal} = model.placement;
  // On a wall, `upAxis` points into the room.
  const topAxis = isWallNormal(surfaceNormal) ? '+z' : upAxis;
  const createSteps = useMemo(
    () =>
      batchedModel && openings.length > 0
        ? createCachedSteps(batchedModel, openings.map(addTolerance), {
            ...options,
            up: getAxisVector(topAxis),
          })
        : null,
    [batchedModel, openings, options, topAxis],
  );
  return useSceneComputation(scene, createSteps);
}
