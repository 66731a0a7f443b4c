import {sumBy} from 'es-toolkit';
import {getDimension} from './featureShape';

// Includes the ends of an arc, whose angles are inexact.
const SWEEP_MARGIN_RADIANS = 0.02;

/**
 * The distance between the surfaces of round `shapes` along `offset`: the nearest,
 * or the farthest for arcs that face each other, as the ends of a slot do. Null if
 * neither shape is round, if their surfaces cross, or if the line misses an arc.
 */
export function measureSurfaceDistance(
  shapes,
  {offset, errorBound},
  areParallel,
) {
  const [firstRadius, secondRadius] = shapes.map(
    shape => shape.radiusMeters ?? 0,
  );
  if (firstRadius + secondRadius === 0) {
    return null;
  }
  const distance = offset.length();
  const surfaceError =
    errorBound +
    sumBy(shapes, shape => (shape.radiusMeters ? shape.sizeErrorMeters : 0));
  const gap = distance - firstRadius - secondRadius;
  const nestedGap = Math.abs(firstRadius - secondRadius) - distance;
  const outerSide = Math.sign(firstRadius - secondRadius);
  // `sides` are the signs, along `offset`, from each centre to its surface.
  const createReading = (quantity, lengthMeters, sides) =>
    shapes.every((shape, index) => hasSurfaceAt(shape, offset, sides[index]))
      ? {
          quantity,
          lengthMeters: Math.max(0, lengthMeters),
          errorBound: surfaceError,
        }
      : null;

  if (gap >= -surfaceError) {
    const overallLength = distance + firstRadius + secondRadius;
    return (
      createReading('nearestDistance', gap, [1, -1]) ??
      createReading('farthestDistance', overallLength, [-1, 1])
    );
  }
  // A plane or an oblique line that enters a round surface also crosses it.
  const innerDimension = getDimension(shapes[outerSide > 0 ? 1 : 0]);
  const canNest = innerDimension === 0 || (innerDimension === 1 && areParallel);
  return canNest && nestedGap >= -surfaceError
    ? createReading('nearestDistance', nestedGap, [outerSide, outerSide])
    : null;
}

function hasSurfaceAt({bisector, sweepRadians}, offset, side) {
  return (
    !bisector ||
    bisector.angleTo(offset.clone().multiplyScalar(side)) <=
      sweepRadians / 2 + SWEEP_MARGIN_RADIANS
  );
}
