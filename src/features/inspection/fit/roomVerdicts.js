import {formatRoomLength} from '../room/roomText';
import {getMemberLabel} from './fitGroup';
import {getObstacleNoun, isThroughWall} from './fitText';
import {describeOpening, formatOpeningSize} from './passageText';

// The findings of getFitVerdict that concern the room. Each returns undefined for none.

const isCertain = gap => gap.reducedIndices.length === 0;

/** The `{title, modelId}` of a certain collision with an obstacle or a wall. */
export function findRoomCollision({obstacleGaps, wallGaps}, units) {
  const obstacleGap = obstacleGaps.find(
    gap => gap.status === 'colliding' && isCertain(gap),
  );
  if (obstacleGap) {
    return {
      title: `Hits ${getObstacleNoun(obstacleGap.obstacle)}`,
      modelId: obstacleGap.modelId,
    };
  }
  const wallGap = wallGaps.find(gap => isThroughWall(gap) && isCertain(gap));
  return (
    wallGap && {
      title: `${formatRoomLength(wallGap.gapMeters, units)} into the wall`,
      modelId: wallGap.modelId,
    }
  );
}

/** The verdict for a model that is where the camera has not seen an obstacle's extent. */
export function findUnseenVolume({group, obstacleGaps}, units) {
  const gap = obstacleGaps.find(({status}) => status === 'inEnvelope');
  if (!gap) {
    return undefined;
  }
  const label = getMemberLabel(group, gap.modelId);
  if (gap.obstacle.kind === 'ceiling') {
    return {
      title: 'May hit the ceiling',
      titleColor: 'warning',
      detail: `Point the phone at the ceiling above ${label ?? 'the model'}`,
    };
  }
  const prefix = label ? `${label} clears` : 'Clears';
  return {
    title: 'Under the table',
    titleColor: 'warning',
    detail: `${prefix} its top by ${formatRoomLength(gap.gapMeters, units)}. Its legs and drawers are not detected`,
  };
}

/** The verdict of the first opening whose result has this `status`. */
export function findOpeningVerdict(check, status, units) {
  const [verdict] = check.openings.flatMap(opening => {
    const result = describeOpening(opening, check, units);
    const detail = `${opening.name}, ${formatOpeningSize(opening, units)} · ${result.detail}`;
    return result.status === status
      ? {title: result.title, titleColor: result.titleColor, detail}
      : [];
  });
  return verdict;
}

/** `{noun, gapMeters, modelId}` for each wall and obstacle that carries no member. */
export function listRoomGaps({wallGaps, obstacleGaps}) {
  return [
    ...wallGaps
      .filter(({isSupporting}) => !isSupporting)
      .map(({gapMeters, modelId}) => ({
        noun: 'the wall',
        gapMeters,
        modelId,
      })),
    ...obstacleGaps
      .filter(({status}) => status !== 'supporting')
      .map(({obstacle, gapMeters, modelId}) => ({
        noun: getObstacleNoun(obstacle),
        gapMeters,
        modelId,
      })),
  ];
}
