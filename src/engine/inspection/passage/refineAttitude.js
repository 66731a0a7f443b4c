import {Matrix3} from 'three';

/**
 * How a model is held in an opening: the unit vectors of the model frame that lie
 * along the opening's width and height.
 *
 * @typedef {Vector3[]} Attitude
 */

const SEARCH_RADIUS_RADIANS = 0.3;
const MAX_STEP_COUNT = 200;
const TOLERANCE_METERS = 1e-6;

/** The `sizeMeters` of `points` along `direction`, and the `chord` between the outermost two. */
export function measureSpan(points, {x, y, z}) {
  let [min, max, minIndex, maxIndex] = [Infinity, -Infinity, 0, 0];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const extent = x * point.x + y * point.y + z * point.z;
    if (extent < min) {
      min = extent;
      minIndex = index;
    }
    if (extent > max) {
      max = extent;
      maxIndex = index;
    }
  }
  const chord = points[maxIndex].clone().sub(points[minIndex]);
  return {sizeMeters: max - min, chord};
}

function addOuterProduct(matrix, vector, factor) {
  const values = vector.toArray();
  for (let index = 0; index < 9; index++) {
    matrix.elements[index] +=
      factor * values[index % 3] * values[Math.floor(index / 3)];
  }
  return matrix;
}

/**
 * Rotates `startAttitude` to a local maximum of the smaller margin between `points` and
 * `limitsMeters`, a width and a height. With `axis`, it rotates only about that.
 * Returns `{attitude, marginMeters}`.
 *
 * The margin has a ridge wherever the outermost point changes, on which gradient ascent
 * stalls. The ellipsoid method, here over rotation vectors, does not.
 */
export function refineAttitude(points, startAttitude, {limitsMeters, axis}) {
  const ellipsoid = axis
    ? addOuterProduct(new Matrix3().multiplyScalar(0), axis, 1)
    : new Matrix3();
  ellipsoid.multiplyScalar(SEARCH_RADIUS_RADIANS ** 2);
  let attitude = startAttitude;
  let best = {attitude, marginMeters: -Infinity};
  for (let step = 0; step < MAX_STEP_COUNT; step++) {
    const spans = attitude.map(direction => measureSpan(points, direction));
    const margins = spans.map(
      (span, side) => limitsMeters[side] - span.sizeMeters,
    );
    const side = margins[0] < margins[1] ? 0 : 1;
    if (margins[side] > best.marginMeters) {
      best = {attitude, marginMeters: margins[side]};
    }
    const gradient = attitude[side].clone().cross(spans[side].chord);
    const shift = gradient.clone().applyMatrix3(ellipsoid);
    const maxGainSquared = gradient.dot(shift);
    if (maxGainSquared < TOLERANCE_METERS ** 2) {
      break;
    }
    shift.divideScalar(Math.sqrt(maxGainSquared));
    // The method's constants for three dimensions: 1/4, 1/2 and 9/8.
    const stepRadians = -shift.length() / 4;
    addOuterProduct(ellipsoid, shift, -1 / 2).multiplyScalar(9 / 8);
    shift.normalize();
    attitude = attitude.map(direction =>
      direction.clone().applyAxisAngle(shift, stepRadians),
    );
  }
  return best;
}
