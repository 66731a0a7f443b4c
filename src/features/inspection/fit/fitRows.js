import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {getModelLabel} from '../../models';
import {formatCount, formatInteger, formatSize} from '../../preferences';
import {
  describeObstacleGap,
  formatClearance,
  formatWallGap,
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

/** A row for each wall, named by where it is for someone at `camera`. */
export function listWallRows(wallGaps, camera, units) {
  return wallGaps.map(wallGap => ({
    key: wallGap.wallId,
    title:
      wallGap.name ??
      WALL_NAMES[getSide(wallGap.plane.normal.clone().negate(), camera)],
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
export function listObstacleRows(obstacleGaps, camera, units) {
  return obstacleGaps.map(gap => ({
    key: gap.obstacle.id,
    title: getObstacleName(gap, camera),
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
  return clearance.suspectedIndices[0].length > 0
    ? {value: 'May collide', color: 'warning'}
    : {value: formatClearance(clearance, units)};
}

function describeUnchecked(otherModel, {model, clearances}) {
  if (otherModel.placement.scale !== model.placement.scale) {
    return 'Not at the same scale';
  }
  if (!otherModel.sizeMeters) {
    return 'Not loaded';
  }
  return clearances?.every(clearance => !clearance.isPartial)
    ? 'Not in view'
    : 'Checking…';
}

export function listClearanceRows({model, otherModels, clearances}, units) {
  return otherModels.map(otherModel => {
    const clearance = clearances?.find(
      ({modelId}) => modelId === otherModel.id,
    );
    const row = {
      key: otherModel.id,
      title: getModelLabel(otherModel.elementRef),
    };
    return clearance
      ? {...row, ...describeClearance(clearance, units)}
      : {
          ...row,
          value: describeUnchecked(otherModel, {model, clearances}),
          color: 'secondaryLabel',
        };
  });
}

/** States which of the model's parts were checked, and in which arrangement. */
export function listScopeRows(
  {checkedCount, missingCount, hiddenCount},
  {isAsShown},
) {
  const totalCount =
    checkedCount + missingCount + (isAsShown ? hiddenCount : 0);
  const share =
    checkedCount < totalCount ? `${formatInteger(checkedCount)} of ` : '';
  const scopeRow = {
    title: isAsShown ? 'Checked as arranged' : 'Whole model, assembled',
    value: share + formatCount(totalCount, 'part'),
    color: missingCount > 0 ? 'warning' : 'label',
  };
  const hiddenRow = {
    title: 'Hidden in Onshape',
    value: `${formatCount(hiddenCount, 'part')} left out`,
  };
  return isAsShown || hiddenCount === 0 ? [scopeRow] : [scopeRow, hiddenRow];
}

export function listSizeRows({sizeMeters, placement: {upAxis}}, units) {
  const footprint = sizeMeters.filter(
    (size, axis) => !upAxis.endsWith('xyz'[axis]),
  );
  return [
    {title: 'Overall size', value: formatSize(sizeMeters, units)},
    {title: 'Footprint', value: formatSize(footprint, units)},
  ];
}
