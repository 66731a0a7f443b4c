import {isEqual} from 'es-toolkit/predicate';

import {
  alignPlacements,
  invertPose,
  transformPlacement,
} from '../../../engine/pins';
import {isPlaced} from './savedSpaces';

const IDENTITY_POSE = {position: [0, 0, 0], headingDegrees: 0};

/**
 * Returns the origin at which the first placed model of `previousEntries` stays
 * where it is in the room when `entries`, which may be in another frame, replace them.
 */
export function getAdjustedOrigin(origin, previousEntries, entries) {
  const previousEntry = previousEntries.find(isPlaced);
  const entry = entries.find(({id}) => id === previousEntry?.id);
  if (!origin || !entry || isEqual(entry.placement, previousEntry.placement)) {
    return origin;
  }
  const worldPlacement = transformPlacement(previousEntry.placement, origin);
  return {...origin, ...alignPlacements(entry.placement, worldPlacement)};
}

/** Converts `placement` from the frame of `previousEntries` to that of `entries`. */
export function getAdjustedPlacement(placement, previousEntries, entries) {
  const pose = getAdjustedOrigin(IDENTITY_POSE, previousEntries, entries);
  return pose === IDENTITY_POSE
    ? placement
    : transformPlacement(placement, invertPose(pose));
}
