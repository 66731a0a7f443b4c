import {sortBy} from 'es-toolkit/array';
import {Box3, Vector3} from 'three';
import {getBoxDistance} from './distanceBounds';
import {measureConvexGap} from './measureConvexGap';
import {
  getLeafRange,
  getLeftChild,
  getNodeBounds,
  getRightChild,
  isLeafNode,
} from './storedTree';

// Without it, every triangle of a face that is parallel to the solid would be tested.
export const GAP_TOLERANCE_METERS = 5e-4;

/** An intersection is never skipped, however small the gap found so far. */
function canImprove(minGapMeters, {gapMeters}) {
  return minGapMeters === 0
    ? gapMeters > 0
    : minGapMeters < gapMeters - GAP_TOLERANCE_METERS;
}

function listNodeCorners(part, offset) {
  const bounds = getNodeBounds(part.geometry);
  return [0, 1, 2, 3, 4, 5, 6, 7].map(bits =>
    new Vector3(
      bounds[offset + (bits & 1 ? 3 : 0)],
      bounds[offset + (bits & 2 ? 4 : 1)],
      bounds[offset + (bits & 4 ? 5 : 2)],
    ).applyMatrix4(part.getFrame().fromGrid),
  );
}

function* searchPart(part, corners, previousNearest) {
  const {geometry} = part;
  const createNode = offset => ({
    offset,
    minGapMeters: measureConvexGap(listNodeCorners(part, offset), corners)
      .gapMeters,
  });
  let nearest = previousNearest;
  const stack = [createNode(0)];
  while (stack.length > 0) {
    yield;
    const {offset, minGapMeters} = stack.pop();
    if (!canImprove(minGapMeters, nearest)) {
      continue;
    }
    if (!isLeafNode(geometry, offset)) {
      const children = [getLeftChild(offset), getRightChild(geometry, offset)];
      stack.push(
        ...sortBy(children.map(createNode), ['minGapMeters']).reverse(),
      );
      continue;
    }
    const {start, end} = getLeafRange(geometry, offset);
    for (let triangleIndex = start; triangleIndex < end; triangleIndex++) {
      const triangle = [0, 1, 2].map(corner =>
        part.getVertex(geometry.indices[triangleIndex * 3 + corner]),
      );
      const gap = measureConvexGap(triangle, corners);
      if (gap.gapMeters < nearest.gapMeters) {
        nearest = {...gap, part};
      }
    }
  }
  return nearest;
}

/**
 * A generator that measures from PlacedParts to the convex solid with these `corners`.
 * Returns the result of measureConvexGap with the nearest `part`. `gapMeters` is 0
 * also if a part encloses the solid, and Infinity without parts or corners.
 */
export function* findConvexGap(parts, corners) {
  const bounds = new Box3().setFromPoints(corners);
  const candidates = parts
    .map(part => ({part, minGapMeters: getBoxDistance(part.box, bounds)}))
    .sort((a, b) => a.minGapMeters - b.minGapMeters);
  let nearest = {gapMeters: Infinity, points: null, part: null};
  for (const {part, minGapMeters} of candidates) {
    if (!canImprove(minGapMeters, nearest)) {
      break;
    }
    if (part.containsPoint(corners[0])) {
      return {gapMeters: 0, points: [corners[0], corners[0]], part};
    }
    nearest = yield* searchPart(part, corners, nearest);
  }
  return nearest;
}
