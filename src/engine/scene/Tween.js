export const EASE_DURATION_MS = 250;

/** For values that change continuously, such as a slider's or the placement preview's. */
export const SMOOTHING_DURATION_MS = 120;

/** Eases `value` towards a target. Values are immutable, and the last one is the target itself. */
export class Tween {
  constructor(value, interpolateValues) {
    this.interpolateValues = interpolateValues;
    this.setTarget(value, 0);
  }

  get isRunning() {
    return this.value !== this.targetValue;
  }

  setTarget(targetValue, durationMs) {
    this.startValue = this.value;
    this.targetValue = targetValue;
    this.durationMs = durationMs;
    this.elapsedMs = 0;
    if (durationMs === 0) {
      this.value = targetValue;
    }
  }

  advanceTime(deltaMs) {
    if (!this.isRunning) {
      return;
    }
    this.elapsedMs += deltaMs;
    const remainingFraction = 1 - this.elapsedMs / this.durationMs;
    this.value =
      remainingFraction <= 0
        ? this.targetValue
        : this.interpolateValues(
            this.startValue,
            this.targetValue,
            1 - remainingFraction ** 3,
          );
  }
}
