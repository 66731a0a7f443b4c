import {difference, minBy, sumBy, uniq} from 'es-toolkit';
import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {formatCount} from '../../preferences';
import {formatRoomLength} from '../room/roomText';
import {listClearanceParts} from './clearanceParts';
import {getMemberLabel} from './fitGroup';
import {formatClearance, isMountContact} from './fitText';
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

function countParts(clearances, fieldName) {
  return sumBy(
    listClearanceParts(clearances, fieldName),
    ({partIndices}) => partIndices.length,
  );
}

function describeChecked(check) {
  const {group, wallGaps, obstacleGaps, clearances, openings} = check;
  const memberIds = group.members.map(member => member.modelId);
  const pairedIds = uniq(clearances.flatMap(clearance => clearance.modelIds));
  const countObstacles = kind =>
    obstacleGaps.filter(({obstacle}) => obstacle.kind === kind).length;
  const subjects = [
    [memberIds.length > 1 ? memberIds.length : 0, 'mounted model'],
    [wallGaps.length, 'wall'],
    [countObstacles('table'), 'table'],
    [countObstacles('ceiling'), 'ceiling'],
    [countObstacles('box'), 'obstacle'],
    [difference(pairedIds, memberIds).length, 'other model'],
    [openings.length, 'opening'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  const isEstimate = wallGaps.length + obstacleGaps.length > 0;
  return `Checked: ${subjects.join(', ')}${isEstimate ? ' · estimate' : ''}`;
}

/** The Checked line. In a group, it follows the name of the member that `predicate` is about. */
function describeFinding(check, modelId, predicate) {
  const label = getMemberLabel(check.group, modelId);
  const checkedText = describeChecked(check);
  return label ? `${label} ${predicate}. ${checkedText}` : checkedText;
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
  const collision = findRoomCollision(check, units);
  return collision
    ? {
        title: collision.title,
        titleColor: 'error',
        detail: describeFinding(check, collision.modelId, 'collides'),
      }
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
  group,
  reducedParts,
  clearances,
  missingPartCount,
  unloadedModelCount,
  detailStatus,
}) {
  const isUncertain =
    clearances.some(clearance => !clearance.isCertain) ||
    reducedParts.length > 0;
  const detail = [
    missingPartCount > 0 &&
      `${formatCount(missingPartCount, 'part')} not loaded, so not checked`,
    group.exclusionText,
    unloadedModelCount > 0 &&
      `${formatCount(unloadedModelCount, 'model')} not loaded, so not checked`,
    isUncertain && UNCERTAIN_DETAILS[detailStatus],
  ].find(Boolean);
  return detail && {title: 'Not sure it fits', titleColor: 'warning', detail};
}

function describeRoomGap(check, {noun, gapMeters, modelId}, units) {
  const detail = describeFinding(check, modelId, 'is nearest');
  return gapMeters < ROOM_TOLERANCE_METERS
    ? {title: `Right at ${noun}`, titleColor: 'warning', detail}
    : {
        title: `Fits, with ${formatRoomLength(gapMeters, units)} to spare`,
        titleColor: 'positive',
        detail,
      };
}

function describeModelGap(check, clearance, units) {
  const {gapMeters, modelIds} = clearance;
  const otherMember = check.group.members.find(
    member => member.modelId === modelIds[1],
  );
  return {
    title:
      gapMeters < MIN_GAP_METERS
        ? 'Touching, no overlap'
        : `${formatClearance(clearance, units)} clear`,
    titleColor: 'positive',
    detail: describeFinding(
      check,
      modelIds[0],
      otherMember ? `is nearest to ${otherMember.label}` : 'is nearest',
    ),
  };
}

/**
 * The highest-priority finding, as ToolLayout's header, or null if there is nothing to
 * check against. `check` is the result of useFitCheck, with the `unloadedModelCount`.
 */
export function getFitVerdict(check, units) {
  const verdict = findFailure(check, units) ?? findProgress(check, units);
  if (verdict) {
    return verdict;
  }
  const openingWarning =
    findOpeningVerdict(check, 'uncertain', units) ??
    findOpeningVerdict(check, 'separable', units);
  // The certain contact of a mount is intended, so it hides no other finding.
  const smallestGap = minBy(
    [
      ...check.clearances.filter(
        clearance => !(isMountContact(clearance) && clearance.isCertain),
      ),
      ...listRoomGaps(check),
    ],
    gap => gap.gapMeters,
  );
  if (!smallestGap) {
    return (
      openingWarning ?? findOpeningVerdict(check, 'passing', units) ?? null
    );
  }
  const describeGap = smallestGap.noun ? describeRoomGap : describeModelGap;
  return (
    findUncertainty(check) ??
    findUnseenVolume(check, units) ??
    openingWarning ??
    describeGap(check, smallestGap, units)
  );
}
