/** Steps ItemPairs along one path, and keeps a step that reaches into the next Segment. */
export class PairStepper {
  constructor() {
    this.remainders = new Map();
    this.nextRemainders = new Map();
  }

  startSegment() {
    this.remainders = this.nextRemainders;
    this.nextRemainders = new Map();
  }

  /**
   * A generator that runs the generator `measureStep(fraction)` through a segment in
   * which `pair` moves by `lengthMeters`. That returns how many metres it may move until
   * the next measurement, or null to stop.
   */
  *stepPair(pair, lengthMeters, measureStep) {
    let coveredMeters = this.remainders.get(pair) ?? 0;
    while (coveredMeters < lengthMeters) {
      const stepMeters = yield* measureStep(coveredMeters / lengthMeters);
      if (stepMeters === null) {
        return;
      }
      coveredMeters += stepMeters;
    }
    this.nextRemainders.set(pair, coveredMeters - lengthMeters);
  }
}
