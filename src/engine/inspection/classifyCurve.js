import {Line3, Matrix3, Vector3} from 'three';
import {MAX_LENGTH_ERROR_METERS} from './accuracy';

// Any three points lie on a circle.
const MIN_CIRCLE_POINT_COUNT = 4;
const MIN_DIAMETER_SWEEP_RADIANS = 0.95 * Math.PI;

/**
 * Describes the polyline `points` as a feature: an edge with its length (and
 * its direction if straight), or a circle or arc with its centre as `point`.
 * `isApproximate` marks an arc too shallow for its points to fix its radius.
 */
export function classifyCurve(points, toleranceMeters) {
  const lengthMeters = points
    .slice(1)
    .reduce((sum, point, index) => sum + point.distanceTo(points[index]), 0);
  const chord = new Line3(points[0], points[points.length - 1]);
  const paths = [points];
  if (isStraight(points, chord, toleranceMeters)) {
    const direction = chord.delta(new Vector3()).normalize();
    return {kind: 'edge', paths, lengthMeters: chord.distance(), direction};
  }
  const circle = fitCircle(points, toleranceMeters);
  if (!circle) {
    return {kind: 'edge', paths, lengthMeters};
  }
  const {center, normal, radius} = circle;
  const sweepRadians = lengthMeters / radius;
  // The radius has the relative error of the arc's height above its chord.
  const heightErrorMeters = toleranceMeters / 4;
  const radiusErrorMeters =
    heightErrorMeters / (1 - Math.cos(sweepRadians / 2));
  return {
    kind: sweepRadians > MIN_DIAMETER_SWEEP_RADIANS ? 'circle' : 'arc',
    paths,
    point: center,
    direction: normal,
    radiusMeters: radius,
    isApproximate: radiusErrorMeters > MAX_LENGTH_ERROR_METERS,
  };
}

function isStraight(points, chord, toleranceMeters) {
  const foot = new Vector3();
  return (
    chord.distance() > 0 &&
    points.every(
      point =>
        chord.closestPointToPoint(point, false, foot).distanceTo(point) <=
        toleranceMeters,
    )
  );
}

/** The least-squares circle of `points`, or null if any of them is off it. */
function fitCircle(points, toleranceMeters) {
  if (points.length < MIN_CIRCLE_POINT_COUNT) {
    return null;
  }
  const mean = points
    .reduce((sum, point) => sum.add(point), new Vector3())
    .divideScalar(points.length);
  const offsets = points.map(point => point.clone().sub(mean));
  const normal = offsets
    .reduce(
      (sum, offset, i) =>
        sum.add(offset.clone().cross(offsets[(i + 1) % offsets.length])),
      new Vector3(),
    )
    .normalize();

  // Normal equations of `offset . center = |offset|^2 / 2 + constant`. The row
  // for `normal` keeps the centre in the plane of the points.
  const rows = [new Vector3(), new Vector3(), new Vector3()];
  const moments = new Vector3();
  for (const offset of [
    ...offsets,
    normal.clone().multiplyScalar(offsets[0].length()),
  ]) {
    rows.forEach((row, axis) =>
      row.addScaledVector(offset, offset.getComponent(axis)),
    );
  }
  offsets.forEach(offset =>
    moments.addScaledVector(offset, offset.lengthSq() / 2),
  );
  const inverse = new Matrix3()
    .fromArray(rows.flatMap(row => row.toArray()))
    .invert();
  const center = moments.applyMatrix3(inverse);

  const radii = offsets.map(offset => offset.distanceTo(center));
  const radius = radii.reduce((sum, value) => sum + value) / radii.length;
  const isCircle = offsets.every(
    (offset, i) =>
      Math.hypot(radii[i] - radius, offset.dot(normal)) <= toleranceMeters,
  );
  return isCircle ? {center: center.add(mean), normal, radius} : null;
}
