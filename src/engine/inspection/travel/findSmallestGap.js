import {sortBy} from 'es-toolkit/array';
import {MathUtils} from 'three';
import {CHORD_ERROR_METERS} from '../accuracy';
import {PairStepper} from './PairStepper';

const SAMPLES_PER_SEGMENT = 3;
// Two edges that pass each other are then sampled within 3% of the smallest gap so far.
const STEP_TO_GAP_RATIO = 0.5;
const MIN_STEP_METERS = 2e-4;
const REFINED_PAIR_COUNT = 4;
const REFINEMENT_ROUND_COUNT = 8;
// A smaller gain is rounding, and would move the result along a constant gap.
const MIN_GAIN_METERS = 1e-6;

class SmallestGapSearch {
  constructor() {
    this.nearest = null;
    // The nearest sample of each ItemPair, with its `segment`.
    this.samples = new Map();
  }

  getGap() {
    return this.nearest?.gapMeters ?? Infinity;
  }

  /** The facets of a turning shaft vary its gap by the chord error, which is no gain. */
  getRadius = () => this.getGap() - CHORD_ERROR_METERS;

  /** How far a pair moves between two samples while it is as near as the nearest. */
  getSampleSpacing(lengthMeters) {
    return Math.min(
      lengthMeters / SAMPLES_PER_SEGMENT,
      Math.max(MIN_STEP_METERS, STEP_TO_GAP_RATIO * this.getGap()),
    );
  }

  /** A generator that returns a lower bound on the gap of `pair` in `pose`. */
  *addSample({pair, segment}, pose, range) {
    const gap = yield* pair.measureGap(pose, range);
    const isNearer = other =>
      gap.gapMeters < (other?.gapMeters ?? Infinity) - MIN_GAIN_METERS;
    if (isNearer(this.samples.get(pair))) {
      this.samples.set(pair, {...gap, segment});
    }
    if (isNearer(this.nearest)) {
      this.nearest = gap;
    }
    return gap.minGapMeters;
  }

  *measureStep({pair, segment, lengthMeters}, fraction) {
    if (pair.gauge.isResting || pair.minGapMeters >= this.getRadius()) {
      return null;
    }
    const exactMeters = this.getGap();
    const minGapMeters = yield* this.addSample(
      {pair, segment},
      segment.getPose(fraction),
      {exactMeters, maxMeters: exactMeters + lengthMeters},
    );
    return Math.max(
      minGapMeters - this.getRadius(),
      this.getSampleSpacing(lengthMeters),
    );
  }

  /** A generator that halves its way from a pair's nearest sample to the local minimum. */
  *refineSample({pair, segment}, {min, max}) {
    const {joint, startValue, endValue} = segment;
    let step = Math.abs(endValue - startValue) / SAMPLES_PER_SEGMENT;
    for (let round = 0; round < REFINEMENT_ROUND_COUNT; round++, step /= 2) {
      const {pose, gapMeters} = this.samples.get(pair);
      for (const offset of [-step, step]) {
        const value = pose.getJointValue(joint) + offset;
        yield* this.addSample(
          {pair, segment},
          pose.moveJoint(joint, MathUtils.clamp(value, min, max)),
          {exactMeters: gapMeters, maxMeters: gapMeters},
        );
      }
    }
  }
}

/**
 * A generator that returns the measurement of the smallest gap along `paths`, which
 * have no contact and span the joint values `range`. Returns null if no pair counts.
 */
export function* findSmallestGap(groupPairs, {paths, range}, onSegment) {
  const search = new SmallestGapSearch();

  function* visitSegment(segment, visitPair) {
    for (const groupPair of groupPairs) {
      yield* groupPair.visitSegment(
        segment,
        search.getRadius,
        (pair, lengthMeters) => visitPair({pair, segment, lengthMeters}),
      );
    }
  }

  // A gap that never changes is then reported in the start pose.
  for (const segment of paths.flatMap(({segments}) => segments).slice(0, 1)) {
    yield* visitSegment(segment, sweep => search.measureStep(sweep, 0));
  }
  // The gap is often smallest at an end, which then rules out most other poses.
  for (const segment of paths.flatMap(({segments}) => segments.slice(-1))) {
    yield* visitSegment(segment, sweep => search.measureStep(sweep, 1));
  }
  for (const {segments} of paths) {
    const stepper = new PairStepper();
    for (const segment of segments) {
      stepper.startSegment();
      yield* visitSegment(segment, sweep =>
        stepper.stepPair(sweep.pair, sweep.lengthMeters, fraction =>
          search.measureStep(sweep, fraction),
        ),
      );
      onSegment();
    }
  }
  const samples = sortBy([...search.samples.values()], ['gapMeters']);
  for (const sample of samples.slice(0, REFINED_PAIR_COUNT)) {
    if (
      sample === samples[0] ||
      sample.pair.minGapMeters < search.getRadius()
    ) {
      yield* search.refineSample(sample, range);
    }
  }
  return search.nearest;
}
