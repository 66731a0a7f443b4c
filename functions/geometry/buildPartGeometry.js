import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three';
import {MeshBVH, SAH} from 'three-mesh-bvh';
import {VERTEX_STRIDE} from '../shared/geometryPackage.js';
import {alignTriangleCorners} from './alignTriangleCorners.js';
import {buildPartMesh} from './buildPartMesh.js';

const BVH_OPTIONS = {
  strategy: SAH,
  // Larger leaves shrink the download and slow each pick.
  targetLeafSize: 32,
  setBoundingBox: false,
  verbose: false,
};

/** Completes a part mesh with a serialized BVH and the matching index order. */
export function attachBvh(mesh) {
  if (mesh.triangleCount === 0) {
    return {...mesh, bvhNodes: new Uint32Array(0)};
  }
  const vertexBuffer = new InterleavedBuffer(mesh.vertices, VERTEX_STRIDE);
  const geometry = new BufferGeometry()
    .setAttribute(
      'position',
      new InterleavedBufferAttribute(vertexBuffer, 3, 0),
    )
    .setIndex(new BufferAttribute(mesh.indices.slice(), 1));
  const {roots, index} = MeshBVH.serialize(new MeshBVH(geometry, BVH_OPTIONS), {
    cloneBuffers: false,
  });
  return {
    ...mesh,
    indices: alignTriangleCorners(index),
    bvhNodes: new Uint32Array(roots[0]),
  };
}

/** Builds a full-detail PartGeometry. See `buildPartMesh` for the parameters. */
export function buildPartGeometry(faces, curves) {
  return attachBvh(buildPartMesh(faces, curves));
}
