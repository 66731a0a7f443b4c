import {MathUtils} from 'three';
import {fitCylinderAlong} from './fitCylinder';
import {getDirectionError, getPositionError} from './fitErrors';
import {fitPlane} from './fitPlane';
import {createBasis, getAxialOffset} from './pointSets';

// Any three points lie on a circle.
export const MIN_CIRCLE_POINT_COUNT = 4;
// A wider gap between vertices is an opening, not a facet.
const MAX_FACET_RADIANS = MathUtils.degToRad(50);

/**
 * The fit (see fitErrors.js) of a circle, as the axis through its centre `origin`,
 * or null if `points` are not on one. `centerErrorMeters` applies along the axis.
 */
export function fitCircle(points, coordinateErrorMeters) {
  const plane =
    points.length >= MIN_CIRCLE_POINT_COUNT &&
    fitPlane(points, coordinateErrorMeters);
  const circle =
    plane &&
    fitCylinderAlong(
      points,
      {
        direction: plane.direction,
        directionErrorRadians: getDirectionError(plane),
      },
      coordinateErrorMeters,
    );
  if (!circle) {
    return null;
  }
  const {origin, direction} = circle;
  origin.addScaledVector(direction, -getAxialOffset(plane, origin));
  return {...circle, centerErrorMeters: getPositionError(plane, origin)};
}

/** The angle that `points` span about `axis`, and the unit vector to its middle. */
export function measureSweep(points, {origin, direction}) {
  const [u, v] = createBasis(direction);
  const angles = points
    .map(point => point.clone().sub(origin))
    .map(offset => Math.atan2(offset.dot(v), offset.dot(u)))
    .sort((a, b) => a - b);
  const gaps = angles.map(
    (angle, index) => (angles[index + 1] ?? angles[0] + 2 * Math.PI) - angle,
  );
  const maxGap = Math.max(...gaps);
  const middleAngle = angles[gaps.indexOf(maxGap)] + maxGap / 2 + Math.PI;
  return {
    sweepRadians: 2 * Math.PI - (maxGap > MAX_FACET_RADIANS ? maxGap : 0),
    bisector: u
      .multiplyScalar(Math.cos(middleAngle))
      .addScaledVector(v, Math.sin(middleAngle)),
  };
}
