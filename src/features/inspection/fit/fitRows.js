import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {getModelLabel} from '../../models';
import {formatCount, formatInteger, formatSize} from '../../preferences';
import {getMemberLabel} from './fitGroup';
import {
  describeObstacleGap,
  formatClearance,
  formatWallGap,
  isMountContact,
  isThroughWall,
} from './fitText';
import {describeOpening, formatOpeningSize} from './passageText';

// The rows of Fit check, as DetailRows takes them.

const WALL_NAMES = {
  left: 'Left wall',
  right: 'Right wall',
  ahead: 'Wall ahead',
  behind: 'Wall behind you',
};
const TABLE_NAMES = {
  left: 'Table on the left',
  right: 'Table on the right',
  ahead: 'Table behind it',
  behind: 'Table in front',
};

/** In a group, `name` is followed by the member `modelId` that its gap starts from. */
function formatGapTitle(name, group, modelId) {
  const label = getMemberLabel(group, modelId);
  return label ? `${name} to ${label}` : name;
}

function getWallName({name, plane}, camera) {
  return name ?? WALL_NAMES[getSide(plane.normal.clone().negate(), camera)];
}

/** A row for each wall, named by where it is for someone at `camera`. */
export function listWallRows({group, wallGaps}, camera, units) {
  return wallGaps.map(wallGap => ({
    key: wallGap.wallId,
    title: formatGapTitle(getWallName(wallGap, camera), group, wallGap.modelId),
    value: formatWallGap(wallGap, units),
    color: isThroughWall(wallGap) ? 'error' : 'label',
  }));
}

/** Where a world direction points for someone at `camera`. */
function getSide({x, z}, {matrixWorld: {elements}}) {
  const [rightX, , rightZ] = elements;
  const rightward = x * rightX + z * rightZ;
  const backward = z * rightX - x * rightZ;
  if (Math.abs(rightward) > Math.abs(backward)) {
    return rightward > 0 ? 'right' : 'left';
  }
  return backward > 0 ? 'behind' : 'ahead';
}

function getObstacleName(
  {obstacle: {kind, name}, points: [start, end]},
  camera,
) {
  if (kind !== 'table') {
    return name ?? 'Ceiling';
  }
  const offset = end.clone().sub(start);
  const isBeside = Math.hypot(offset.x, offset.z) > ROOM_TOLERANCE_METERS;
  return isBeside ? TABLE_NAMES[getSide(offset, camera)] : 'Table';
}

/** A row for each ObstacleGap. A table is named by where it is from the model. */
export function listObstacleRows({group, obstacleGaps}, camera, units) {
  return obstacleGaps.map(gap => ({
    key: gap.obstacle.id,
    title: formatGapTitle(getObstacleName(gap, camera), group, gap.modelId),
    ...describeObstacleGap(gap, units),
  }));
}

/** For each opening, a row with its result and one with its margin. */
export function listOpeningRows(fitCheck, units) {
  return fitCheck.openings.flatMap(opening => {
    const {title, titleColor, marginRow} = describeOpening(
      opening,
      fitCheck,
      units,
    );
    const row = {
      key: opening.id,
      title: `${opening.name}, ${formatOpeningSize(opening, units)}`,
      value: title,
      color: titleColor,
    };
    return marginRow ? [row, {...marginRow, key: `${opening.id}/margin`}] : row;
  });
}

function describeClearance(clearance, units) {
  if (clearance.collidingIndices[0].length > 0) {
    return {value: 'Collides', color: 'error'};
  }
  if (clearance.isPartial) {
    return {value: 'Checking…', color: 'secondaryLabel'};
  }
  if (clearance.suspectedIndices[0].length > 0) {
    return {value: 'May collide', color: 'warning'};
  }
  return {
    value: isMountContact(clearance)
      ? 'Mounted'
      : formatClearance(clearance, units),
  };
}

function describeUnchecked(otherModel, model, {clearances, isMeasuring}) {
  if (otherModel.placement.scale !== model.placement.scale) {
    return 'Not at the same scale';
  }
  if (!otherModel.sizeMeters) {
    return 'Not loaded';
  }
  return isMeasuring || clearances.some(clearance => clearance.isPartial)
    ? 'Checking…'
    : 'Not in view';
}

/** A row for each measured pair of `models`, and for each other model that is in none. */
export function listClearanceRows(fitCheck, {model, models}, units) {
  const {group, clearances} = fitCheck;
  const getLabel = modelId =>
    getModelLabel(models.find(({id}) => id === modelId).elementRef);
  const pairedIds = clearances.flatMap(clearance => clearance.modelIds);
  const pairRows = clearances.map(clearance => {
    const [memberId, otherId] = clearance.modelIds;
    return {
      key: `${memberId}/${otherId}`,
      title: formatGapTitle(getLabel(otherId), group, memberId),
      ...describeClearance(clearance, units),
    };
  });
  const uncheckedRows = models
    .filter(({id}) => id !== model.id && !pairedIds.includes(id))
    .map(otherModel => ({
      key: otherModel.id,
      title: getLabel(otherModel.id),
      value: describeUnchecked(otherModel, model, fitCheck),
      color: 'secondaryLabel',
    }));
  return [...pairRows, ...uncheckedRows];
}

/** States which parts of `modelCount` models were checked, and in which arrangement. */
export function listScopeRows(
  {checkedCount, missingCount, hiddenCount},
  {isAsShown, modelCount = 1},
) {
  const totalCount =
    checkedCount + missingCount + (isAsShown ? hiddenCount : 0);
  const share =
    checkedCount < totalCount ? `${formatInteger(checkedCount)} of ` : '';
  const subject = modelCount > 1 ? `${modelCount} whole models` : 'Whole model';
  const scopeRow = {
    title: isAsShown ? 'Checked as arranged' : `${subject}, assembled`,
    value: share + formatCount(totalCount, 'part'),
    color: missingCount > 0 ? 'warning' : 'label',
  };
  const hiddenRow = {
    title: 'Hidden in Onshape',
    value: `${formatCount(hiddenCount, 'part')} left out`,
  };
  return isAsShown || hiddenCount === 0 ? [scopeRow] : [scopeRow, hiddenRow];
}

/** The size of `model` alone. In a group, the titles name it. */
export function listSizeRows({group}, model, units) {
  const {id, sizeMeters, placement} = model;
  const footprint = sizeMeters.filter(
    (size, axis) => !placement.upAxis.endsWith('xyz'[axis]),
  );
  const label = getMemberLabel(group, id);
  return [
    {
      title: label ? `Size of ${label}` : 'Overall size',
      value: formatSize(sizeMeters, units),
    },
    {
      title: label ? `Footprint of ${label}` : 'Footprint',
      value: formatSize(footprint, units),
    },
  ];
}
