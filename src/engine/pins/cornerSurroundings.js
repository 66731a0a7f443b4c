import {Box3, Vector3} from 'three';

import {getCornerPose} from './cornerPair';
import {invertPose, transformPoint} from './levelPoses';

/**
 * What tracking has detected around two corners. No field depends on the world frame.
 *
 * @typedef {object} CornerSurroundings
 * @property {?number} heightMeters Of their midpoint above the floor; null without a floor.
 * @property {-1|0|1} tableSide For corners on the edge of a table, the sign of Z in their
 *   frame on which it lies. Otherwise 0.
 */

// Two estimates of one floor differ by a few centimetres.
const HEIGHT_TOLERANCE_METERS = 0.08;
const TABLE_HEIGHT_TOLERANCE_METERS = 0.04;
// A detected outline ends up to this far before or beyond the table's edge.
const OUTLINE_TOLERANCE_METERS = 0.15;

/** `bounds` are those of a table's outline in the corners' frame. */
function getTableSide(bounds) {
  const isAtCorners =
    Math.abs(bounds.min.y) < TABLE_HEIGHT_TOLERANCE_METERS &&
    bounds.distanceToPoint(new Vector3()) < OUTLINE_TOLERANCE_METERS;
  const isInFront = bounds.max.z > OUTLINE_TOLERANCE_METERS;
  const isBehind = bounds.min.z < -OUTLINE_TOLERANCE_METERS;
  if (!isAtCorners || isInFront === isBehind) {
    return 0;
  }
  return isInFront ? 1 : -1;
}

/** Returns the CornerSurroundings of two world points among the tracked `planes`. */
export function measureCornerSurroundings(worldPoints, planes) {
  const worldToAnchorPose = invertPose(getCornerPose(worldPoints));
  const listBounds = kind =>
    planes
      .filter(plane => plane.kind === kind)
      .map(({outline}) =>
        new Box3().setFromArray(
          outline.flatMap(point => transformPoint(point, worldToAnchorPose)),
        ),
      );
  const heightsMeters = listBounds('floor').map(bounds => -bounds.min.y);
  return {
    heightMeters: heightsMeters.length > 0 ? Math.max(...heightsMeters) : null,
    tableSide: listBounds('table').map(getTableSide).find(Boolean) ?? 0,
  };
}

/**
 * How two CornerSurroundings contradict each other: 'height' or 'side'. Otherwise null.
 * Detection is partial, so neither result proves that the corners are others.
 */
export function findSurroundingsConflict(pinned, marked) {
  const hasHeights =
    pinned.heightMeters !== null && marked.heightMeters !== null;
  if (
    hasHeights &&
    Math.abs(pinned.heightMeters - marked.heightMeters) >
      HEIGHT_TOLERANCE_METERS
  ) {
    return 'height';
  }
  return pinned.tableSide * marked.tableSide < 0 ? 'side' : null;
}
