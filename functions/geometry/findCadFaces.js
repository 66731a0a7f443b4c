import {DisjointSets} from './DisjointSets.js';
import {computeDotProduct} from './generateNormals.js';
import {
  DEGENERATE,
  getNextCorner,
  NO_TWIN,
  pairHalfEdges,
} from './pairHalfEdges.js';

const CREASE_COSINE = Math.cos((20 * Math.PI) / 180);

/**
 * Finds the CAD faces and edges of a merged mesh. An edge lies between two
 * primitives, on an open boundary, or on a crease inside a primitive, which is
 * all that remains of it when an export has merged its faces. The seam of a
 * cylinder is none of these.
 *
 * Returns each triangle's face index, and one half-edge for each edge segment.
 */
export function findCadFaces({
  gridPositions,
  normals,
  primitiveIndices,
  indices,
}) {
  const twins = pairHalfEdges(indices, gridPositions);
  const triangleSets = new DisjointSets(indices.length / 3);
  const edgeCorners = [];

  function isContinuous(cornerA, cornerB) {
    const vertexA = indices[cornerA];
    const vertexB = indices[cornerB];
    return (
      vertexA === vertexB ||
      (primitiveIndices[vertexA] === primitiveIndices[vertexB] &&
        computeDotProduct(normals, vertexA, vertexB) > CREASE_COSINE)
    );
  }

  const vertexTriangles = new Uint32Array(primitiveIndices.length);
  for (let corner = 0; corner < indices.length; corner++) {
    const twin = twins[corner];
    const triangle = Math.floor(corner / 3);
    if (twin !== DEGENERATE) {
      vertexTriangles[indices[corner]] = triangle;
    }
    if (twin === NO_TWIN) {
      edgeCorners.push(corner);
    }
    if (twin < corner) {
      continue;
    }
    // One continuous end suffices, because normals differ at a cone's apex.
    if (
      isContinuous(corner, getNextCorner(twin)) ||
      isContinuous(twin, getNextCorner(corner))
    ) {
      triangleSets.mergeSets(triangle, Math.floor(twin / 3));
    } else {
      edgeCorners.push(corner);
    }
  }

  // A degenerate triangle has no neighbours; it joins the face of a vertex.
  for (let corner = 0; corner < indices.length; corner += 3) {
    if (twins[corner] === DEGENERATE) {
      triangleSets.mergeSets(corner / 3, vertexTriangles[indices[corner]]);
    }
  }

  const {labels, setCount} = triangleSets.labelSets();
  return {
    triangleFaces: labels,
    faceCount: setCount,
    edgeCorners,
    isClosed: indices.length > 0 && !twins.includes(NO_TWIN),
  };
}
