import {minBy} from 'es-toolkit';
import {MathUtils, Sphere, Vector3} from 'three';

import {getWorldSphere} from '../scene';
import {removeDeadZone} from './twoFingerTransform';

// Fingers that pinch also twist, which would rotate a standard view.
const TWIST_DEAD_ZONE_RADIANS = MathUtils.degToRad(12);
// In the model frame. From here, about 2 mm span the screen.
const MIN_DISTANCE_METERS = 0.003;
// Of the visible radius. Float32 vertices set the lower bound of the least
// distance, and the upper one lets a tiny model be magnified too.
const MIN_DISTANCE_RATIO_RANGE = [2e-4, 0.05];
const MAX_DISTANCE_RATIO = 15;
const PROJECTION_ITERATION_COUNT = 32;

/** The `{node, bounds}` of each model with a visible part. Bounds are in the model frame. */
function listVisibleBoxes(scene) {
  return scene
    .getVisibleNodes()
    .map(node => ({node, bounds: node.visibleExtents.getModelBounds()}))
    .filter(({bounds}) => !bounds.isEmpty());
}

function getDistanceLimits(boxes) {
  const {radius} = boxes.reduce(
    (sphere, {node, bounds}) => sphere.union(getWorldSphere(node, bounds)),
    new Sphere(),
  );
  const scale = Math.min(...boxes.map(({node}) => node.layout.scale));
  return {
    minMeters: MathUtils.clamp(
      MIN_DISTANCE_METERS * scale,
      ...MIN_DISTANCE_RATIO_RANGE.map(ratio => ratio * radius),
    ),
    maxMeters: MAX_DISTANCE_RATIO * radius,
  };
}

/** The point at which `worldRay` passes nearest to `boxes`, by alternating projection. */
function findNearestRayPoint(worldRay, boxes, startPoint) {
  const candidates = boxes.map(({node: {batchedModel}, bounds}) => {
    const rayPoint = startPoint.clone();
    const boxPoint = new Vector3();
    const worldToModelMatrix = batchedModel.matrixWorld.clone().invert();
    for (let i = 0; i < PROJECTION_ITERATION_COUNT; i++) {
      boxPoint
        .copy(rayPoint)
        .applyMatrix4(worldToModelMatrix)
        .clamp(bounds.min, bounds.max)
        .applyMatrix4(batchedModel.matrixWorld);
      worldRay.closestPointToPoint(boxPoint, rayPoint);
    }
    return {rayPoint, gapMeters: rayPoint.distanceTo(boxPoint)};
  });
  return minBy(candidates, candidate => candidate.gapMeters).rayPoint;
}

/** The world point under a viewport point that misses the models, at the depth of the nearest. */
function findBackdropPoint(scene, {x, y}, boxes) {
  const worldRay = scene.getRay(x, y);
  const {point, distanceMeters} = scene.cameraRig.orbit.focus.value;
  const nearestPoint = findNearestRayPoint(worldRay, boxes, point);
  const areModelsBehind = nearestPoint.equals(worldRay.origin);
  return areModelsBehind
    ? worldRay.at(distanceMeters, nearestPoint)
    : nearestPoint;
}

/**
 * Starts a two-finger gesture on the 3D view's camera at the viewport `point`, with
 * the part `hit` there or null. Returns `moveOrbit({pinchRatio, twistRadians,
 * deltaX, deltaY})`, which zooms, turns and pans so that what was under the fingers
 * stays under them. Returns null if no part is visible or a viewpoint is followed.
 */
export function createOrbitPinch(scene, point, hit) {
  const boxes = listVisibleBoxes(scene);
  if (boxes.length === 0 || scene.cameraRig.viewpoint) {
    return null;
  }
  const {camera, frustum, orbit, orthographicFocus, viewport} = scene.cameraRig;
  const {minMeters, maxMeters} = getDistanceLimits(boxes);
  const extentPerPoint = (frustum.right - frustum.left) / viewport.width;
  const anchorPoint = hit?.worldPoint ?? findBackdropPoint(scene, point, boxes);
  const viewPoint = camera.worldToLocal(anchorPoint.clone());
  // The focus moves to the anchor's depth, so later orbiting turns about that.
  let distanceMeters = orthographicFocus?.distanceMeters ?? -viewPoint.z;
  // From the focus to the anchor, in the camera frame and at unit distance.
  const anchorOffset = viewPoint.setZ(0).divideScalar(distanceMeters);
  let totalTwistRadians = 0;
  const getTurnRadians = () =>
    removeDeadZone(totalTwistRadians, TWIST_DEAD_ZONE_RADIANS);

  return function moveOrbit({pinchRatio, twistRadians, deltaX, deltaY}) {
    const previousTurnRadians = getTurnRadians();
    totalTwistRadians += twistRadians;
    orbit.rotateView(getTurnRadians() - previousTurnRadians, 0);

    distanceMeters = MathUtils.clamp(
      distanceMeters / pinchRatio,
      Math.min(distanceMeters, minMeters),
      Math.max(distanceMeters, maxMeters),
    );
    anchorOffset.x += deltaX * extentPerPoint;
    anchorOffset.y -= deltaY * extentPerPoint;
    const focusPoint = anchorOffset
      .clone()
      .multiplyScalar(-distanceMeters)
      .applyQuaternion(orbit.orientation.value)
      .add(anchorPoint);
    orbit.setManualFocus(focusPoint, distanceMeters);
    scene.requestCameraFrame();
  };
}
