import {makeCompound, makeVertex, measureDistanceBetween} from 'replicad';
import {queryKernel} from './loadKernelPart.js';

/**
 * Resolves with 'inside', 'outside' or 'boundary' for each of `partPoints` (metres)
 * and the solid of `design`. The boundary extends `marginMeters` to either side.
 */
export function classifyPoints(design, partPoints, marginMeters) {
  const points = partPoints.map(point =>
    point.toArray().map(meters => meters * 1000),
  );
  return queryKernel([design], {points, marginMeters}, shape => {
    const [solid] = shape.solids;
    const boundary = makeCompound(shape.faces);
    return points.map(makeVertex).map(vertex => {
      if (measureDistanceBetween(vertex, boundary) < marginMeters * 1000) {
        return 'boundary';
      }
      return measureDistanceBetween(vertex, solid) === 0 ? 'inside' : 'outside';
    });
  });
}
