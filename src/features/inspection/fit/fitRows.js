import {getModelLabel} from '../../models';
import {formatCount, formatSize} from '../../preferences';
import {formatClearance, formatWallGap, isThroughWall} from './fitText';

// The rows of Fit check, as DetailRows takes them.

/** A row for each wall, named by where it is for someone at `camera`. */
export function listWallRows(wallGaps, camera, units) {
  return wallGaps.map(wallGap => ({
    key: wallGap.wallId,
    title: getWallName(wallGap.plane.normal, camera),
    value: formatWallGap(wallGap, units),
    color: isThroughWall(wallGap) ? 'error' : 'label',
  }));
}

function getWallName(normal, {matrixWorld: {elements}}) {
  const [rightX, , rightZ] = elements;
  const rightward = normal.x * rightX + normal.z * rightZ;
  const backward = normal.z * rightX - normal.x * rightZ;
  if (Math.abs(rightward) > Math.abs(backward)) {
    return rightward > 0 ? 'Left wall' : 'Right wall';
  }
  return backward > 0 ? 'Wall ahead' : 'Wall behind you';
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
    checkedCount < totalCount
      ? `${checkedCount.toLocaleString('en-US')} of `
      : '';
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
