import {maxBy, minBy, sortBy} from 'es-toolkit';
import {CHORD_ERROR_METERS} from '../accuracy';
import {
  fitCylinderAlong,
  getAxialOffset,
  getDirectionError,
  getRadialOffset,
  projectOntoAxis,
} from '../fitting';
import {measureArea} from '../topology/measureArea';
import {getCircleShape, getRoundShape, getWallShape} from './curveShapes';

// A point that snaps to nothing is only as accurate as a finger.
const TAP_ERROR_POINTS = 4;

/** The shape (see featureShape.js) of the face at `hit`, a pick of the part in `view`. */
export function getFaceShape(view, {partPoint, triangleIndex}) {
  const freePoint = {
    kind: 'point',
    origin: partPoint,
    offsetErrorMeters:
      CHORD_ERROR_METERS + TAP_ERROR_POINTS * view.getMetersPerPoint(partPoint),
  };
  // The cut face of a section is no face of the design.
  if (triangleIndex === null) {
    return freePoint;
  }
  const face = view.topology.getTriangleFace(triangleIndex);
  const wall = face.getWall();
  if (wall) {
    return {...getWallShape(wall, partPoint), ...measureArea(face)};
  }
  const addExtent = shape => ({
    ...shape,
    ...measureArea(face),
    paths: face.listCurves().map(curve => curve.points),
  });
  const plane = face.getPlane();
  if (plane) {
    const point = partPoint
      .clone()
      .addScaledVector(plane.direction, -getAxialOffset(plane, partPoint));
    return addExtent({...plane, kind: 'face', point});
  }
  const sphere = face.getSphere();
  if (sphere) {
    return addExtent({...sphere, kind: 'sphere'});
  }
  return (
    findConeShape(face, partPoint) ??
    findTorusShape(face, partPoint) ??
    addExtent({...freePoint, kind: 'surface'})
  );
}

/** A chamfer stands for its hole or shaft, and another cone for its nearer rim. */
function findConeShape(face, point) {
  const rim = minBy(face.listConeRims(), curve =>
    Math.abs(getAxialOffset(curve.getCircle(), point)),
  );
  return rim && getRoundShape(rim);
}

/** The cross-section at `point` of a fillet along a circular edge, or null. */
function findTorusShape(face, point) {
  const axis = maxBy(
    face.listCurves().filter(curve => curve.getRim()),
    curve => curve.getRim().radiusMeters,
  )?.getCircle();
  if (!axis) {
    return null;
  }
  const outward = getRadialOffset(axis, point).normalize();
  const profile = face.points.map(facePoint =>
    projectOntoAxis(axis, facePoint).addScaledVector(
      outward,
      getRadialOffset(axis, facePoint).length(),
    ),
  );
  const directionErrorRadians = getDirectionError(axis);
  const circle = fitCylinderAlong(
    profile,
    {direction: outward.clone().cross(axis.direction), directionErrorRadians},
    Math.sqrt(3) * face.topology.coordinateErrorMeters +
      axis.offsetErrorMeters +
      directionErrorRadians * axis.radiusMeters,
  );
  if (!circle) {
    return null;
  }
  const shape = getCircleShape(circle, profile);
  const tangent = shape.bisector.clone().cross(shape.direction);
  const getAngle = profilePoint => {
    const offset = getRadialOffset(shape, profilePoint);
    return Math.atan2(offset.dot(tangent), offset.dot(shape.bisector));
  };
  return {...shape, paths: [sortBy(profile, [getAngle])]};
}
