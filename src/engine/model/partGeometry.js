import {BufferAttribute, BufferGeometry, Matrix4, Vector3} from 'three';
import {MeshBVH} from 'three-mesh-bvh';

// findOutermostVertex skips geometry that could gain less than this.
export const EXTENT_TOLERANCE_METERS = 1e-5;
const BVH_FORMAT_VERSION = 1;
const bvhByGeometry = new WeakMap();

/** Wraps the server's tree for `geometry`, which is in quantized coordinates. */
export function getPartBvh(geometry) {
  if (!bvhByGeometry.has(geometry)) {
    const {vertices, indices, bvhNodes} = geometry;
    const bufferGeometry = new BufferGeometry()
      .setAttribute('position', new BufferAttribute(vertices, 4))
      .setIndex(new BufferAttribute(indices, 1));
    const serializedBvh = {
      version: BVH_FORMAT_VERSION,
      roots: [bvhNodes.slice().buffer],
      index: indices,
    };
    bvhByGeometry.set(
      geometry,
      MeshBVH.deserialize(serializedBvh, bufferGeometry),
    );
  }
  return bvhByGeometry.get(geometry);
}

/** The matrix from the quantized coordinates of `geometry` to its part frame. */
export function getDequantizationMatrix(geometry, target = new Matrix4()) {
  const {boundsMin, quantizationStep: step} = geometry;
  return target
    .makeScale(step, step, step)
    .setPosition(boundsMin[0], boundsMin[1], boundsMin[2]);
}

/** A vertex of `geometry` in its part frame. */
export function getVertexPoint(geometry, vertexIndex, target = new Vector3()) {
  const {vertices, boundsMin, quantizationStep: step} = geometry;
  return target.set(
    boundsMin[0] + vertices[vertexIndex * 4] * step,
    boundsMin[1] + vertices[vertexIndex * 4 + 1] * step,
    boundsMin[2] + vertices[vertexIndex * 4 + 2] * step,
  );
}

/** Whether the colour of a triangle has an alpha below 1. */
export function isTriangleTranslucent(geometry, triangleIndex) {
  const {colorRuns, indices} = geometry;
  let runOffset = 0;
  while (colorRuns[runOffset] <= indices[triangleIndex * 3]) {
    runOffset += 2;
  }
  return colorRuns[runOffset + 1] >>> 24 < 0xff;
}

/** The part's volume in cubic metres; without a signature, that of its box. */
export function getPartVolume({
  shapeSignature,
  boundsMin: min,
  boundsMax: max,
}) {
  return (
    shapeSignature?.volumeCubicMeters ??
    (max[0] - min[0]) * (max[1] - min[1]) * (max[2] - min[2])
  );
}

/** The mean wall thickness in metres; without a signature, its box's shortest side. */
export function getWallThickness({
  shapeSignature,
  boundsMin: min,
  boundsMax: max,
}) {
  return shapeSignature
    ? (2 * shapeSignature.volumeCubicMeters) / shapeSignature.areaSquareMeters
    : Math.min(max[0] - min[0], max[1] - min[1], max[2] - min[2]);
}

/**
 * The vertex of `geometry` with the largest dot product with `partDirection`,
 * as `{vertexIndex, extent}`, or null if none exceeds `minExtent`.
 */
export function findOutermostVertex(geometry, partDirection, minExtent) {
  const {vertices, indices, boundsMin, quantizationStep} = geometry;
  const cornerExtent = partDirection.dot(new Vector3().fromArray(boundsMin));
  const {x, y, z} = partDirection.clone().multiplyScalar(quantizationStep);
  let extent = minExtent - cornerExtent;
  let vertexIndex = -1;
  getPartBvh(geometry).shapecast({
    // The node with the lower score is visited first.
    boundsTraverseOrder: ({min, max}) =>
      -(
        x * (x > 0 ? max.x : min.x) +
        y * (y > 0 ? max.y : min.y) +
        z * (z > 0 ? max.z : min.z)
      ),
    intersectsBounds: (box, isLeaf, score) =>
      score === undefined || -score > extent + EXTENT_TOLERANCE_METERS,
    intersectsRange: (firstTriangle, triangleCount) => {
      const end = (firstTriangle + triangleCount) * 3;
      for (let i = firstTriangle * 3; i < end; i++) {
        const offset = indices[i] * 4;
        const vertexExtent =
          x * vertices[offset] +
          y * vertices[offset + 1] +
          z * vertices[offset + 2];
        if (vertexExtent > extent) {
          extent = vertexExtent;
          vertexIndex = indices[i];
        }
      }
      return false;
    },
  });
  return vertexIndex < 0 ? null : {vertexIndex, extent: extent + cornerExtent};
}
