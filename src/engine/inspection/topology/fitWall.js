import {minBy} from 'es-toolkit';
import {
  alignToPartAxis,
  fitCylinder,
  fitCylinderAlong,
  getAcuteAngle,
  getDirectionError,
  getFitTolerance,
  isOnCylinder,
  measureSweep,
} from '../fitting';

const MAX_RIM_COUNT = 4;

/**
 * The wall of a hole, shaft or fillet: the fit of the cylinder through `face`
 * with `isConcave`, `sweepRadians`, `bisector` and its `faces`. Imported parts
 * split a wall into two or more faces. Null if `face` is not cylindrical.
 */
export function fitWall(face) {
  const {coordinateErrorMeters} = face.topology;
  const faceCylinder = fitCylinder(face, coordinateErrorMeters);
  if (!faceCylinder) {
    return null;
  }
  const faces = listWallFaces(face, faceCylinder);
  const points = faces.flatMap(member => member.points);
  const normals = faces.flatMap(member => member.normals);
  const freeCylinder =
    (faces.length > 1 &&
      fitCylinder({points, normals}, coordinateErrorMeters)) ||
    faceCylinder;
  const axis = findAccurateAxis(face, freeCylinder);
  const cylinder =
    (axis && fitCylinderAlong(points, axis, coordinateErrorMeters)) ??
    freeCylinder;
  return {
    ...cylinder,
    ...measureSweep(points, cylinder),
    normalErrors: cylinder === freeCylinder ? undefined : axis.normalErrors,
    isConcave: faceCylinder.isConcave,
    faces,
  };
}

/** `face`, and the faces that continue `cylinder` across straight edges. */
function listWallFaces(face, cylinder) {
  const toleranceMeters =
    2 * getFitTolerance(face.topology.coordinateErrorMeters);
  const faces = new Set([face]);
  faces.forEach(member =>
    member
      .listCurves()
      .filter(curve => curve.isStraight())
      .flatMap(curve => curve.listFaces())
      .filter(
        neighbor =>
          !faces.has(neighbor) &&
          neighbor.isCurved &&
          isOnCylinder(neighbor.points, cylinder, toleranceMeters),
      )
      .forEach(neighbor => faces.add(neighbor)),
  );
  return Array.from(faces);
}

/**
 * A more accurate `{direction, directionErrorRadians, normalErrors}` that agrees with
 * `cylinder`, or null: an axis of the part frame, or the normal at the wall's rim.
 */
function findAccurateAxis(face, cylinder) {
  const alignedCylinder = alignToPartAxis(cylinder);
  if (alignedCylinder) {
    return {direction: alignedCylinder.direction, directionErrorRadians: 0};
  }
  const cylinderErrorRadians = getDirectionError(cylinder);
  const axes = face
    .listCurves()
    .filter(curve => curve.getRim())
    .slice(0, MAX_RIM_COUNT)
    .flatMap(listRimNormals)
    .filter(
      ({direction, directionErrorRadians}) =>
        directionErrorRadians < cylinderErrorRadians &&
        getAcuteAngle(direction, cylinder.direction) <=
          directionErrorRadians + cylinderErrorRadians,
    );
  return minBy(axes, axis => axis.directionErrorRadians) ?? null;
}

/** The normal of the flat face that `rim` lies on, or else of its circle. */
function listRimNormals(rim) {
  const plane = rim
    .listFaces()
    .find(face => !face.isCurved)
    ?.getPlane();
  const fit = plane ?? rim.getCircle();
  return fit
    ? [
        {
          direction: fit.direction,
          directionErrorRadians: getDirectionError(fit),
          normalErrors: plane?.tiltErrors,
        },
      ]
    : [];
}
