import {MAX_DETAIL_LEVEL} from './limits.js';

/** The levels that the server builds. Each has 4 times the tolerance before it. */
export const BUILT_DETAIL_LEVELS = [
  0,
  2,
  4,
  6,
  8,
  10,
  12,
  14,
  MAX_DETAIL_LEVEL,
];

/** Above this level a part loses its topology. */
export const LAST_SHAPE_PRESERVING_LEVEL = 12;

/**
 * Returns the finest level at which `countDrawnTriangles(level)` is within
 * `triangleAllowances[level]`. The model as a whole cannot draw a finer one.
 */
export function findFinestUsefulLevel(countDrawnTriangles, triangleAllowances) {
  return (
    BUILT_DETAIL_LEVELS.find(
      level => countDrawnTriangles(level) <= triangleAllowances[level],
    ) ?? MAX_DETAIL_LEVEL
  );
}
