import {Vector3} from 'three';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MAX_FIT_POINT_COUNT = 48;

/**
 * At most `maxCount` indices spread over `count` items. A constant stride could
 * select only one rim of a cylinder whose vertices alternate between its rims.
 */
export function sampleIndices(count, maxCount = MAX_FIT_POINT_COUNT) {
  return Array.from({length: Math.min(count, maxCount)}, (_, index) =>
    count <= maxCount
      ? index
      : Math.floor(((index * GOLDEN_RATIO) % 1) * count),
  );
}

/** As many of `points` as a fit needs. */
export function samplePoints(points) {
  return sampleIndices(points.length).map(index => points[index]);
}

/** The mean of `points`. */
export function getCentroid(points) {
  return points
    .reduce((sum, point) => sum.add(point), new Vector3())
    .divideScalar(points.length);
}

/** Two unit vectors that form a right-handed basis with `direction`. */
export function createBasis(direction) {
  const isNearX = Math.abs(direction.x) > 0.7;
  const u = new Vector3(isNearX ? 0 : 1, isNearX ? 1 : 0, 0)
    .projectOnPlane(direction)
    .normalize();
  return [u, direction.clone().cross(u)];
}

/** The perpendicular from the axis `{origin, direction}` to `point`. */
export function getRadialOffset({origin, direction}, point) {
  const offset = point.clone().sub(origin);
  return offset.addScaledVector(direction, -offset.dot(direction));
}

/** The coordinate of `point` along `direction`, from `origin`. */
export function getAxialOffset({origin, direction}, point) {
  return direction.dot(point) - direction.dot(origin);
}

/** The point of `axis` nearest to `point`. */
export function projectOntoAxis(axis, point) {
  return point.clone().sub(getRadialOffset(axis, point));
}

/** The angle between two lines with the given directions, from 0 to π/2. */
export function getAcuteAngle(first, second) {
  return Math.atan2(
    first.clone().cross(second).length(),
    Math.abs(first.dot(second)),
  );
}
