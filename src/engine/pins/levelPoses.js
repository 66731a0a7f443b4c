import {Vector3} from 'three';

import {
  getHeadingDegrees,
  getHeadingQuaternion,
  isLevelNormal,
  normalizeDegrees,
  serializeVector,
} from '../placement';

/**
 * A frame with Y up, in a parent frame. An origin and an anchor's pose are both one.
 *
 * @typedef {{position: number[], headingDegrees: number}} LevelPose
 */

const TOLERANCE = 1e-6;

function rotateVector(vector, headingDegrees) {
  return new Vector3()
    .copy(vector)
    .applyQuaternion(getHeadingQuaternion(headingDegrees));
}

function getPlacementHeadingDegrees({surfaceNormal, rotationY}) {
  return isLevelNormal(surfaceNormal)
    ? rotationY * surfaceNormal.y
    : getHeadingDegrees(surfaceNormal);
}

/** Returns the LevelPose of the parent frame in the frame of a LevelPose. */
export function invertPose({position, headingDegrees}) {
  return {
    position: rotateVector(new Vector3(...position), -headingDegrees)
      .negate()
      .toArray(),
    headingDegrees: -headingDegrees,
  };
}

/** Converts `[x, y, z]` from the frame of a LevelPose to its parent frame. */
export function transformPoint(point, {position, headingDegrees}) {
  return rotateVector(new Vector3(...point), headingDegrees)
    .add(new Vector3(...position))
    .toArray();
}

/** Converts the Placement of a placed model from the frame of a LevelPose to its parent frame. */
export function transformPlacement(placement, {position, headingDegrees}) {
  const {offset, rotationY, surfaceNormal} = placement;
  const orientation = isLevelNormal(surfaceNormal)
    ? {
        rotationY: normalizeDegrees(
          rotationY + headingDegrees * surfaceNormal.y,
        ),
      }
    : {
        surfaceNormal: serializeVector(
          rotateVector(surfaceNormal, headingDegrees),
        ),
      };
  return {
    ...placement,
    ...orientation,
    offset: serializeVector(
      rotateVector(offset, headingDegrees).add(new Vector3(...position)),
    ),
  };
}

/** Returns the LevelPose that transforms the Placement `source` to the offset and heading of `target`. */
export function alignPlacements(source, target) {
  const headingDegrees = normalizeDegrees(
    getPlacementHeadingDegrees(target) - getPlacementHeadingDegrees(source),
  );
  return {
    position: new Vector3()
      .subVectors(target.offset, rotateVector(source.offset, headingDegrees))
      .toArray(),
    headingDegrees,
  };
}

/** Whether the Placements of two placed models differ by rounding errors at most. */
export function isSamePlacement(first, second) {
  const getDistance = field =>
    new Vector3().copy(first[field]).distanceTo(second[field]);
  return (
    first.scale === second.scale &&
    first.upAxis === second.upAxis &&
    first.parentModelId === second.parentModelId &&
    Math.abs(first.elevationMeters - second.elevationMeters) < TOLERANCE &&
    Math.abs(normalizeDegrees(first.rotationY - second.rotationY)) <
      TOLERANCE &&
    ['offset', 'surfaceNormal', 'pivotPoint'].every(
      field => getDistance(field) < TOLERANCE,
    )
  );
}
