import {DESK_SCALE, FULL_SCALE, QUARTER_SCALE} from '../../../engine/placement';

const SCALE_PRESETS = [DESK_SCALE, QUARTER_SCALE, FULL_SCALE];

const INITIAL_FIT_METERS = 0.6;
const MAX_UNCONFIRMED_SIZE_METERS = 5;
// Bounds are single precision, so a 0.6 m model can measure slightly more.
const FIT_TOLERANCE_METERS = 1e-4;

/** The largest preset at which the model fits 0.6 m, or else the smallest. */
export function getInitialScale(sizeMeters) {
  const maxScale =
    (INITIAL_FIT_METERS + FIT_TOLERANCE_METERS) / Math.max(...sizeMeters);
  return Math.max(
    SCALE_PRESETS[0],
    ...SCALE_PRESETS.filter(scale => scale <= maxScale),
  );
}

/** Whether showing a model of `sizeMeters` at 1:1 needs a confirmation. */
export function isOversize(sizeMeters) {
  const limitMeters = MAX_UNCONFIRMED_SIZE_METERS + FIT_TOLERANCE_METERS;
  return sizeMeters !== null && Math.max(...sizeMeters) > limitMeters;
}
