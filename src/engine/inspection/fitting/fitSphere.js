import {MathUtils, Vector3} from 'three';
import {boundUnknowns} from './boundUnknowns';
import {getFitTolerance, getVertexError} from './fitErrors';
import {getAcuteAngle, getCentroid, samplePoints} from './pointSets';
import {solveLeastSquares} from './solveLeastSquares';

// Any two coaxial circles lie on a sphere, so the normals must agree as well.
const MAX_NORMAL_ERROR_RADIANS = MathUtils.degToRad(6);

/**
 * The fit (see fitErrors.js) of a sphere to `points` with the vertex `normals`,
 * or null if they are not on one.
 */
export function fitSphere({points, normals}, coordinateErrorMeters) {
  const fitPoints = samplePoints(points);
  const centroid = getCentroid(fitPoints);
  // |offset|² = 2 center . offset + constant
  const solution = solveLeastSquares(
    fitPoints.map(point => {
      const offset = point.clone().sub(centroid);
      return {
        coefficients: [2 * offset.x, 2 * offset.y, 2 * offset.z, 1],
        value: offset.lengthSq(),
      };
    }),
  );
  if (!solution) {
    return null;
  }
  const center = new Vector3().fromArray(solution);
  const radiusMeters = Math.sqrt(solution[3] + center.lengthSq());
  const origin = center.add(centroid);

  const toleranceMeters = getFitTolerance(coordinateErrorMeters);
  const isSphere = points.every((point, index) => {
    const offset = point.clone().sub(origin);
    return (
      Math.abs(offset.length() - radiusMeters) <= toleranceMeters &&
      getAcuteAngle(offset, normals[index]) <= MAX_NORMAL_ERROR_RADIANS
    );
  });
  const errors =
    isSphere &&
    boundUnknowns(
      fitPoints.map(point => {
        const normal = point.clone().sub(origin).normalize();
        return {
          coefficients: [1, normal.x, normal.y, normal.z],
          value: point.distanceTo(origin) - radiusMeters,
          error: getVertexError(normal, coordinateErrorMeters),
        };
      }),
    );
  if (!errors) {
    return null;
  }
  const [radiusError, ...centerErrors] = errors.bounds;
  return {
    origin,
    radiusMeters,
    offsetErrorMeters: Math.hypot(...centerErrors) + errors.misfit,
    sizeErrorMeters:
      Math.max(radiusError, coordinateErrorMeters) + errors.misfit,
  };
}
