import {BufferAttribute, BufferGeometry, Matrix4, Vector3} from 'three';
import {MeshBVH} from 'three-mesh-bvh';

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
