import {formatLength} from '../../preferences';

// Tracking is good to about this, so a smaller gap or overlap is contact with the wall.
export const WALL_TOLERANCE_METERS = 0.01;

const WALL_GAP_UNITS = {
  mm: {name: 'cm', meters: 0.01, step: 1},
  in: {name: 'in', meters: 0.0254, step: 0.5},
};

/** The size of a wall gap, to the digits that tracking gives: "5 cm" or "2.5 in". */
export function formatWallDistance(gapMeters, units) {
  const {name, meters, step} = WALL_GAP_UNITS[units];
  return `${Math.round(Math.abs(gapMeters) / meters / step) * step} ${name}`;
}

export function isThroughWall({gapMeters}) {
  return gapMeters <= -WALL_TOLERANCE_METERS;
}

export function formatWallGap(wallGap, units) {
  return `≈ ${formatWallDistance(wallGap.gapMeters, units)}${isThroughWall(wallGap) ? ' into the wall' : ''}`;
}

/** The gap of a Clearance. */
export function formatClearance({gapMeters, isApproximate}, units) {
  return `${isApproximate ? '≈ ' : ''}${formatLength(gapMeters, units)}`;
}
