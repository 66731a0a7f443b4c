import {Ray, Vector3} from 'three';

import {ORBIT_HALF_EXTENT} from './Orbit';

// Android gives expo-gl 16 depth bits, so the ratio of far to near is bounded.
const MAX_FAR_TO_NEAR_RATIO = 200;
const DEPTH_MARGIN_RATIO = 0.05;
const MIN_FIT_SIDE_POINTS = 160;
const DEFAULT_DEPTH_RANGE = {near: 0.05, far: 10};

/** Returns the frustum that centres and fits the orbit's focus in `area` of the viewport. */
export function getOrbitFrustum({width, height}, area) {
  const sidePoints = Math.min(area.right - area.left, area.bottom - area.top);
  const extentPerPoint =
    (2 * ORBIT_HALF_EXTENT) / Math.max(sidePoints, MIN_FIT_SIDE_POINTS);
  const left = (-(area.left + area.right) / 2) * extentPerPoint;
  const top = ((area.top + area.bottom) / 2) * extentPerPoint;
  return {
    left,
    top,
    right: left + width * extentPerPoint,
    bottom: top - height * extentPerPoint,
  };
}

/** Returns near and far distances that enclose `viewBounds`, a Box3 in the camera frame. */
export function getDepthRange(viewBounds) {
  if (viewBounds.isEmpty() || viewBounds.min.z >= 0) {
    return DEFAULT_DEPTH_RANGE;
  }
  const far = -viewBounds.min.z * (1 + DEPTH_MARGIN_RATIO);
  const near = -viewBounds.max.z * (1 - DEPTH_MARGIN_RATIO);
  return {near: Math.max(near, far / MAX_FAR_TO_NEAR_RATIO), far};
}

/** Sets an off-centre projection. `frustum` is measured at unit distance. */
export function setProjection(camera, frustum, {near, far}) {
  camera.near = near;
  camera.far = far;
  camera.projectionMatrix.makePerspective(
    frustum.left * near,
    frustum.right * near,
    frustum.top * near,
    frustum.bottom * near,
    near,
    far,
  );
  camera.projectionMatrixInverse.copy(camera.projectionMatrix).invert();
}

/** Returns the world ray through a viewport point, from the pose without extrapolation. */
export function unprojectPoint(
  {camera, frustum, viewport, leadRotation},
  x,
  y,
) {
  const {left, right, top, bottom} = frustum;
  const direction = new Vector3(
    left + ((right - left) * x) / viewport.width,
    top + ((bottom - top) * y) / viewport.height,
    -1,
  ).transformDirection(camera.matrixWorld);
  if (leadRotation) {
    direction.applyQuaternion(leadRotation.clone().invert());
  }
  return new Ray(camera.position.clone(), direction);
}

/**
 * Returns the viewport point of `worldPoint`. A point behind the camera is not
 * visible, and projects to the side that the camera has to turn towards.
 */
export function projectPoint({camera, frustum, viewport}, worldPoint) {
  const {left, right, top, bottom} = frustum;
  const viewPoint = new Vector3()
    .copy(worldPoint)
    .applyMatrix4(camera.matrixWorldInverse);
  const depthMeters = Math.max(-viewPoint.z, 1e-6);
  const xFraction = (viewPoint.x / depthMeters - left) / (right - left);
  const yFraction = (viewPoint.y / depthMeters - top) / (bottom - top);
  return {
    x: xFraction * viewport.width,
    y: yFraction * viewport.height,
    isVisible:
      viewPoint.z < 0 &&
      Math.min(xFraction, yFraction) >= 0 &&
      Math.max(xFraction, yFraction) <= 1,
  };
}

/**
 * Returns where an arrow on the edge of `area` points at `screenPoint`, with a
 * clockwise angle from "right", or null when the point is visible inside it.
 */
export function getEdgeArrow(screenPoint, {left, top, right, bottom}) {
  const centerX = (left + right) / 2;
  const centerY = (top + bottom) / 2;
  const angleRadians = Math.atan2(
    screenPoint.y - centerY,
    screenPoint.x - centerX,
  );
  const edgeDistance = Math.min(
    (right - centerX) / Math.abs(Math.cos(angleRadians)),
    (bottom - centerY) / Math.abs(Math.sin(angleRadians)),
  );
  const distance = Math.hypot(screenPoint.x - centerX, screenPoint.y - centerY);
  if (screenPoint.isVisible && distance <= edgeDistance) {
    return null;
  }
  return {
    x: centerX + edgeDistance * Math.cos(angleRadians),
    y: centerY + edgeDistance * Math.sin(angleRadians),
    angleRadians,
  };
}
