import {MathUtils, Ray, Vector3} from 'three';

// Half the 3D view's frustum at unit distance, across the shorter side of the uncovered area.
const ORBIT_HALF_EXTENT = Math.tan(MathUtils.degToRad(16));
// Bounds the loss of depth precision when the camera is among the models.
const MAX_FAR_TO_NEAR_RATIO = 200;
// Overrides that bound when the camera is near a small detail of a large model.
const MAX_NEAR_TO_FOCUS_RATIO = 0.02;
const DEPTH_MARGIN_RATIO = 0.05;
const MIN_FIT_SIDE_POINTS = 160;
const DEFAULT_DEPTH_RANGE = {near: 0.05, far: 10};

function measureArea({left, top, right, bottom}) {
  const width = Math.max(right - left, MIN_FIT_SIDE_POINTS);
  const height = Math.max(bottom - top, MIN_FIT_SIDE_POINTS);
  const extentPerPoint = (2 * ORBIT_HALF_EXTENT) / Math.min(width, height);
  return {width, height, extentPerPoint};
}

/** Returns half the `{x, y}` size of `area` at unit distance from the 3D view's camera. */
export function getOrbitHalfExtents(area) {
  const {width, height, extentPerPoint} = measureArea(area);
  return {x: (width / 2) * extentPerPoint, y: (height / 2) * extentPerPoint};
}

/** Returns the `{x, y}` from the centre of `area` to a viewport point at unit distance, with y up. */
export function getOrbitOffset(area, {x, y}) {
  const {extentPerPoint} = measureArea(area);
  return {
    x: (x - (area.left + area.right) / 2) * extentPerPoint,
    y: ((area.top + area.bottom) / 2 - y) * extentPerPoint,
  };
}

/** Returns the frustum that centres and fits the orbit's focus in `area` of the viewport. */
export function getOrbitFrustum({width, height}, area) {
  const {extentPerPoint} = measureArea(area);
  const left = (-(area.left + area.right) / 2) * extentPerPoint;
  const top = ((area.top + area.bottom) / 2) * extentPerPoint;
  return {
    left,
    top,
    right: left + width * extentPerPoint,
    bottom: top - height * extentPerPoint,
  };
}

/** Returns near and far distances that enclose `depths`, a result of getContentDepths. */
export function getDepthRange(depths, focusDistanceMeters) {
  if (depths.far <= 0) {
    return DEFAULT_DEPTH_RANGE;
  }
  const far = depths.far * (1 + DEPTH_MARGIN_RATIO);
  const near = depths.near * (1 - DEPTH_MARGIN_RATIO);
  const minNear = Math.min(
    far / MAX_FAR_TO_NEAR_RATIO,
    focusDistanceMeters * MAX_NEAR_TO_FOCUS_RATIO,
  );
  return {near: Math.max(near, minNear), far};
}

/** As getDepthRange, but it also encloses what lies behind the camera. */
export function getOrthographicDepthRange({near, far}) {
  if (far < near) {
    return DEFAULT_DEPTH_RANGE;
  }
  const marginMeters = (far - near) * DEPTH_MARGIN_RATIO;
  return {near: near - marginMeters, far: far + marginMeters};
}

/**
 * Sets an off-centre projection. `frustum` is measured at unit distance. It runs in
 * every frame, and does not update `projectionMatrixInverse`.
 */
export function setProjection(
  {camera, frustum, orthographicFocus},
  {near, far},
) {
  const distanceMeters = orthographicFocus?.distanceMeters ?? near;
  const left = frustum.left * distanceMeters;
  const right = frustum.right * distanceMeters;
  const top = frustum.top * distanceMeters;
  const bottom = frustum.bottom * distanceMeters;
  camera.near = near;
  camera.far = far;
  if (orthographicFocus) {
    camera.projectionMatrix.makeOrthographic(
      left,
      right,
      top,
      bottom,
      near,
      far,
    );
  } else {
    camera.projectionMatrix.makePerspective(
      left,
      right,
      top,
      bottom,
      near,
      far,
    );
  }
}

/** Returns the world ray through a viewport point, from the pose without extrapolation. */
export function unprojectPoint(
  {camera, frustum, viewport, leadRotation, orthographicFocus},
  x,
  y,
) {
  const {left, right, top, bottom} = frustum;
  const origin = new Vector3();
  const direction = new Vector3(
    left + ((right - left) * x) / viewport.width,
    top + ((bottom - top) * y) / viewport.height,
    -1,
  );
  if (orthographicFocus) {
    const {distanceMeters, setbackMeters, rayDistanceMeters} =
      orthographicFocus;
    origin.setZ(rayDistanceMeters - distanceMeters - setbackMeters);
    direction.multiplyScalar(distanceMeters).setZ(-rayDistanceMeters);
  }
  const worldRay = new Ray(origin, direction).applyMatrix4(camera.matrixWorld);
  if (leadRotation) {
    worldRay.direction.applyQuaternion(leadRotation.clone().invert());
  }
  return worldRay;
}

/**
 * Returns the viewport point of `worldPoint`. In perspective, a point behind the
 * camera is not visible, and projects to the side on which it lies.
 */
export function projectPoint(
  {camera, frustum, viewport, orthographicFocus},
  worldPoint,
) {
  const {left, right, top, bottom} = frustum;
  const viewPoint = new Vector3()
    .copy(worldPoint)
    .applyMatrix4(camera.matrixWorldInverse);
  const depthMeters =
    orthographicFocus?.distanceMeters ?? Math.max(-viewPoint.z, 1e-6);
  const xFraction = (viewPoint.x / depthMeters - left) / (right - left);
  const yFraction = (viewPoint.y / depthMeters - top) / (bottom - top);
  return {
    x: xFraction * viewport.width,
    y: yFraction * viewport.height,
    isVisible:
      (orthographicFocus !== null || viewPoint.z < 0) &&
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
