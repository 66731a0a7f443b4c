import {UNITS} from './units';

const LENGTH_DECIMAL_COUNTS = {mm: 1, in: 3};

/** Formats a measurement: "30.0 mm" or "1.181 in". */
export function formatLength(meters, units) {
  const length = meters / UNITS[units].size;
  return `${length.toFixed(LENGTH_DECIMAL_COUNTS[units])} ${units}`;
}

/** Formats overall dimensions to about three digits: "260 × 180 × 12.5 mm". */
export function formatSize(sizeMeters, units) {
  const sides = sizeMeters.map(meters => {
    // Rounding error leaves a flat surface with a side such as 3e-15.
    const length = Number((meters / UNITS[units].size).toFixed(3));
    return length >= 100 ? Math.round(length) : Number(length.toPrecision(3));
  });
  return `${sides.join(' × ')} ${units}`;
}
