import {
  DESK_SCALE,
  FULL_SCALE,
  MIN_SCALE,
  QUARTER_SCALE,
} from '../../engine/placement';
import {formatScale, getScaleRatio} from '../preferences';

export const SCALE_CHIPS = [
  {title: 'Desk 1:10', scale: DESK_SCALE},
  {title: '1:4', scale: QUARTER_SCALE},
  {title: '1:1 Full', scale: FULL_SCALE},
];

const CHIP_SNAP_RATIO = 0.04;

/** Returns the nearby chip's scale, or else the scale that `formatScale` shows. */
export function snapScale(scale) {
  const chip = SCALE_CHIPS.find(
    candidate => Math.abs(scale / candidate.scale - 1) < CHIP_SNAP_RATIO,
  );
  return chip?.scale ?? 1 / getScaleRatio(scale);
}

export function getScaleTitle(scale) {
  const chip = SCALE_CHIPS.find(candidate => candidate.scale === scale);
  return chip?.title ?? formatScale(scale);
}

/** The slider is logarithmic, which puts 1:10 at its middle. */
export function convertFractionToScale(fraction) {
  return snapScale(MIN_SCALE ** (1 - fraction));
}

export function convertScaleToFraction(scale) {
  return 1 - Math.log(scale) / Math.log(MIN_SCALE);
}
