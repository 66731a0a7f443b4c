import {findFirstOccurrences} from './findFirstOccurrences.js';

/** The half-edge lies on an open boundary. */
export const NO_TWIN = -1;

/** The half-edge belongs to a triangle with two coincident corners. */
const DEGENERATE = -2;
const LIST_END = -1;

/** A corner is an offset into a triangle index array. */
export function getNextCorner(corner) {
  return corner % 3 === 2 ? corner - 2 : corner + 1;
}

/**
 * Half-edge `n` runs from corner `n` to the next corner of its triangle.
 * Returns each half-edge's twin: the one that runs the other way between the
 * same `gridPositions`, whichever vertices it uses. It is negative if absent.
 */
export function pairHalfEdges(indices, gridPositions) {
  const vertexPoints = findFirstOccurrences(gridPositions, 3);
  const points = new Int32Array(indices.length);
  for (let corner = 0; corner < points.length; corner++) {
    points[corner] = vertexPoints[indices[corner]];
  }

  // A chained hash table of the half-edges that are not paired yet. The hash
  // keeps neighbouring edges in neighbouring memory.
  const listHeads = new Int32Array(vertexPoints.length * 3).fill(LIST_END);
  const listLinks = new Int32Array(points.length);
  const twins = new Int32Array(points.length).fill(NO_TWIN);

  function removeHalfEdge(start, end) {
    const bucket = start * 2 + end;
    let previous = LIST_END;
    let corner = listHeads[bucket];
    while (corner !== LIST_END && points[corner] !== start) {
      previous = corner;
      corner = listLinks[corner];
    }
    if (corner === LIST_END) {
      return NO_TWIN;
    }
    if (previous === LIST_END) {
      listHeads[bucket] = listLinks[corner];
    } else {
      listLinks[previous] = listLinks[corner];
    }
    return corner;
  }

  function addHalfEdge(corner, start, end) {
    const twin = removeHalfEdge(end, start);
    if (twin === NO_TWIN) {
      listLinks[corner] = listHeads[start * 2 + end];
      listHeads[start * 2 + end] = corner;
    } else {
      twins[corner] = twin;
      twins[twin] = corner;
    }
  }

  for (let corner = 0; corner < points.length; corner += 3) {
    const a = points[corner];
    const b = points[corner + 1];
    const c = points[corner + 2];
    if (a === b || b === c || c === a) {
      twins.fill(DEGENERATE, corner, corner + 3);
    } else {
      addHalfEdge(corner, a, b);
      addHalfEdge(corner + 1, b, c);
      addHalfEdge(corner + 2, c, a);
    }
  }
  return twins;
}
