import {Plane, Vector3} from 'three';

import {
  composePivotMatrix,
  getModelToSpaceQuaternion,
} from '../../../engine/placement';

/** Desks differ in height by about this much, and still count as one surface. */
export const SURFACE_TOLERANCE_METERS = 0.1;

/** The Plane on which a placed model rests, in the frame of its Placement. */
export function getSupportPlane({offset, surfaceNormal, elevationMeters}) {
  const normal = new Vector3().copy(surfaceNormal);
  return new Plane(normal, elevationMeters - normal.dot(offset));
}

/** The signed distance from `plane` to the box of a model, in the frame of its `placement`. */
export function measureGapMeters(plane, placement, restBounds) {
  const {offset: position, scale, pivotPoint} = placement;
  const quaternion = getModelToSpaceQuaternion(placement);
  const modelNormal = plane.normal
    .clone()
    .applyQuaternion(quaternion.clone().invert());
  const {min, max} = restBounds;
  const nearestCorner = new Vector3(
    ...['x', 'y', 'z'].map(axis => (modelNormal[axis] > 0 ? min : max)[axis]),
  ).applyMatrix4(composePivotMatrix({position, quaternion, scale, pivotPoint}));
  return plane.distanceToPoint(nearestCorner);
}

/** Returns `origin` moved by `distanceMeters` along the Vector3 `direction`. */
export function translateOrigin(origin, direction, distanceMeters) {
  const position = new Vector3(...origin.position)
    .addScaledVector(direction, distanceMeters)
    .toArray();
  return {...origin, position};
}

/** Returns `origin` as it was before `useFloorLimit` raised it. It can be null. */
export function getUnraisedOrigin(origin) {
  return origin?.unraisedOrigin ?? origin;
}
