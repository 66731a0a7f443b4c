import {MathUtils, Vector3} from 'three';

import {getExtentBounds} from './sceneBounds';

// Of the uncovered area's width or height.
const FILL_RATIO = 0.82;
// Keeps the near plane in front of a long model that is seen end-on.
const MIN_DISTANCE_TO_DEPTH_RATIO = 1.05;
// A straight curve that is seen end-on has no extent on screen.
const MIN_DISTANCE_METERS = 1e-6;
// The content may pass beside a control (0), below it (90), or obliquely.
const BOUNDARY_ANGLES_RADIANS = [0, 30, 60, 90].map(MathUtils.degToRad);

// A boundary `{x, y}` is the line of the screen points p, at unit distance, for which
// x * p.x + y * p.y = 1. The content must stay on the side of the screen's centre.

/** The boundaries through the inner bottom `corner` of a control. Any one excludes it. */
function listControlBoundaries(corner) {
  return BOUNDARY_ANGLES_RADIANS.flatMap(angle => {
    const x = Math.sign(corner.x) * Math.cos(angle);
    const y = Math.sin(angle);
    const offset = x * corner.x + y * corner.y;
    return offset > 0 ? [{x: x / offset, y: y / offset}] : [];
  });
}

/**
 * Returns the OrbitFocus at which content fills the uncovered area, for a camera
 * of orientation `quaternion`. `getExtent(worldVector)` returns the greatest dot
 * product of that vector with a point of the content. `halfExtents` is half the
 * area's `{x, y}` size at unit distance, and `controlCorners` are results of
 * getOrbitOffset. Returns null if the content is empty.
 */
export function getFittedFocus(
  getExtent,
  {quaternion, halfExtents, controlCorners, isOrthographic},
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

  // The camera distance at which the content just touches a boundary.
  function getBoundaryDistance({x, y}) {
    const normal = new Vector3(x, y, isOrthographic ? 0 : 1);
    return getViewExtent(normal) - normal.dot(center);
  }
  const sideBoundaries = [1, -1].flatMap(sign => [
    {x: sign / (FILL_RATIO * halfExtents.x), y: 0},
    {x: 0, y: sign / (FILL_RATIO * halfExtents.y)},
  ]);
  const distanceMeters = Math.max(
    ...sideBoundaries.map(getBoundaryDistance),
    ...controlCorners.map(corner =>
      Math.min(...listControlBoundaries(corner).map(getBoundaryDistance)),
    ),
    isOrthographic ? 0 : halfSize.z * MIN_DISTANCE_TO_DEPTH_RATIO,
    MIN_DISTANCE_METERS,
  );
  return {
    point,
    distanceMeters,
    setbackMeters: isOrthographic ? halfSize.z : 0,
  };
}
