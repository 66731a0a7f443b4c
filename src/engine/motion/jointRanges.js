import {TURN_RADIANS} from '../kinematics';

const TURN_DURATION_MS = 5000;
const STROKE_DURATION_MS = 2500;

/**
 * The `{min, max, isEndless}` of a joint's slider, given its travel and its value. An
 * endless rotation spans the turn that `value` is in, and an endless translation spans
 * `reachMeters` on each side of rest.
 */
export function getJointRange({axis}, {travel, value, reachMeters}) {
  const {isRotation, restValue} = axis;
  if (isRotation && travel.min === -Infinity && travel.max === Infinity) {
    // Rounding must not put a joint that rests at 0 into the previous turn.
    const min = TURN_RADIANS * Math.floor(value / TURN_RADIANS + 1e-6);
    return {min, max: min + TURN_RADIANS, isEndless: true};
  }
  const reach = isRotation ? TURN_RADIANS : reachMeters;
  const min = Number.isFinite(travel.min) ? travel.min : restValue - reach;
  const max = Number.isFinite(travel.max) ? travel.max : restValue + reach;
  return {
    min: Math.min(min, value),
    max: Math.max(max, value),
    isEndless: false,
  };
}

/** Where `value` lies in a range of `getJointRange`, from 0 to 1. */
export function getRangeFraction({min, max, isEndless}, value) {
  const fraction = max > min ? (value - min) / (max - min) : 0;
  const isInOtherTurn = isEndless && Math.abs(fraction - 0.5) > 0.5 + 1e-6;
  return isInOtherTurn
    ? fraction - Math.floor(fraction)
    : Math.max(0, Math.min(1, fraction));
}

/**
 * Returns `getValue(deltaMs)` for Play, which starts at `startValue`. An endless joint
 * keeps turning, and any other swings between the ends of `range`, slowing at each.
 */
export function createPlayback(range, startValue) {
  const {min, max, isEndless} = range;
  const startPhase = Math.acos(1 - 2 * getRangeFraction(range, startValue));
  let elapsedMs = 0;
  return function getValue(deltaMs) {
    elapsedMs += deltaMs;
    if (isEndless) {
      return startValue + (TURN_RADIANS * elapsedMs) / TURN_DURATION_MS;
    }
    const phase = startPhase + (Math.PI * elapsedMs) / STROKE_DURATION_MS;
    return min + ((max - min) * (1 - Math.cos(phase))) / 2;
  };
}
