import {minBy, sumBy} from 'es-toolkit';
import {FLOAT32_EPSILON} from '../accuracy';
import {
  getAxialOffset,
  getOffsetTurnError,
  getPositionError,
  projectOntoAxis,
} from '../fitting';
import {getDimension, isAxis} from './featureShape';
import {measureSurfaceDistance} from './measureSurfaceDistance';
import {createAnchor} from './modelShapes';

/**
 * The distance from the plane, line or point `first` to `second`, which is a
 * point or parallel to it. Shapes that diverge by `driftRadians` have no single
 * distance, which widens the error bound.
 */
export function measureDistance(quantity, first, second, driftRadians = 0) {
  const getError = point =>
    getPositionError(first, projectOntoShape(first, point)) +
    getPositionError(second, point);
  // The value is taken where the fits are best, so it is the same for every tap.
  const point = minBy(
    [second.origin, projectOntoShape(second, first.origin)],
    getError,
  );
  const offset = point.clone().sub(projectOntoShape(first, point));
  const spanMeters =
    first.origin.distanceTo(second.origin) +
    sumBy([first, second], shape => shape.halfSpanMeters ?? 0);
  // A line's tilt turns `offset` along the line, of which each CAD axis gets a share.
  const turnShare =
    getDimension(first) === 1
      ? Math.max(...first.direction.toArray().map(Math.abs))
      : 1;
  return describeDistance(quantity, [first, second], {
    offset,
    errorBound: getError(point) + (driftRadians + FLOAT32_EPSILON) * spanMeters,
    turnErrorMeters: turnShare * getOffsetTurnError(first, offset),
    ends: [projectOntoShape(first, second.point), second.point],
  });
}

/** The length of the common perpendicular of two lines that are not parallel. */
export function measureSkewDistance(first, second) {
  const normal = first.direction.clone().cross(second.direction);
  const delta = second.origin.clone().sub(first.origin);
  const getEnd = (line, otherLine) =>
    line.origin
      .clone()
      .addScaledVector(
        line.direction,
        delta.clone().cross(otherLine.direction).dot(normal) /
          normal.lengthSq(),
      );
  const shapes = [first, second];
  const ends = [getEnd(first, second), getEnd(second, first)];
  const offset = ends[1].clone().sub(ends[0]);
  const isBeyondWalls =
    shapes.every(isAxis) &&
    shapes.some(
      (shape, index) =>
        ends[index].distanceTo(shape.origin) > shape.halfSpanMeters,
    );
  return describeDistance('skewDistance', shapes, {
    offset,
    errorBound: sumBy(
      shapes,
      (shape, index) =>
        getPositionError(shape, ends[index]) +
        FLOAT32_EPSILON * ends[index].distanceTo(shape.origin),
    ),
    turnErrorMeters: getSkewTurnError(first, second, offset),
    ends,
    isBeyondWalls,
  });
}

/** How far the tilts of two skew lines can move their `offset` along one CAD axis. */
function getSkewTurnError(first, second, offset) {
  const normal = first.direction.clone().cross(second.direction);
  // A line's tilt turns `offset` about the other line.
  const getShift = (line, otherLine) =>
    otherLine.direction
      .clone()
      .cross(normal)
      .multiplyScalar(getOffsetTurnError(line, offset) / normal.lengthSq());
  const shifts = [getShift(first, second), getShift(second, first)];
  return Math.max(
    ...['x', 'y', 'z'].map(axis =>
      sumBy(shifts, shift => Math.abs(shift[axis])),
    ),
  );
}

/** The point nearest to `point` on the plane, line or point of `shape`. */
function projectOntoShape(shape, point) {
  switch (getDimension(shape)) {
    case 2:
      return point
        .clone()
        .addScaledVector(shape.direction, -getAxialOffset(shape, point));
    case 1:
      return projectOntoAxis(shape, point);
    default:
      return shape.origin;
  }
}

/**
 * `span` has the `offset` from the first of `shapes` to the second, its `errorBound`
 * and `turnErrorMeters`, and the `ends` of the dimension line.
 */
function describeDistance(quantity, shapes, span) {
  const {offset, errorBound, turnErrorMeters, ends} = span;
  const lengthMeters = offset.length();
  const components = {
    quantity: 'components',
    deltaMeters: offset.toArray().map(Math.abs),
    // A turn moves `offset` at a right angle to its position error.
    errorBound: Math.hypot(errorBound, turnErrorMeters),
  };
  const surfaceDistance =
    !span.isBeyondWalls &&
    measureSurfaceDistance(shapes, span, quantity === 'parallelDistance');
  return {
    quantity,
    lengthMeters,
    errorBound,
    details: surfaceDistance ? [surfaceDistance, components] : [components],
    kinds: shapes.map(shape => shape.kind),
    anchors: shapes.map((shape, index) =>
      createAnchor(
        shape,
        ends[index],
        getDimension(shape) === 1 ? [[shape.point, ends[index]]] : [],
      ),
    ),
  };
}
