import {Vector3} from 'three';

import {getExtentBounds} from './sceneBounds';

// Of the uncovered area's width or height. The rest keeps the content clear of
// the controls in its corners.
const FILL_RATIO = 0.82;
// Keeps the near plane in front of a long model that is seen end-on.
const MIN_DISTANCE_TO_DEPTH_RATIO = 1.05;
// A straight curve that is seen end-on has no extent on screen.
const MIN_DISTANCE_METERS = 1e-6;

/**
 * Returns the OrbitFocus at which content fills the uncovered area, for a camera
 * of orientation `quaternion`. `getExtent(worldVector)` returns the greatest dot
 * product of that vector with a point of the content. `halfExtents` is half the
 * area's `{x, y}` size at unit distance. Returns null if the content is empty.
 */
export function getFittedFocus(
  getExtent,
  {quaternion, halfExtents, isOrthographic},
) {
  const getViewExtent = viewVector =>
    getExtent(viewVector.clone().applyQuaternion(quaternion));
  const viewBounds = getExtentBounds(getViewExtent);
  if (viewBounds.isEmpty()) {
    return null;
  }
  const center = viewBounds.getCenter(new Vector3());
  const halfSize = viewBounds.getSize(new Vector3()).divideScalar(2);
  const point = center.clone().applyQuaternion(quaternion);
  // The camera distance at which a point 1 m off the axis is just in view.
  const slopeX = 1 / (FILL_RATIO * halfExtents.x);
  const slopeY = 1 / (FILL_RATIO * halfExtents.y);

  if (isOrthographic) {
    const distanceMeters = Math.max(
      halfSize.x * slopeX,
      halfSize.y * slopeY,
      MIN_DISTANCE_METERS,
    );
    return {point, distanceMeters, setbackMeters: halfSize.z};
  }
  const sideNormals = [
    new Vector3(slopeX, 0, 1),
    new Vector3(-slopeX, 0, 1),
    new Vector3(0, slopeY, 1),
    new Vector3(0, -slopeY, 1),
  ];
  const distanceMeters = Math.max(
    ...sideNormals.map(normal => getViewExtent(normal) - normal.dot(center)),
    halfSize.z * MIN_DISTANCE_TO_DEPTH_RATIO,
    MIN_DISTANCE_METERS,
  );
  return {point, distanceMeters, setbackMeters: 0};
}
