import {MathUtils, Quaternion, Vector3} from 'three';

// Smaller changes are tracking noise, and each write is billed.
const POINTER_TOLERANCE_METERS = 0.0005;
const POSITION_TOLERANCE_METERS = 0.005;
const ANGLE_TOLERANCE_RADIANS = MathUtils.degToRad(0.5);

function hasPointerChanged(previous, next) {
  if (!previous || !next) {
    return previous !== next;
  }
  const distanceMeters = new Vector3().copy(previous).distanceTo(next);
  return distanceMeters > POINTER_TOLERANCE_METERS;
}

function hasViewpointChanged(previous, next) {
  if (!previous || !next) {
    return previous !== next;
  }
  const distanceMeters = new Vector3(...previous.position).distanceTo(
    new Vector3(...next.position),
  );
  const angleRadians = new Quaternion(...previous.quaternion).angleTo(
    new Quaternion(...next.quaternion),
  );
  return (
    distanceMeters > POSITION_TOLERANCE_METERS ||
    angleRadians > ANGLE_TOLERANCE_RADIANS
  );
}

/** Whether `next` differs from `previous` by enough to be sent. */
export function hasPoseMessageChanged(previous, next) {
  return (
    previous.modelId !== next.modelId ||
    previous.partId !== next.partId ||
    hasPointerChanged(previous.pointer, next.pointer) ||
    hasViewpointChanged(previous.viewpoint, next.viewpoint)
  );
}
