import {isPlainObject, mapValues} from 'es-toolkit';
import {MathUtils, Quaternion} from 'three';

import {normalizeDegrees} from '../../../engine/placement';

const QUATERNION_KEYS = ['quaternion', 'rotation'];
// A blend of two unit vectors is not one.
const DIRECTION_KEYS = ['normal', 'surfaceNormal'];

function interpolateValue(start, end, fraction, key) {
  if (start === end || DIRECTION_KEYS.includes(key)) {
    return end;
  }
  if (typeof start === 'number' && typeof end === 'number') {
    return key === 'rotationY'
      ? start + normalizeDegrees(end - start) * fraction
      : MathUtils.lerp(start, end, fraction);
  }
  const interpolateChild = (value, childKey) =>
    interpolateValue(start[childKey], value, fraction, childKey);
  if (Array.isArray(start) && Array.isArray(end)) {
    return QUATERNION_KEYS.includes(key)
      ? new Quaternion(...start)
          .slerp(new Quaternion(...end), fraction)
          .toArray()
      : end.map(interpolateChild);
  }
  return isPlainObject(start) && isPlainObject(end)
    ? mapValues(end, interpolateChild)
    : end;
}

/**
 * Returns the draft `end` with each of its numbers at `fraction`, from 0 to 1, of
 * the way from `start`. A value that `start` lacks is that of `end`.
 */
export function interpolateDraft(start, end, fraction) {
  return fraction < 1 ? interpolateValue(start, end, fraction) : end;
}
