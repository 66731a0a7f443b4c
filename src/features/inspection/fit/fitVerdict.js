import {minBy, sumBy} from 'es-toolkit';
import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {formatCount} from '../../preferences';
import {formatRoomLength} from '../room/roomText';
import {formatClearance} from './fitText';
import {
  findOpeningVerdict,
  findRoomCollision,
  findUnseenVolume,
  listRoomGaps,
} from './roomVerdicts';

// A smaller gap reads as 0.0 mm.
const MIN_GAP_METERS = 5e-5;

// By the `status` of useFullGeometries.
const UNCERTAIN_DETAILS = {
  idle: 'The parts are too close to tell',
  loading: 'Loading the nearest parts in full detail…',
  failed: 'Full detail did not load. Trying again soon',
  offline: 'Go online to check the nearest parts in full detail',
};

/** The number of distinct parts in the field `name` of the clearances. */
function countParts(clearances, name) {
  const ownIndices = new Set(
    clearances.flatMap(clearance => clearance[name][0]),
  );
  return (
    ownIndices.size + sumBy(clearances, clearance => clearance[name][1].length)
  );
}

function describeChecked({wallGaps, obstacleGaps, clearances, openings}) {
  const countObstacles = kind =>
    obstacleGaps.filter(({obstacle}) => obstacle.kind === kind).length;
  const subjects = [
    [wallGaps.length, 'wall'],
    [countObstacles('table'), 'table'],
    [countObstacles('ceiling'), 'ceiling'],
    [countObstacles('box'), 'obstacle'],
    [clearances.length, 'other model'],
    [openings.length, 'opening'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  const isEstimate = wallGaps.length + obstacleGaps.length > 0;
  return `Checked: ${subjects.join(', ')}${isEstimate ? ' · estimate' : ''}`;
}

function findFailure(check, units) {
  const {clearances} = check;
  const collidingCount = countParts(clearances, 'collidingIndices');
  if (collidingCount > 0) {
    const isPartial = clearances.some(clearance => clearance.isPartial);
    const hasMore =
      clearances.some(clearance => !clearance.isComplete) ||
      countParts(clearances, 'suspectedIndices') > 0;
    const text = `${formatCount(collidingCount, 'part')} overlap`;
    return {
      title: 'Collision',
      titleColor: 'error',
      detail: isPartial
        ? `${text} so far…`
        : `${hasMore ? 'At least ' : ''}${text}, shown in red`,
    };
  }
  const title = findRoomCollision(check, units);
  return title
    ? {title, titleColor: 'error', detail: describeChecked(check)}
    : findOpeningVerdict(check, 'failing', units);
}

/** Nothing is reported as clear while a search can still find a collision. */
function findProgress({clearances, isMeasuring}, units) {
  const nearest = minBy(clearances, clearance => clearance.gapMeters);
  if (clearances.some(clearance => clearance.isPartial)) {
    return Number.isFinite(nearest.gapMeters)
      ? {title: formatClearance(nearest, units), detail: 'Smallest gap so far…'}
      : {title: 'Checking…', detail: 'Measuring between the models'};
  }
  return isMeasuring
    ? {title: 'Checking…', detail: 'Measuring the gaps'}
    : null;
}

function findUncertainty({
  wallGaps,
  obstacleGaps,
  clearances,
  partCounts,
  unloadedModelCount,
  detailStatus,
}) {
  const missingCount =
    partCounts.missingCount +
    sumBy(clearances, clearance => clearance.partCounts.missingCount);
  const isUncertain =
    clearances.some(clearance => !clearance.isCertain) ||
    [...wallGaps, ...obstacleGaps].some(gap => gap.reducedIndices.length > 0);
  const detail = [
    missingCount > 0 &&
      `${formatCount(missingCount, 'part')} not loaded, so not checked`,
    unloadedModelCount > 0 &&
      `${formatCount(unloadedModelCount, 'model')} not loaded, so not checked`,
    isUncertain && UNCERTAIN_DETAILS[detailStatus],
  ].find(Boolean);
  return detail && {title: 'Not sure it fits', titleColor: 'warning', detail};
}

function describeSmallestGap(check, units) {
  const roomGap = minBy(listRoomGaps(check), gap => gap.gapMeters);
  const roomGapMeters = roomGap?.gapMeters ?? Infinity;
  // The contact of a mount is intended, so it does not hide a gap to the room.
  const clearances = check.clearances.filter(
    ({modelId}) => !roomGap || !check.mountedModelIds.includes(modelId),
  );
  const nearest = minBy(clearances, clearance => clearance.gapMeters);
  const verdict = {titleColor: 'positive', detail: describeChecked(check)};
  if (roomGapMeters < ROOM_TOLERANCE_METERS) {
    return {
      ...verdict,
      title: `Right at ${roomGap.noun}`,
      titleColor: 'warning',
    };
  }
  if (!nearest || roomGapMeters < nearest.gapMeters) {
    return {
      ...verdict,
      title: `Fits, with ${formatRoomLength(roomGapMeters, units)} to spare`,
    };
  }
  const title =
    nearest.gapMeters < MIN_GAP_METERS
      ? 'Touching, no overlap'
      : `${formatClearance(nearest, units)} clear`;
  return {...verdict, title};
}

/**
 * The highest-priority finding, as ToolLayout's header, or null if there is nothing to
 * check against. `fitCheck` is the result of useFitCheck, with the `unloadedModelCount`
 * and the `mountedModelIds` of the model's parent and children.
 */
export function getFitVerdict(fitCheck, units) {
  const {wallGaps, obstacleGaps, clearances, openings, passages} = fitCheck;
  const check = {
    ...fitCheck,
    wallGaps: wallGaps ?? [],
    obstacleGaps: obstacleGaps ?? [],
    clearances: clearances ?? [],
    isMeasuring:
      !clearances ||
      (fitCheck.canMeasureRoom && !wallGaps) ||
      (openings.length > 0 && !passages),
  };
  const verdict = findFailure(check, units) ?? findProgress(check, units);
  if (verdict) {
    return verdict;
  }
  const uncertainOpening = findOpeningVerdict(check, 'uncertain', units);
  if (listRoomGaps(check).length + check.clearances.length === 0) {
    return (
      uncertainOpening ?? findOpeningVerdict(check, 'passing', units) ?? null
    );
  }
  return (
    findUncertainty(check) ??
    findUnseenVolume(check, units) ??
    uncertainOpening ??
    describeSmallestGap(check, units)
  );
}
