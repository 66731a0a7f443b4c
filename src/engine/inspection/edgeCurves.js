import {Vector3} from 'three';
import {getVertexPoint} from '../model';

// A sharper turn between two segments is a corner, not a tessellated curve.
const MAX_TURN_RADIANS = (50 * Math.PI) / 180;

const graphByGeometry = new WeakMap();

/** Equal for vertices at one position: each CAD face has vertices of its own. */
function getPositionKey({vertices}, vertexIndex) {
  const offset = vertexIndex * 4;
  return (
    (vertices[offset] * 65536 + vertices[offset + 1]) * 65536 +
    vertices[offset + 2]
  );
}

/** Maps a position key to `{key, vertexIndex, neighbors}` along the CAD edges. */
function getEdgeGraph(geometry) {
  if (!graphByGeometry.has(geometry)) {
    const nodes = new Map();
    const getNode = vertexIndex => {
      const key = getPositionKey(geometry, vertexIndex);
      if (!nodes.has(key)) {
        nodes.set(key, {key, vertexIndex, neighbors: []});
      }
      return nodes.get(key);
    };
    for (let i = 0; i < geometry.edgeIndices.length; i += 2) {
      const start = getNode(geometry.edgeIndices[i]);
      const end = getNode(geometry.edgeIndices[i + 1]);
      if (start !== end && !start.neighbors.includes(end)) {
        start.neighbors.push(end);
        end.neighbors.push(start);
      }
    }
    graphByGeometry.set(geometry, nodes);
  }
  return graphByGeometry.get(geometry);
}

/**
 * The CAD edges around the face with the vertices `vertexStart` to `vertexEnd`,
 * each as vertex indices from corner to corner. A closed curve ends on its
 * first vertex.
 */
export function listFaceCurves(geometry, vertexStart, vertexEnd) {
  const graph = getEdgeGraph(geometry);
  const faceNodes = new Set();
  for (let vertexIndex = vertexStart; vertexIndex < vertexEnd; vertexIndex++) {
    faceNodes.add(graph.get(getPositionKey(geometry, vertexIndex)));
  }
  faceNodes.delete(undefined);
  const corners = new Set(
    [...faceNodes].filter(node => isCorner(geometry, node)),
  );
  const tracedSegments = new Set();
  const curves = [];

  function traceCurve(start, second) {
    const nodes = [start];
    let node = second;
    while (faceNodes.has(node)) {
      const previous = nodes[nodes.length - 1];
      tracedSegments.add(getSegmentKey(previous, node));
      nodes.push(node);
      if (node === start || corners.has(node)) {
        curves.push(nodes.map(({vertexIndex}) => vertexIndex));
        return;
      }
      node = node.neighbors.find(neighbor => neighbor !== previous);
    }
  }

  // What is left after the corners are loops without one, such as circles.
  for (const node of [...corners, ...faceNodes]) {
    for (const neighbor of node.neighbors) {
      if (!tracedSegments.has(getSegmentKey(node, neighbor))) {
        traceCurve(node, neighbor);
      }
    }
  }
  return curves;
}

function getSegmentKey({vertexIndex: a}, {vertexIndex: b}) {
  return a < b ? `${a}-${b}` : `${b}-${a}`;
}

function isCorner(geometry, {vertexIndex, neighbors}) {
  if (neighbors.length !== 2) {
    return true;
  }
  const point = getVertexPoint(geometry, vertexIndex);
  const [before, after] = neighbors.map(node =>
    getVertexPoint(geometry, node.vertexIndex),
  );
  const incoming = new Vector3().subVectors(point, before);
  return incoming.angleTo(after.sub(point)) > MAX_TURN_RADIANS;
}
