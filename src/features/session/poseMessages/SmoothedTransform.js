import {Quaternion, Vector3} from 'three';

// About the interval between two pose messages, so that the steps blend into a motion.
const TIME_CONSTANT_MS = 70;
const FIRST_STEP_MS = 16;
const SETTLED_DISTANCE_METERS = 0.0001;
const SETTLED_ANGLE_RADIANS = 0.001;
const IDENTITY_QUATERNION = new Quaternion();

/** A position and rotation that ease towards a target that moves in steps. */
export class SmoothedTransform {
  position = new Vector3();
  quaternion = new Quaternion();
  isMoving = false;
  // Null until the first target, which is taken without easing.
  updatedAtMs = null;

  /** Makes the next target apply without easing. */
  resetEasing() {
    this.isMoving = false;
    this.updatedAtMs = null;
  }

  /** Advances to `nowMs`. The caller draws another frame while `isMoving`. */
  moveTowards({position, quaternion = IDENTITY_QUATERNION}, nowMs) {
    // Frames are drawn on demand, so time at rest is not time in motion.
    const elapsedMs = this.isMoving ? nowMs - this.updatedAtMs : FIRST_STEP_MS;
    const fraction = 1 - Math.exp(-elapsedMs / TIME_CONSTANT_MS);
    this.position.lerp(position, fraction);
    this.quaternion.slerp(quaternion, fraction);

    this.isMoving =
      this.updatedAtMs !== null &&
      (this.position.distanceTo(position) > SETTLED_DISTANCE_METERS ||
        this.quaternion.angleTo(quaternion) > SETTLED_ANGLE_RADIANS);
    if (!this.isMoving) {
      this.position.copy(position);
      this.quaternion.copy(quaternion);
    }
    this.updatedAtMs = nowMs;
  }
}
