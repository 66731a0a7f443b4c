import {DisjointSets} from '../shared/DisjointSets.js';
import {computeDotProduct} from './generateNormals.js';
import {getNextCorner, NO_TWIN, pairHalfEdges} from './pairHalfEdges.js';

const CREASE_COSINE = Math.cos((20 * Math.PI) / 180);

/** Flags the primitives in which any two triangles share a vertex. */
function findConnectedPrimitives({indices, primitiveIndices, surfaceCount}) {
  const isConnected = new Uint8Array(surfaceCount);
  const isUsed = new Uint8Array(primitiveIndices.length);
  for (let corner = 0; corner < indices.length; corner++) {
    const vertex = indices[corner];
    isConnected[primitiveIndices[vertex]] |= isUsed[vertex];
    isUsed[vertex] = 1;
  }
  return isConnected;
}

/**
 * Finds the CAD faces and edges of a merged mesh. Onshape gives each face its
 * own vertices, so a face is a group of triangles that indices connect. In a
 * primitive that shares no vertex, a face extends to the nearest creases.
 *
 * An edge lies between two faces, on an open boundary, or on a crease inside a
 * face, which is all that remains of it in a welded mesh. The seam of a
 * cylinder is none of these.
 *
 * Returns each triangle's face index, one half-edge for each edge segment, and
 * the half-edges of the open boundaries.
 */
export function findCadFaces(merged) {
  const {gridPositions, normals, primitiveIndices, indices} = merged;
  const twins = pairHalfEdges(indices, gridPositions);
  const isConnected = findConnectedPrimitives(merged);
  const vertexSets = new DisjointSets(primitiveIndices.length);
  for (let corner = 0; corner < indices.length; corner += 3) {
    vertexSets.mergeSets(indices[corner], indices[corner + 1]);
    vertexSets.mergeSets(indices[corner], indices[corner + 2]);
  }

  function canShareFace(vertexA, vertexB) {
    return isConnected[primitiveIndices[vertexA]]
      ? vertexSets.findRoot(vertexA) === vertexSets.findRoot(vertexB)
      : primitiveIndices[vertexA] === primitiveIndices[vertexB];
  }

  function isContinuous(cornerA, cornerB) {
    const vertexA = indices[cornerA];
    const vertexB = indices[cornerB];
    return (
      vertexA === vertexB ||
      (canShareFace(vertexA, vertexB) &&
        computeDotProduct(normals, vertexA, vertexB) > CREASE_COSINE)
    );
  }

  const edgeCorners = [];
  const openCorners = [];
  for (let corner = 0; corner < indices.length; corner++) {
    const twin = twins[corner];
    if (twin === NO_TWIN) {
      edgeCorners.push(corner);
      openCorners.push(corner);
    }
    if (twin < corner) {
      continue;
    }
    // One continuous end suffices, because normals differ at a cone's apex.
    if (
      isContinuous(corner, getNextCorner(twin)) ||
      isContinuous(twin, getNextCorner(corner))
    ) {
      vertexSets.mergeSets(indices[corner], indices[twin]);
    } else {
      edgeCorners.push(corner);
    }
  }
  return {...labelTriangles(indices, vertexSets), edgeCorners, openCorners};
}

/** Numbers the faces in the order of their first triangles. */
function labelTriangles(indices, vertexSets) {
  const facesByRoot = new Int32Array(vertexSets.parents.length).fill(-1);
  const triangleFaces = new Uint32Array(indices.length / 3);
  let faceCount = 0;
  for (let triangle = 0; triangle < triangleFaces.length; triangle++) {
    const root = vertexSets.findRoot(indices[triangle * 3]);
    if (facesByRoot[root] < 0) {
      facesByRoot[root] = faceCount++;
    }
    triangleFaces[triangle] = facesByRoot[root];
  }
  return {triangleFaces, faceCount};
}
