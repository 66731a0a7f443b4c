import {UNITS} from '../../preferences';

const ESTIMATE_UNITS = {
  mm: {unit: 'cm', step: 1},
  in: {unit: 'in', step: 0.5},
};

/** Lengths in the room, to the digits that tracking gives: "80 × 203 cm" or "2.5 in". */
export function formatRoomSize(sizeMeters, units) {
  const {unit, step} = ESTIMATE_UNITS[units];
  const sides = sizeMeters.map(
    side => Math.round(Math.abs(side) / UNITS[unit].size / step) * step,
  );
  return `${sides.join(' × ')} ${unit}`;
}

export function formatRoomLength(lengthMeters, units) {
  return formatRoomSize([lengthMeters], units);
}

/** "≈ 5 cm". */
export function formatEstimate(lengthMeters, units) {
  return `≈ ${formatRoomLength(lengthMeters, units)}`;
}

const PROBLEM_TEXTS = {
  hidden: 'Its part is hidden',
  outdated: 'Its part changed in CAD',
  pending: 'Its part is not loaded',
  scaled: 'Needs the model at 1:1',
};

/** What a RoomReading measures, or why it has no value. */
export function describeReading({mark, problem}) {
  const description = mark.modelEnd
    ? 'From the model to the room'
    : 'Between two points of the room';
  return PROBLEM_TEXTS[problem] ?? description;
}

export function formatReading({problem, lengthMeters}, units) {
  return problem ? 'No value' : formatEstimate(lengthMeters, units);
}

/** Where RoomMarks are kept. */
export function describeStorage(isRoomPinned) {
  return isRoomPinned
    ? 'Saved with the pin, on this phone'
    : 'Pin the space to keep these';
}
