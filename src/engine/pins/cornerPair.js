import {MathUtils} from 'three';

import {getLevelDistance} from '../room';
import {invertPose, transformPoint} from './levelPoses';

/**
 * What is stored of two physical corners. No field depends on the world frame.
 *
 * @typedef {object} CornerPair
 * @property {number} spanMeters Their distance, seen from above.
 * @property {number} riseMeters The height of the second above the first.
 * @property {number} cameraOffsetMeters The signed distance of the hint photo's
 *   camera from the vertical plane through both.
 */

// Over this span, an aiming error of 5 mm turns the heading by 1 degree.
export const MIN_CORNER_SPAN_METERS = 0.3;
// The frame is at the midpoint, so an accepted error of 2 cm shifts it by 1 cm.
const MIN_TOLERANCE_METERS = 0.02;
// Tracking's scale error grows with the distance.
const TOLERANCE_RATIO = 0.01;
// Nearer to the corners' vertical plane, a camera is on neither side of it.
const MIN_CAMERA_OFFSET_METERS = 0.1;

/** The LevelPose at the midpoint of two world points, with +X toward the second. */
export function getCornerPose([first, second]) {
  return {
    position: first.map((value, axis) => (value + second[axis]) / 2),
    headingDegrees: MathUtils.radToDeg(
      Math.atan2(first[2] - second[2], second[0] - first[0]),
    ),
  };
}

/** Returns the CornerPair of two world points that are seen from `cameraPosition`. */
export function measureCornerPair(worldPoints, cameraPosition) {
  const [first, second] = worldPoints;
  const worldToAnchorPose = invertPose(getCornerPose(worldPoints));
  return {
    spanMeters: getLevelDistance(first, second),
    riseMeters: second[1] - first[1],
    cameraOffsetMeters: transformPoint(cameraPosition, worldToAnchorPose)[2],
  };
}

/** The straight distance between the corners of a CornerPair. */
export function getCornerDistance({spanMeters, riseMeters}) {
  return Math.hypot(spanMeters, riseMeters);
}

/** Why two world points define no heading: 'tooClose' or 'stacked'. Otherwise null. */
export function findCornerProblem([first, second]) {
  if (getLevelDistance(first, second) >= MIN_CORNER_SPAN_METERS) {
    return null;
  }
  const isStacked =
    Math.abs(second[1] - first[1]) >= MIN_CORNER_SPAN_METERS / 2;
  return isStacked ? 'stacked' : 'tooClose';
}

function getTolerance(cornerPair) {
  return Math.max(
    MIN_TOLERANCE_METERS,
    TOLERANCE_RATIO * getCornerDistance(cornerPair),
  );
}

/** How two CornerPairs differ in either order: 'distance' or 'height'. Otherwise null. */
export function findCornerMismatch(pinnedPair, markedPair) {
  const isDifferent = getMeters =>
    Math.abs(getMeters(pinnedPair) - getMeters(markedPair)) >
    getTolerance(pinnedPair);
  if (isDifferent(getCornerDistance)) {
    return 'distance';
  }
  const hasOtherSlope =
    isDifferent(pair => Math.abs(pair.riseMeters)) ||
    isDifferent(pair => pair.spanMeters);
  return hasOtherSlope ? 'height' : null;
}

function getCameraSide({cameraOffsetMeters}) {
  return Math.abs(cameraOffsetMeters) < MIN_CAMERA_OFFSET_METERS
    ? 0
    : Math.sign(cameraOffsetMeters);
}

/**
 * The order of a matching `markedPair`: 'same', 'reversed' or 'unknown'. For level
 * corners, the reversed order is indistinguishable from a view from their other side.
 */
export function findCornerOrder(pinnedPair, markedPair) {
  if (Math.abs(pinnedPair.riseMeters) > 2 * getTolerance(pinnedPair)) {
    return pinnedPair.riseMeters * markedPair.riseMeters > 0
      ? 'same'
      : 'reversed';
  }
  return getCameraSide(pinnedPair) * getCameraSide(markedPair) > 0
    ? 'same'
    : 'unknown';
}
