import {MathUtils, Quaternion, Vector3} from 'three';

// Smaller changes cannot be seen, and each write is billed.
const POINTER_TOLERANCE_METERS = 0.0005;
const VISIBLE_MOTION = {meters: 0.005, radians: MathUtils.degToRad(0.5)};
// A hand that holds a phone still stays within these, and so does a resting finger.
const TREMOR = {meters: 0.02, radians: MathUtils.degToRad(2)};
const FINGER_TREMOR_POINTS = 3;

/** Compares two values of which either can be null. */
function hasChanged(previous, next, exceedsTolerance) {
  return previous && next
    ? exceedsTolerance(previous, next)
    : previous !== next;
}

function hasViewpointChanged(previous, next, {meters, radians}) {
  return hasChanged(
    previous.viewpoint,
    next.viewpoint,
    (start, end) =>
      new Vector3(...start.position).distanceTo(new Vector3(...end.position)) >
        meters ||
      new Quaternion(...start.quaternion).angleTo(
        new Quaternion(...end.quaternion),
      ) > radians,
  );
}

function hasActivityChanged(previous, next) {
  return (
    previous.followedUserId !== next.followedUserId ||
    previous.invitationId !== next.invitationId
  );
}

/** Whether a receiver could see the difference between two PoseMessages. */
export function hasPoseMessageChanged(previous, next) {
  return (
    hasActivityChanged(previous, next) ||
    previous.modelId !== next.modelId ||
    previous.partId !== next.partId ||
    hasViewpointChanged(previous, next, VISIBLE_MOTION) ||
    hasChanged(
      previous.pointer,
      next.pointer,
      (start, end) =>
        new Vector3().copy(start).distanceTo(end) > POINTER_TOLERANCE_METERS,
    )
  );
}

/**
 * Whether the user caused the difference between two PoseSamples. A handheld camera's
 * pointer is no evidence, because tremor moves it far at the edge of a part.
 */
export function isDeliberateChange(previous, next) {
  if (!next.isHandheld) {
    return hasPoseMessageChanged(previous.message, next.message);
  }
  return (
    hasActivityChanged(previous.message, next.message) ||
    hasViewpointChanged(previous.message, next.message, TREMOR) ||
    hasChanged(
      previous.touchPoint,
      next.touchPoint,
      (start, end) =>
        Math.hypot(end.x - start.x, end.y - start.y) > FINGER_TREMOR_POINTS,
    )
  );
}
