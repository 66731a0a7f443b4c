import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {formatLength} from '../../preferences';
import {formatEstimate} from '../room/roomText';

// Quantized vertices leave up to this gap under a mounted model.
const MAX_CONTACT_GAP_METERS = 5e-4;

/** Whether a Clearance is the intended contact of a model with the one that it is on. */
export function isMountContact({isMount, gapMeters}) {
  return isMount && gapMeters < MAX_CONTACT_GAP_METERS;
}

export function isThroughWall({gapMeters, isSupporting}) {
  return !isSupporting && gapMeters <= -ROOM_TOLERANCE_METERS;
}

export function formatWallGap(wallGap, units) {
  if (wallGap.isSupporting) {
    return 'Hangs on it';
  }
  return `${formatEstimate(wallGap.gapMeters, units)}${isThroughWall(wallGap) ? ' into the wall' : ''}`;
}

/** An Obstacle within a sentence: "the table", or the name of a marked box. */
export function getObstacleNoun({kind, name}) {
  return name ?? `the ${kind}`;
}

/** The `value` and `color` of an ObstacleGap's row. */
export function describeObstacleGap(obstacleGap, units) {
  const {obstacle, status, gapMeters, reducedIndices} = obstacleGap;
  const isCeiling = obstacle.kind === 'ceiling';
  const gapText = formatEstimate(gapMeters, units);
  switch (status) {
    case 'colliding':
      return reducedIndices.length > 0
        ? {value: 'May collide', color: 'warning'}
        : {value: 'Collides', color: 'error'};
    case 'inEnvelope':
      return {
        value: isCeiling ? 'Lower than the model' : `${gapText} under its top`,
        color: 'warning',
      };
    case 'supporting':
      return {value: isCeiling ? 'Hangs from it' : 'Stands on it'};
    default:
      return {value: gapText};
  }
}

/** The gap of a Clearance. */
export function formatClearance({gapMeters, isApproximate}, units) {
  return `${isApproximate ? '≈ ' : ''}${formatLength(gapMeters, units)}`;
}
