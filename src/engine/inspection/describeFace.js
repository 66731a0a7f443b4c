import {Line3, Plane, Vector3} from 'three';
import {getVertexPoint} from '../model';
import {classifyCurve} from './classifyCurve';
import {listFaceCurves} from './edgeCurves';

const TOLERANCE_STEPS = 2;

/** The index of the CAD face that holds a triangle of `geometry`. */
export function getFaceIndex(geometry, triangleIndex) {
  const vertexIndex = geometry.indices[triangleIndex * 3];
  return geometry.faceVertexEnds.findIndex(end => vertexIndex < end);
}

/**
 * Recovers a CAD face from its triangles, in the model frame at rest. Returns
 * its boundary `curves`, its `plane` if it is flat, and if it is cylindrical the
 * curve that is its `cylinderRim`.
 */
export function describeFace(batchedModel, partIndex, faceIndex) {
  const geometry = batchedModel.getPartGeometry(partIndex);
  const restMatrix = batchedModel.getPartRestMatrix(partIndex);
  const toleranceMeters =
    TOLERANCE_STEPS *
    geometry.quantizationStep *
    restMatrix.getMaxScaleOnAxis();
  const getRestPoint = vertexIndex =>
    getVertexPoint(geometry, vertexIndex).applyMatrix4(restMatrix);

  const start = geometry.faceVertexEnds[faceIndex - 1] ?? 0;
  const end = geometry.faceVertexEnds[faceIndex];
  const points = Array.from({length: end - start}, (_, i) =>
    getRestPoint(start + i),
  );
  const curves = listFaceCurves(geometry, start, end).map(vertexIndices =>
    classifyCurve(vertexIndices.map(getRestPoint), toleranceMeters),
  );
  const plane = fitPlane(points, toleranceMeters);
  const cylinderRim = plane
    ? undefined
    : curves.find(curve => isOnCylinder(points, curve, toleranceMeters));
  return {curves, plane, cylinderRim};
}

/** The plane through three far-apart points, if all `points` lie on it. */
function fitPlane(points, toleranceMeters) {
  const findFarthest = getDistance => {
    const distances = points.map(getDistance);
    return points[
      distances.indexOf(distances.reduce((a, b) => Math.max(a, b)))
    ];
  };
  const first = findFarthest(point => point.distanceTo(points[0]));
  const second = findFarthest(point => point.distanceTo(first));
  if (first === second) {
    return null;
  }
  const line = new Line3(first, second);
  const third = findFarthest(point => getLineDistance(line, point));
  const plane = new Plane().setFromCoplanarPoints(first, second, third);
  const isFlat =
    plane.normal.lengthSq() > 0 &&
    points.every(
      point => Math.abs(plane.distanceToPoint(point)) <= 2 * toleranceMeters,
    );
  return isFlat ? plane : null;
}

function isOnCylinder(
  points,
  {point: center, direction, radiusMeters},
  toleranceMeters,
) {
  if (!radiusMeters) {
    return false;
  }
  const axis = new Line3(center, center.clone().add(direction));
  return points.every(point => {
    // The error in the rim's direction grows along a long shaft.
    const errorScale = 1 + point.distanceTo(center) / radiusMeters;
    return (
      Math.abs(getLineDistance(axis, point) - radiusMeters) <=
      toleranceMeters * errorScale
    );
  });
}

function getLineDistance(line, point) {
  return line
    .closestPointToPoint(point, false, new Vector3())
    .distanceTo(point);
}
