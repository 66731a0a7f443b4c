import {getSideSum} from './BoxTree';
import {findClearDistance, translateShape} from './findClearDistance';

const MAX_SIDEWAYS_COSINE = 0.5;
// A sidestep must be this much shorter than the straight path that it replaces.
const SIDESTEP_PENALTY = 1.5;
const MIN_GROUP_SIZE_RATIO = 3;

/** Whether a Mount is a subassembly, or a part that carries far more than its own size. */
function isGroup({component, bounds, shape}) {
  return (
    component.explodedShape !== null ||
    getSideSum(shape.bounds) > MIN_GROUP_SIZE_RATIO * getSideSum(bounds)
  );
}

/** The directions across that of `dependent` in which it lies to one side of its support. */
function listSideDirections({component: {box}, support, direction}) {
  const centerOffset = box.center.clone().sub(support.component.box.center);
  return box.axes
    .filter(axis => Math.abs(axis.dot(direction)) < MAX_SIDEWAYS_COSINE)
    .flatMap(axis => [axis, axis.clone().negate()])
    .filter(side => centerOffset.dot(side) > box.getRadius(side) / 2);
}

/**
 * A generator that returns the offset from its support at which the Mount `dependent` is
 * clear of `placedShape`. It is along the dependent's direction, unless a neighbour
 * would push a group far out, as one leg of a robot would the other. It then
 * clears only the support that way, and steps aside. A single part stays on its axis.
 */
export function* findDependentOffset(dependent, placedShape, gapMeters) {
  const {component, support, shape, direction} = dependent;
  const motion = {direction, gapMeters};
  const distance = yield* findClearDistance(shape, placedShape, motion);
  let offset = direction.clone().multiplyScalar(distance);
  if (
    component.axis ||
    !isGroup(dependent) ||
    distance < gapMeters + component.lengthMeters
  ) {
    return offset;
  }

  const {explodedShape, assembledShape} = support.component;
  const supportDistance = yield* findClearDistance(
    shape,
    explodedShape ?? assembledShape,
    motion,
  );
  const supportOffset = direction.clone().multiplyScalar(supportDistance);
  let leastCost = distance - supportDistance;
  for (const side of listSideDirections(dependent)) {
    const sideDistance = yield* findClearDistance(
      translateShape(shape, supportOffset),
      placedShape,
      {direction: side, gapMeters},
    );
    if (SIDESTEP_PENALTY * sideDistance < leastCost) {
      leastCost = SIDESTEP_PENALTY * sideDistance;
      offset = supportOffset.clone().addScaledVector(side, sideDistance);
    }
  }
  return offset;
}
