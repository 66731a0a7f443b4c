export const MIN_SCALE = 0.01;
export const DESK_SCALE = 0.1;
export const QUARTER_SCALE = 0.25;
export const FULL_SCALE = 1;

/** Limits `scale` to the range from 1:100 to 1:1. */
export function clampScale(scale) {
  return Math.min(FULL_SCALE, Math.max(MIN_SCALE, scale));
}
