import {minBy} from 'es-toolkit/array';
import {MathUtils, Vector3} from 'three';

import {getHeadingDegrees, isLevelNormal} from './layoutMatrix';
import {normalizeDegrees} from './planPlacement';

/** The horizontal distance from `worldPoint` to the detected part of `wall`. */
export function getWallDistance({center, normal, outline}, worldPoint) {
  const getTangentOffset = ([x, , z]) =>
    (x - worldPoint.x) * normal[2] - (z - worldPoint.z) * normal[0];
  const offsets = outline.map(getTangentOffset);
  return Math.hypot(
    new Vector3(...center).sub(worldPoint).dot(new Vector3(...normal)),
    MathUtils.clamp(0, Math.min(...offsets), Math.max(...offsets)),
  );
}

/** The wall `wallId` among `planes`, or else the one nearest to `worldPoint`, or null. */
export function findReferenceWall(planes, worldPoint, wallId) {
  const walls = planes.filter(plane => plane.orientation === 'vertical');
  return (
    walls.find(wall => wall.id === wallId) ??
    minBy(walls, wall => getWallDistance(wall, worldPoint)) ??
    null
  );
}

/**
 * A placement's angle in degrees. On a floor or ceiling it is anticlockwise from
 * above, and 0 with the model's back to `wall`, or as first placed if that is null.
 * On any other surface it is 0 when the model is level.
 */
export function getWallAngleDegrees({surfaceNormal, rotationY}, origin, wall) {
  if (!isLevelNormal(surfaceNormal)) {
    return rotationY;
  }
  const wallHeadingDegrees = wall
    ? getHeadingDegrees(new Vector3(...wall.normal)) - origin.headingDegrees
    : 0;
  return normalizeDegrees(rotationY * surfaceNormal.y - wallHeadingDegrees);
}

/** The `rotationY` that increases the result of `getWallAngleDegrees` by `deltaDegrees`. */
export function addWallAngle({surfaceNormal, rotationY}, deltaDegrees) {
  const sign = isLevelNormal(surfaceNormal) ? surfaceNormal.y : 1;
  return normalizeDegrees(rotationY + sign * deltaDegrees);
}

/** The multiple of 90° that is nearest to `angleDegrees`. */
export function roundToRightAngle(angleDegrees) {
  return 90 * Math.round(angleDegrees / 90);
}
