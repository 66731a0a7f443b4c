import {maxBy} from 'es-toolkit';
import {boundUnknowns} from './boundUnknowns';
import {alignToGridAxis, getFitTolerance, getVertexError} from './fitErrors';
import {getAxialOffset, getRadialOffset, samplePoints} from './pointSets';
import {solveLeastSquares} from './solveLeastSquares';

/** The fit (see fitErrors.js) of a plane, or null if `points` are not on one. */
export function fitPlane(points, coordinateErrorMeters) {
  const first = maxBy(points, point => point.distanceToSquared(points[0]));
  const second = maxBy(points, point => point.distanceToSquared(first));
  const origin = first.clone().lerp(second, 0.5);
  const u = second.clone().sub(first).normalize();
  const diagonal = {origin, direction: u};
  const third = maxBy(points, point =>
    getRadialOffset(diagonal, point).lengthSq(),
  );
  const v = getRadialOffset(diagonal, third).normalize();
  const direction = u.clone().cross(v);

  const fitPoints = [first, second, third, ...samplePoints(points)];
  const listEquations = () =>
    fitPoints.map(point => {
      const offset = point.clone().sub(origin);
      return {
        coefficients: [1, offset.dot(u), offset.dot(v)],
        value: offset.dot(direction),
        error: getVertexError(direction, coordinateErrorMeters),
      };
    });
  const solution = solveLeastSquares(listEquations());
  if (!solution) {
    return null;
  }
  const [height, slopeU, slopeV] = solution;
  origin.addScaledVector(direction, height);
  direction.addScaledVector(u, -slopeU).addScaledVector(v, -slopeV).normalize();

  const toleranceMeters = getFitTolerance(coordinateErrorMeters);
  const isFlat = points.every(
    point =>
      Math.abs(getAxialOffset({origin, direction}, point)) <= toleranceMeters,
  );
  const errors = isFlat && boundUnknowns(listEquations());
  if (!errors) {
    return null;
  }
  const [heightError, slopeErrorU, slopeErrorV] = errors.bounds;
  const plane = {
    origin,
    direction,
    halfSpanMeters: first.distanceTo(second) / 2,
    offsetErrorMeters: heightError + errors.misfit,
    tiltErrors: [u.multiplyScalar(slopeErrorU), v.multiplyScalar(slopeErrorV)],
  };
  return alignToGridAxis(plane) ?? plane;
}
