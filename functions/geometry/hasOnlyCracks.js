import {Vector3} from 'three';
import {DisjointSets} from '../shared/DisjointSets.js';
import {getNextCorner} from './pairHalfEdges.js';

// The widest crack in a recorded export is 0.009 mm.
const CRACK_WIDTH_METERS = 0.00002;
const MIN_CRACK_WIDTH_STEPS = 2;
const CELL_STRIDES = new Vector3(1, 2 ** 16, 2 ** 32);
const NEIGHBOR_CELL_OFFSETS = [-1, 0, 1].flatMap(x =>
  [-1, 0, 1].flatMap(y => [-1, 0, 1].map(z => CELL_STRIDES.dot({x, y, z}))),
);

/** Returns, for each point, the index of a representative within `distance`. */
function weldPoints(points, distance) {
  const indicesByCell = new Map();
  return points.map((point, index) => {
    const cell = point.clone().divideScalar(distance).floor().dot(CELL_STRIDES);
    for (const offset of NEIGHBOR_CELL_OFFSETS) {
      const match = indicesByCell
        .get(cell + offset)
        ?.find(other => points[other].distanceTo(point) <= distance);
      if (match !== undefined) {
        return match;
      }
    }
    indicesByCell.set(cell, [...(indicesByCell.get(cell) ?? []), index]);
    return index;
  });
}

/** Lists the `[start, end]` segments that no opposite segment cancels. */
function listUnpairedSegments(endpoints) {
  const segmentsByKey = new Map();
  for (let offset = 0; offset < endpoints.length; offset += 2) {
    const [start, end] = endpoints.slice(offset, offset + 2);
    if (start !== end && !segmentsByKey.get(`${end} ${start}`)?.pop()) {
      const key = `${start} ${end}`;
      segmentsByKey.set(key, [...(segmentsByKey.get(key) ?? []), [start, end]]);
    }
  }
  return [...segmentsByKey.values()].flat();
}

/**
 * Whether the half-edges `openCorners` bound only hairline cracks: two faces
 * whose vertices nearly coincide, or a loop that encloses almost no area, as at
 * a T-junction. It is true without open half-edges.
 */
export function hasOnlyCracks(merged, openCorners, quantizationStep) {
  const {gridPositions, indices} = merged;
  const crackWidth = Math.max(
    CRACK_WIDTH_METERS / quantizationStep,
    MIN_CRACK_WIDTH_STEPS,
  );
  const points = openCorners
    .flatMap(corner => [corner, getNextCorner(corner)])
    .map(corner => new Vector3().fromArray(gridPositions, indices[corner] * 3));
  const segments = listUnpairedSegments(weldPoints(points, crackWidth));

  const loopSets = new DisjointSets(points.length);
  segments.forEach(([start, end]) => loopSets.mergeSets(start, end));
  const loops = new Map();
  for (const [start, end] of segments) {
    const root = loopSets.findRoot(start);
    const loop = loops.get(root) ?? {areaVector: new Vector3(), length: 0};
    loop.areaVector.addScaledVector(
      points[start].clone().cross(points[end]),
      0.5,
    );
    loop.length += points[start].distanceTo(points[end]);
    loops.set(root, loop);
  }
  return [...loops.values()].every(
    ({areaVector, length}) => areaVector.length() <= (crackWidth * length) / 2,
  );
}
