import {getModelLabel} from '../models';
import {
  formatClearance,
  formatWallGap,
  roundToCentimeters,
} from './measurementText';

function countCollidingParts({collidingIndices}) {
  return collidingIndices.flat().length;
}

/** The one finding that matters most, as ToolLayout's header, or null without any. */
export function summarizeFit({wallGaps, clearances}, units) {
  const isPartial = clearances.some(clearance => clearance.isPartial);
  const collision = clearances.find(countCollidingParts);
  if (collision) {
    return {
      title: 'Collision',
      titleColor: 'error',
      detail: `${countCollidingParts(collision)} parts overlap${isPartial ? ' so far…' : ', shown in red'}`,
    };
  }
  const wallGapMeters = wallGaps[0]?.gapMeters ?? Infinity;
  const [nearest] = [...clearances].sort((a, b) => a.gapMeters - b.gapMeters);
  // Nothing is reported as clear while the search can still find a collision.
  if (isPartial && roundToCentimeters(wallGapMeters) >= 0) {
    return Number.isFinite(nearest.gapMeters)
      ? {title: formatClearance(nearest, units), detail: 'Smallest gap so far…'}
      : {title: 'Checking…', detail: 'Measuring between the models'};
  }
  if (nearest && nearest.gapMeters < wallGapMeters) {
    return {
      title: `${formatClearance(nearest, units)} clear`,
      titleColor: 'positive',
      detail: 'Smallest gap between the models',
    };
  }
  if (wallGaps.length === 0) {
    return null;
  }
  const centimeters = roundToCentimeters(wallGapMeters);
  return {
    title: `${Math.abs(centimeters)} cm ${centimeters < 0 ? 'into' : 'from'} the wall`,
    titleColor: centimeters < 0 ? 'error' : 'positive',
    detail: 'An estimate from the camera',
  };
}

/** A row for each wall, named by where it is for someone at `camera`. */
export function listWallRows(wallGaps, camera) {
  return wallGaps.map(({wallId, plane, gapMeters}) => ({
    key: wallId,
    title: `${getWallName(plane.normal, camera)} (estimate)`,
    value: formatWallGap(gapMeters),
    color: roundToCentimeters(gapMeters) < 0 ? 'error' : 'label',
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

export function listClearanceRows({model, otherModels, clearances}, units) {
  return otherModels.map(({id, elementRef, placement}) => {
    const row = {key: id, title: getModelLabel(elementRef)};
    const clearance = clearances?.find(({modelId}) => modelId === id);
    if (placement.scale !== model.placement.scale) {
      return {...row, value: 'Not at the same scale', color: 'secondaryLabel'};
    }
    if (!clearance) {
      return {
        ...row,
        value: clearances ? 'Not in view' : 'Checking…',
        color: 'secondaryLabel',
      };
    }
    if (countCollidingParts(clearance) > 0) {
      return {...row, value: 'Collides', color: 'error'};
    }
    return clearance.isPartial
      ? {...row, value: 'Checking…', color: 'secondaryLabel'}
      : {...row, value: formatClearance(clearance, units)};
  });
}
