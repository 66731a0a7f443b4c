import {MathUtils, Quaternion, Vector3} from 'three';

// Each limit shifts a patch at arm's length by about 1 cm.
const MAX_TRANSLATION_METERS = 0.01;
const MAX_ROTATION_DEGREES = 1;

/** Whether a photo taken between two poses cannot be trusted to match the first. */
export function hasCameraMoved(startPose, endPose) {
  const translationMeters = new Vector3(...startPose.position).distanceTo(
    new Vector3(...endPose.position),
  );
  const rotationRadians = new Quaternion(...startPose.quaternion).angleTo(
    new Quaternion(...endPose.quaternion),
  );
  return (
    translationMeters > MAX_TRANSLATION_METERS ||
    MathUtils.radToDeg(rotationRadians) > MAX_ROTATION_DEGREES
  );
}
