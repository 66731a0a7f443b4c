import {MathUtils, Vector3} from 'three';

import {
  addWallAngle,
  clampScale,
  findReferenceWall,
  getWallAngleDegrees,
  isLevelNormal,
  normalizeDegrees,
  roundToRightAngle,
} from '../placement';

// Fingers that pinch also twist a little, and the reverse. These dead zones
// leave the unintended component unchanged.
const ROTATION_DEAD_ZONE_RADIANS = MathUtils.degToRad(4);
const LOG_SCALE_DEAD_ZONE = Math.log(1.08);
const DETENT_RADIUS_DEGREES = 3;

/** Moves `value` towards zero by `deadZone`, and no farther. */
export function removeDeadZone(value, deadZone) {
  return Math.sign(value) * Math.max(0, Math.abs(value) - deadZone);
}

/** Returns the factor by which a pinch of `pinchRatio` scales a model. */
export function getScaleFactor(pinchRatio) {
  return Math.exp(removeDeadZone(Math.log(pinchRatio), LOG_SCALE_DEAD_ZONE));
}

/**
 * Plans a pinch and a clockwise twist of `node`, measured from their start. Returns
 * the layout `changes` and `twist`, which is null inside the dead zone and otherwise
 * `{angleDegrees, isAtDetent}`. The detents are at right angles to the wall.
 */
export function planTransform(scene, node, {pinchRatio, twistRadians}) {
  const layout = node.storedLayout;
  const scale = clampScale(layout.scale * getScaleFactor(pinchRatio));
  const twistDegrees = MathUtils.radToDeg(
    removeDeadZone(twistRadians, ROTATION_DEAD_ZONE_RADIANS),
  );
  if (twistDegrees === 0) {
    return {changes: {scale, rotationY: layout.rotationY}, twist: null};
  }

  const {activeTool, spaceRoot} = scene;
  const wall = findReferenceWall(
    scene.getPlanes(),
    spaceRoot.localToWorld(new Vector3().copy(layout.offset)),
    activeTool?.wallId,
  );
  const twisted = {...layout, rotationY: layout.rotationY - twistDegrees};
  const angleDegrees = getWallAngleDegrees(twisted, spaceRoot.origin, wall);
  const detentOffsetDegrees = roundToRightAngle(angleDegrees) - angleDegrees;
  const isAtDetent =
    (wall !== null || !isLevelNormal(layout.surfaceNormal)) &&
    Math.abs(detentOffsetDegrees) < DETENT_RADIUS_DEGREES;
  const correctionDegrees = isAtDetent ? detentOffsetDegrees : 0;
  return {
    changes: {scale, rotationY: addWallAngle(twisted, correctionDegrees)},
    twist: {
      angleDegrees: normalizeDegrees(angleDegrees + correctionDegrees),
      isAtDetent,
    },
  };
}
