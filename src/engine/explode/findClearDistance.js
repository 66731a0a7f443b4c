import {Vector3} from 'three';
import {getSideSum} from './BoxTree';
import {CONTACT_TOLERANCE_METERS} from './OrientedBox';

const PAIRS_PER_STEP = 200;
// A gap shorter than this part of the distance already covered is skipped, which
// bounds the number of searches along a long row of parts.
const LOOKAHEAD_RATIO = 0.25;
const MIN_SPEED = 1e-9;

/**
 * A tree of OrientedBox leaves.
 *
 * @typedef {object} ShapeNode
 * @property {Box3} bounds Includes `offset`.
 * @property {ShapeNode[]} [children]
 * @property {Vector3} [offset] Translates the children.
 */

export function translateShape(shape, offset) {
  return {
    bounds: shape.bounds.clone().translate(offset),
    children: [shape],
    offset,
  };
}

/** The distances, within a range, at which a moving shape overlaps a stationary one. */
class OverlapInterval {
  resetRange(start, end) {
    this.start = start;
    this.latestStart = end;
    this.end = Infinity;
  }

  /**
   * Requires a displacement from `low` to `high` along an axis on which the shape
   * moves at `speed`. Returns whether any distance remains.
   */
  clipToAxis(low, high, speed) {
    if (speed < MIN_SPEED && speed > -MIN_SPEED) {
      return low < 0 && high > 0;
    }
    const start = (speed > 0 ? low : high) / speed;
    const end = (speed > 0 ? high : low) / speed;
    this.start = start > this.start ? start : this.start;
    this.end = end < this.end ? end : this.end;
    return this.start < this.end && this.start < this.latestStart;
  }

  clipToBounds({min, max}, fixed, shift, {x, y, z}) {
    return (
      this.clipToAxis(
        fixed.min.x - max.x - shift.x,
        fixed.max.x - min.x - shift.x,
        x,
      ) &&
      this.clipToAxis(
        fixed.min.y - max.y - shift.y,
        fixed.max.y - min.y - shift.y,
        y,
      ) &&
      this.clipToAxis(
        fixed.min.z - max.z - shift.z,
        fixed.max.z - min.z - shift.z,
        z,
      )
    );
  }

  // Without the nine edge-to-edge axes the test can only overestimate an overlap.
  clipToBoxes(moving, fixed, shift, direction) {
    const centerOffset = fixed.center.clone().sub(moving.center).sub(shift);
    return moving.axes.concat(fixed.axes).every(axis => {
      const position = centerOffset.dot(axis);
      const radius =
        moving.getRadius(axis) +
        fixed.getRadius(axis) +
        CONTACT_TOLERANCE_METERS;
      return this.clipToAxis(
        position - radius,
        position + radius,
        direction.dot(axis),
      );
    });
  }
}

/** Replaces the larger node of a pair with each of its children. */
function pushChildPairs(pairs, {moving, fixed, shift}) {
  const isMovingSplit =
    moving.children &&
    (!fixed.children || getSideSum(moving.bounds) > getSideSum(fixed.bounds));
  const {children, offset} = isMovingSplit ? moving : fixed;
  const childShift = offset
    ? shift.clone().addScaledVector(offset, isMovingSplit ? 1 : -1)
    : shift;
  for (let index = 0; index < children.length; index++) {
    pairs.push({
      moving: isMovingSplit ? children[index] : moving,
      fixed: isMovingSplit ? fixed : children[index],
      shift: childShift,
    });
  }
}

/**
 * A generator that returns how far the ShapeNode `movingShape` must move along the
 * unit `direction` until no box of `fixedShape` is within `gapMeters` ahead of or
 * behind any of its own. The result is at least `gapMeters`.
 */
export function* findClearDistance(
  movingShape,
  fixedShape,
  {direction, gapMeters},
) {
  const interval = new OverlapInterval();
  let exitDistance = 0;
  let previousExitDistance;
  let pairCount = 0;
  do {
    previousExitDistance = exitDistance;
    const pairs = [
      {moving: movingShape, fixed: fixedShape, shift: new Vector3()},
    ];
    while (pairs.length > 0 && exitDistance < Infinity) {
      if (++pairCount % PAIRS_PER_STEP === 0) {
        yield;
      }
      const pair = pairs.pop();
      const {moving, fixed, shift} = pair;
      interval.resetRange(
        exitDistance,
        exitDistance * (1 + LOOKAHEAD_RATIO) + 2 * gapMeters,
      );
      if (
        !interval.clipToBounds(moving.bounds, fixed.bounds, shift, direction)
      ) {
        continue;
      }
      if (moving.children || fixed.children) {
        pushChildPairs(pairs, pair);
      } else if (interval.clipToBoxes(moving, fixed, shift, direction)) {
        exitDistance = interval.end;
      }
    }
  } while (exitDistance > previousExitDistance);
  return exitDistance + gapMeters;
}

/** A generator that returns whether any boxes of two ShapeNodes touch or overlap. */
export function* hasShapeContact(first, second) {
  // Without motion, an overlap never ends.
  const motion = {direction: new Vector3(), gapMeters: 0};
  return (yield* findClearDistance(first, second, motion)) === Infinity;
}
