import {
  FACE_SHAPE_STRIDE,
  FACE_SHAPE_UNIT_METERS,
} from 'dryfit-functions/shared/geometryPackage';
import {maxBy, range} from 'es-toolkit';
import {Vector3} from 'three';
import {getRadialOffset} from '../fitting';

const MAX_SHIFT_METERS = 3 * FACE_SHAPE_UNIT_METERS;
const MIN_LINE_DISTANCE_METERS = 0.0005;

function getFaceCentroid({centroid, faceShapes}, offset) {
  return new Vector3()
    .fromArray(faceShapes, offset)
    .multiplyScalar(FACE_SHAPE_UNIT_METERS)
    .add(new Vector3(...centroid));
}

/**
 * Whether three faces that are not collinear have the same index and centroid in two
 * shape signatures. A rotation leaves only the faces on its axis in place.
 */
export function hasStationaryFaces(previous, next) {
  const points = range(
    0,
    previous.faceShapes.length,
    FACE_SHAPE_STRIDE,
  ).flatMap(offset => {
    const point = getFaceCentroid(previous, offset);
    const shiftMeters = point.distanceTo(getFaceCentroid(next, offset));
    return shiftMeters <= MAX_SHIFT_METERS ? [point] : [];
  });
  if (points.length < 3) {
    return false;
  }
  const [origin] = points;
  const end = maxBy(points, point => point.distanceTo(origin));
  const line = {origin, direction: end.clone().sub(origin).normalize()};
  return points.some(
    point => getRadialOffset(line, point).length() > MIN_LINE_DISTANCE_METERS,
  );
}
