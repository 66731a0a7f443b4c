import {MathUtils, Plane, Vector3} from 'three';

// Keeps the plane off the outer faces at both ends of its travel.
const END_MARGIN_RATIO = 1e-3;

/**
 * The plane of a ViewState's `section` in the model frame. It removes what
 * lies above `position` along `axis`, or what lies below if `isFlipped`.
 */
export function getSectionPlane({axis, position, isFlipped}, {min, max}) {
  const margin = (max[axis] - min[axis]) * END_MARGIN_RATIO;
  const coordinate = MathUtils.lerp(
    min[axis] - margin,
    max[axis] + margin,
    position,
  );
  const plane = new Plane(new Vector3(), coordinate);
  plane.normal[axis] = -1;
  return isFlipped ? plane.negate() : plane;
}

/** A section through the middle of `batchedModel` whose cut faces the camera. */
export function createSection(axis, batchedModel, cameraWorldPoint) {
  const cameraPoint = batchedModel.worldToLocal(cameraWorldPoint.clone());
  const center = batchedModel.restBounds.getCenter(new Vector3());
  return {axis, position: 0.5, isFlipped: cameraPoint[axis] < center[axis]};
}
