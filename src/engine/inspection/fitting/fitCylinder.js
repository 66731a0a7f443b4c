import {maxBy} from 'es-toolkit';
import {
  createBasis,
  getCentroid,
  getRadialOffset,
  samplePoints,
} from './pointSets';
import {applyStep, refineCylinder} from './refineCylinder';
import {solveLeastSquares} from './solveLeastSquares';

const MAX_AXIAL_NORMAL_COMPONENT = 0.2;

/**
 * The fit (see fitErrors.js) of a cylinder to `points` with the vertex `normals`,
 * or null if they are not on one. `isConcave` is true for the wall of a hole.
 */
export function fitCylinder({points, normals}, coordinateErrorMeters) {
  const estimate = estimateCylinder(
    samplePoints(points),
    samplePoints(normals),
  );
  const cylinder =
    estimate && refineCylinder(points, estimate, coordinateErrorMeters);
  return (
    cylinder && {
      ...cylinder,
      isConcave: getRadialOffset(cylinder, points[0]).dot(normals[0]) < 0,
    }
  );
}

/** As fitCylinder, for an `axis` known as `{direction, directionErrorRadians}`. */
export function fitCylinderAlong(points, axis, coordinateErrorMeters) {
  const centroid = getCentroid(points);
  const [u, v] = createBasis(axis.direction);
  // x² + y² = 2 cx x + 2 cy y + constant
  const solution = solveLeastSquares(
    samplePoints(points).map(point => {
      const offset = point.clone().sub(centroid);
      const x = offset.dot(u);
      const y = offset.dot(v);
      return {coefficients: [2 * x, 2 * y, 1], value: x * x + y * y};
    }),
  );
  if (!solution) {
    return null;
  }
  const [centerX, centerY, constant] = solution;
  const estimate = {
    ...axis,
    origin: centroid.addScaledVector(u, centerX).addScaledVector(v, centerY),
    radiusMeters: Math.sqrt(constant + centerX ** 2 + centerY ** 2),
  };
  return refineCylinder(points, estimate, coordinateErrorMeters);
}

/** Solves `point = axisPoint + radius * normal`, to the precision of the normals. */
function estimateCylinder(points, normals) {
  const direction = maxBy(
    normals.map(normal => normal.clone().cross(normals[0])),
    product => product.lengthSq(),
  ).normalize();
  const hasAxialNormal = normals.some(
    normal => Math.abs(normal.dot(direction)) > MAX_AXIAL_NORMAL_COMPONENT,
  );
  if (direction.lengthSq() === 0 || hasAxialNormal) {
    return null;
  }

  const origin = getCentroid(points);
  const [u, v] = createBasis(direction);
  const offsets = points.map(point => point.clone().sub(origin));
  // The normals give the direction of a short cylinder better than its points.
  const isLong = offsets.some(
    offset => Math.abs(offset.dot(direction)) > Math.SQRT1_2 * offset.length(),
  );
  const createEquation = (coefficients, value) => ({
    coefficients: coefficients.slice(0, isLong ? 5 : 3),
    value,
  });
  const step = solveLeastSquares(
    offsets.flatMap((offset, index) => {
      const height = offset.dot(direction);
      const normal = normals[index];
      return [
        createEquation([1, 0, normal.dot(u), height, 0], offset.dot(u)),
        createEquation([0, 1, normal.dot(v), 0, height], offset.dot(v)),
      ];
    }),
  );
  const cylinder =
    step && applyStep({origin, direction, radiusMeters: 0}, [u, v], step);
  return (
    cylinder && {...cylinder, radiusMeters: Math.abs(cylinder.radiusMeters)}
  );
}
