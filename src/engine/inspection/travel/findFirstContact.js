import {PairStepper} from './PairStepper';

// Items this near are in contact. It is also the shortest step.
const CONTACT_GAP_METERS = 4e-5;
const SEPARATION_STEPS_METERS = [1e-4, 2e-4, 4e-4, 8e-4, 16e-4];

const getRange = lengthMeters => ({
  exactMeters: CONTACT_GAP_METERS,
  maxMeters: lengthMeters + 2 * CONTACT_GAP_METERS,
});

/** For a pair that starts in contact: how far it moves until it is apart, or null if it presses on. */
function* findSeparation(pair, segment, lengthMeters) {
  for (const stepMeters of SEPARATION_STEPS_METERS) {
    const pose = segment.getPose(Math.min(1, stepMeters / lengthMeters));
    const {gapMeters} = yield* pair.measureGap(pose, getRange(0));
    if (gapMeters === 0) {
      return null;
    }
    if (gapMeters > CONTACT_GAP_METERS) {
      return stepMeters;
    }
  }
  return null;
}

/**
 * A generator that returns the measurement at the first contact along `segments`, or
 * null. This is conservative advancement: a pair moves by no more than its gap between
 * two measurements, so nothing is too thin to be found.
 */
export function* findFirstContact(groupPairs, segments, onSegment) {
  const stepper = new PairStepper();
  let contact = null;

  function* measureStep({pair, segment, lengthMeters}, fraction) {
    if (
      pair.minGapMeters > CONTACT_GAP_METERS ||
      (contact && fraction >= contact.fraction)
    ) {
      return null;
    }
    const pose = segment.getPose(fraction);
    const gap = yield* pair.measureGap(pose, getRange(lengthMeters));
    if (gap.gapMeters > CONTACT_GAP_METERS) {
      return Math.max(gap.minGapMeters, CONTACT_GAP_METERS);
    }
    const stepMeters =
      pose === segments[0].startPose
        ? yield* findSeparation(pair, segment, lengthMeters)
        : null;
    if (stepMeters === null) {
      contact = {...gap, fraction};
    }
    return stepMeters;
  }

  for (const segment of segments) {
    stepper.startSegment();
    for (const groupPair of groupPairs) {
      yield* groupPair.visitSegment(
        segment,
        () => CONTACT_GAP_METERS,
        (pair, lengthMeters) =>
          stepper.stepPair(pair, lengthMeters, fraction =>
            measureStep({pair, segment, lengthMeters}, fraction),
          ),
      );
    }
    if (contact) {
      return contact;
    }
    onSegment();
  }
  return null;
}
