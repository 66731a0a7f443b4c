import {boundUnknowns} from './boundUnknowns';
import {getFitTolerance, getVertexError} from './fitErrors';
import {
  createBasis,
  getAxialOffset,
  getRadialOffset,
  samplePoints,
} from './pointSets';
import {solveLeastSquares} from './solveLeastSquares';

const MAX_ITERATION_COUNT = 8;
const CONVERGED_STEP = 1e-6;
// Any small patch of a freeform face fits a cylinder with a larger error.
const MAX_RADIUS_ERROR_RATIO = 0.25;

/** Whether all `points` are within `toleranceMeters` of `cylinder`. */
export function isOnCylinder(points, cylinder, toleranceMeters) {
  return points.every(
    point =>
      Math.abs(
        getRadialOffset(cylinder, point).length() - cylinder.radiusMeters,
      ) <= toleranceMeters,
  );
}

/**
 * Improves `estimate` (`{origin, direction, radiusMeters}`) by Gauss-Newton
 * iteration. Its direction is kept if it has a `directionErrorRadians`. Returns
 * the fit (see fitErrors.js), or null if `points` are not on a cylinder.
 */
export function refineCylinder(points, estimate, coordinateErrorMeters) {
  const fitPoints = samplePoints(points);
  const unknownCount = estimate.directionErrorRadians === undefined ? 5 : 3;
  const basis = createBasis(estimate.direction);
  let cylinder = centerCylinder(estimate, points);
  const listEquations = () =>
    fitPoints.map(point => {
      const {coefficients, value, normal} = linearizeResidual(
        point,
        cylinder,
        basis,
      );
      return {
        coefficients: coefficients.slice(0, unknownCount),
        value,
        error: getVertexError(normal, coordinateErrorMeters),
      };
    });

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const step = solveLeastSquares(listEquations());
    if (!step) {
      return null;
    }
    cylinder = applyStep(cylinder, basis, step);
    if (Math.hypot(...step) < CONVERGED_STEP) {
      break;
    }
  }
  cylinder = centerCylinder(cylinder, points);

  const errors =
    isOnCylinder(points, cylinder, getFitTolerance(coordinateErrorMeters)) &&
    boundUnknowns(listEquations());
  if (!errors) {
    return null;
  }
  const [errorU, errorV, radiusError, ...slopeErrors] = errors.bounds;
  if (radiusError > MAX_RADIUS_ERROR_RATIO * cylinder.radiusMeters) {
    return null;
  }
  const {directionErrorRadians = Math.hypot(...slopeErrors)} = estimate;
  const widenBound = meters =>
    Math.max(meters, coordinateErrorMeters) + errors.misfit;
  return {
    ...cylinder,
    offsetErrorMeters: widenBound(Math.hypot(errorU, errorV)),
    sizeErrorMeters: widenBound(radiusError),
    tiltErrors: [
      cylinder.direction.clone().multiplyScalar(directionErrorRadians),
    ],
  };
}

/** Shifts and tilts the axis of `cylinder` along `u` and `v`, and adds to its radius. */
export function applyStep(cylinder, [u, v], step) {
  const [shiftU, shiftV, radiusChange, slopeU = 0, slopeV = 0] = step;
  return {
    origin: cylinder.origin
      .clone()
      .addScaledVector(u, shiftU)
      .addScaledVector(v, shiftV),
    direction: cylinder.direction
      .clone()
      .addScaledVector(u, slopeU)
      .addScaledVector(v, slopeV)
      .normalize(),
    radiusMeters: cylinder.radiusMeters + radiusChange,
  };
}

/** The residual of `point` as `value`, and how each entry of a step reduces it. */
function linearizeResidual(point, cylinder, [u, v]) {
  const radialOffset = getRadialOffset(cylinder, point);
  const value = radialOffset.length() - cylinder.radiusMeters;
  const normal = radialOffset.normalize();
  const height = getAxialOffset(cylinder, point);
  const cosine = normal.dot(u);
  const sine = normal.dot(v);
  return {
    coefficients: [cosine, sine, 1, height * cosine, height * sine],
    value,
    normal,
  };
}

/** Moves the origin of `cylinder` along its axis to the middle of `points`. */
function centerCylinder(cylinder, points) {
  const {origin, direction, radiusMeters} = cylinder;
  const heights = points.map(point => getAxialOffset(cylinder, point));
  const min = Math.min(...heights);
  const max = Math.max(...heights);
  return {
    origin: origin.clone().addScaledVector(direction, (min + max) / 2),
    direction,
    radiusMeters,
    halfSpanMeters: (max - min) / 2,
  };
}
