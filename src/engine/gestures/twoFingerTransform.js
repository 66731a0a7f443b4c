import {MathUtils} from 'three';

import {clampScale, normalizeDegrees} from '../placement';

// Fingers that pinch also twist a little, and the reverse. These dead zones
// leave the unintended component unchanged.
const ROTATION_DEAD_ZONE_RADIANS = MathUtils.degToRad(4);
const LOG_SCALE_DEAD_ZONE = Math.log(1.08);

/** Moves `value` towards zero by `deadZone`, and no farther. */
export function removeDeadZone(value, deadZone) {
  return Math.sign(value) * Math.max(0, Math.abs(value) - deadZone);
}

/** Returns the factor by which a pinch of `pinchRatio` scales a model. */
export function getScaleFactor(pinchRatio) {
  return Math.exp(removeDeadZone(Math.log(pinchRatio), LOG_SCALE_DEAD_ZONE));
}

/** Returns the layout changes for a pinch and a clockwise twist, measured from their start. */
export function getTransformChanges(layout, {pinchRatio, twistRadians}) {
  const twistDegrees = MathUtils.radToDeg(
    removeDeadZone(twistRadians, ROTATION_DEAD_ZONE_RADIANS),
  );
  return {
    scale: clampScale(layout.scale * getScaleFactor(pinchRatio)),
    rotationY: normalizeDegrees(layout.rotationY - twistDegrees),
  };
}
