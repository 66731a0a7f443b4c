import {MathUtils, Quaternion, Vector3} from 'three';

// At 30 Hz this spans a whole cycle of hand tremor, which then cancels out.
const WINDOW_STEP_COUNT = 4;
// Net rotation over the window. Tremor stays below the first, and a pan of 25°/s
// at 60 Hz reaches the second.
const REST_RADIANS = MathUtils.degToRad(0.6);
const PAN_RADIANS = MathUtils.degToRad(1.6);
const MAX_LEAD_RADIANS = MathUtils.degToRad(2);

/** Returns the world-frame rotation from `start` to `end` as axis times angle, for small angles. */
function getRotationVector(start, end) {
  const {x, y, z, w} = start.clone().invert().premultiply(end);
  return new Vector3(x, y, z).multiplyScalar(w < 0 ? -2 : 2);
}

/**
 * Extrapolates the camera's orientation by one camera frame, which is about how
 * far a pose trails the camera image. It counts frames, because poses have no
 * timestamps and arrive in bursts.
 */
export class RotationPredictor {
  constructor() {
    this.clearHistory();
  }

  clearHistory() {
    this.quaternion = null;
    this.steps = [];
  }

  /** `quaternion` is the next camera frame's orientation, as an array. */
  addFrame(quaternion) {
    const next = new Quaternion().fromArray(quaternion);
    if (this.quaternion) {
      const step = getRotationVector(this.quaternion, next);
      this.steps = [...this.steps, step].slice(-WINDOW_STEP_COUNT);
    }
    this.quaternion = next;
  }

  /** Returns the world-frame Quaternion from the latest orientation to the predicted one, or null at rest. */
  getLeadRotation() {
    const {steps} = this;
    if (steps.length < 2) {
      return null;
    }
    const netRotation = steps.reduce(
      (sum, step) => sum.add(step),
      new Vector3(),
    );
    const netRadians = netRotation.length();
    const axis = netRotation.normalize();
    // The minimum, so that a stop or a single jump is not extrapolated.
    const stepRadians = Math.min(
      netRadians / steps.length,
      steps.at(-1).dot(axis),
      steps.at(-2).dot(axis),
      MAX_LEAD_RADIANS,
    );
    const leadRadians =
      stepRadians * MathUtils.smoothstep(netRadians, REST_RADIANS, PAN_RADIANS);
    return leadRadians > 0
      ? new Quaternion().setFromAxisAngle(axis, leadRadians)
      : null;
  }
}
