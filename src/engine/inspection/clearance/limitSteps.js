/**
 * Runs the generator `steps` and returns its result, or null if it takes more
 * than `maxStepCount` steps. Only steps during which `isCounted()` holds count.
 * A step that yields a number counts as that many.
 */
export function* limitSteps(steps, maxStepCount, isCounted = () => true) {
  for (let stepCount = 0; stepCount < maxStepCount;) {
    const {done, value} = steps.next();
    if (done) {
      return value;
    }
    stepCount += isCounted() ? (value ?? 1) : 0;
    yield value;
  }
  return null;
}
