import {round} from 'es-toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {
  listRelativeMatrices,
  measureGroupPassages,
} from '../../../engine/inspection';
import {getAxisVector} from '../../../engine/placement';
import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {useSceneComputation} from '../hooks/useSceneComputation';
import {resolveMembers} from './fitGroup';

// A move of the whole group changes the further digits by rounding.
const MATRIX_PRECISION = 6;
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

/** The values on which the shape of `members` depends. Their position is not one. */
function createShapeKey(members) {
  const models = members.map(member => member.batchedModel);
  return [
    ...models.flatMap(model => [model, model.partChangeCount]),
    ...listRelativeMatrices(models)
      .flatMap(matrix => matrix.elements)
      .map(value => String(round(value, MATRIX_PRECISION))),
  ];
}

function createCachedSteps(scene, {group, openings}, options) {
  let cache = null;
  return function* measureOrReusePassages() {
    const members = resolveMembers(scene, group);
    if (!members) {
      return null;
    }
    const shapeKey = createShapeKey(members);
    if (!shallowEqual(cache?.shapeKey, shapeKey)) {
      const passages = yield* measureGroupPassages(
        members.map(member => ({...member, up: getAxisVector(member.topAxis)})),
        openings.map(addTolerance),
        options,
      );
      cache = {shapeKey, passages};
    }
    return cache.passages;
  };
}

/** The GroupPassages of a FitGroup through `openings`. Null until measured, and without openings. */
export function usePassages(scene, {group, openings}, options) {
  const createSteps = useMemo(
    () =>
      openings.length > 0
        ? createCachedSteps(scene, {group, openings}, options)
        : null,
    [group, openings, options, scene],
  );
  return useSceneComputation(scene, createSteps);
}
