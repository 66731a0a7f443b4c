import {DisjointSets} from '../shared/DisjointSets.js';
import {getNextCorner, pairHalfEdges} from './pairHalfEdges.js';

const SMOOTH_COSINE = Math.cos((40 * Math.PI) / 180);

/** Returns the dot product of two rows of an array of 3D vectors. */
export function computeDotProduct(vectors, rowA, rowB) {
  return (
    vectors[rowA * 3] * vectors[rowB * 3] +
    vectors[rowA * 3 + 1] * vectors[rowB * 3 + 1] +
    vectors[rowA * 3 + 2] * vectors[rowB * 3 + 2]
  );
}

/** Scales each row of an array of 3D vectors to length 1, in place. */
export function normalizeVectors(vectors) {
  for (let row = 0; row < vectors.length / 3; row++) {
    const length = Math.sqrt(computeDotProduct(vectors, row, row)) || 1;
    for (let axis = 0; axis < 3; axis++) {
      vectors[row * 3 + axis] /= length;
    }
  }
  return vectors;
}

function computeAreaVectors(indices, positions) {
  const areaVectors = new Float32Array(indices.length);
  for (let corner = 0; corner < indices.length; corner += 3) {
    const a = indices[corner] * 3;
    const b = indices[corner + 1] * 3;
    const c = indices[corner + 2] * 3;
    for (let axis = 0; axis < 3; axis++) {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      areaVectors[corner + axis] =
        (positions[b + u] - positions[a + u]) *
          (positions[c + v] - positions[a + v]) -
        (positions[b + v] - positions[a + v]) *
          (positions[c + u] - positions[a + u]);
    }
  }
  return areaVectors;
}

/** Sums the area vectors of the triangles around each vertex. */
export function computeVertexNormals(indices, positions) {
  const areaVectors = computeAreaVectors(indices, positions);
  const normals = new Float32Array(positions.length);
  for (let corner = 0; corner < indices.length; corner++) {
    for (let axis = 0; axis < 3; axis++) {
      normals[indices[corner] * 3 + axis] +=
        areaVectors[corner - (corner % 3) + axis];
    }
  }
  return normals;
}

/**
 * Gives area-weighted normals to a primitive that has none, splitting its
 * vertices along creases.
 */
export function generateNormals({gridPositions, colors, indices}) {
  const triangleNormals = normalizeVectors(
    computeAreaVectors(indices, gridPositions),
  );
  const twins = pairHalfEdges(indices, gridPositions);

  const cornerSets = new DisjointSets(indices.length);
  for (let corner = 0; corner < indices.length; corner++) {
    const twin = twins[corner];
    if (twin < corner) {
      continue;
    }
    const cosine = computeDotProduct(
      triangleNormals,
      Math.floor(corner / 3),
      Math.floor(twin / 3),
    );
    if (
      cosine > SMOOTH_COSINE &&
      colors[indices[corner]] === colors[indices[getNextCorner(twin)]]
    ) {
      cornerSets.mergeSets(corner, getNextCorner(twin));
      cornerSets.mergeSets(twin, getNextCorner(corner));
    }
  }

  const {labels, setCount} = cornerSets.labelSets();
  const primitive = {
    gridPositions: new Uint16Array(setCount * 3),
    colors: new Uint32Array(setCount),
    indices: labels,
  };
  for (let corner = 0; corner < indices.length; corner++) {
    const source = indices[corner];
    const target = labels[corner];
    primitive.colors[target] = colors[source];
    for (let axis = 0; axis < 3; axis++) {
      primitive.gridPositions[target * 3 + axis] =
        gridPositions[source * 3 + axis];
    }
  }
  return {
    ...primitive,
    normals: computeVertexNormals(labels, primitive.gridPositions),
  };
}
