import {findFirstOccurrences} from './findFirstOccurrences.js';

/** The half-edge lies on an open boundary. */
export const NO_TWIN = -1;

/** The half-edge belongs to a triangle with two coincident corners. */
export const DEGENERATE = -2;

/** A corner is an offset into a triangle index array. */
export function getNextCorner(corner) {
  return corner % 3 === 2 ? corner - 2 : corner + 1;
}

/**
 * Half-edge `n` runs from corner `n` to the next corner of its triangle.
 * Returns each half-edge's twin: the one that runs the other way between the
 * same `gridPositions`, whichever vertices it uses.
 */
export function pairHalfEdges(indices, gridPositions) {
  const vertexPoints = findFirstOccurrences(gridPositions, 3);
  const points = new Uint32Array(indices.length);
  for (let corner = 0; corner < points.length; corner++) {
    points[corner] = vertexPoints[indices[corner]];
  }
  const edges = identifyEdges(points);

  // Unpaired half-edges of one edge form a stack, and all run the same way.
  const twins = new Int32Array(points.length).fill(NO_TWIN);
  const stackTops = twins.slice();
  const stackLinks = twins.slice();
  for (let corner = 0; corner < points.length; corner++) {
    const top = stackTops[edges[corner]];
    if (isDegenerate(points, corner - (corner % 3))) {
      twins[corner] = DEGENERATE;
    } else if (top !== NO_TWIN && points[top] !== points[corner]) {
      twins[corner] = top;
      twins[top] = corner;
      stackTops[edges[corner]] = stackLinks[top];
    } else {
      stackLinks[corner] = top;
      stackTops[edges[corner]] = corner;
    }
  }
  return twins;
}

function identifyEdges(points) {
  const keys = new Uint32Array(points.length * 2);
  for (let corner = 0; corner < points.length; corner++) {
    const endPoint = points[getNextCorner(corner)];
    keys[corner * 2] = Math.min(points[corner], endPoint);
    keys[corner * 2 + 1] = Math.max(points[corner], endPoint);
  }
  return findFirstOccurrences(keys, 2);
}

function isDegenerate(points, firstCorner) {
  const a = points[firstCorner];
  const b = points[firstCorner + 1];
  const c = points[firstCorner + 2];
  return a === b || b === c || c === a;
}
