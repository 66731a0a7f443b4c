import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three';
import {CENTER, MeshBVH, SAH} from 'three-mesh-bvh';
import {VERTEX_STRIDE} from '../shared/geometryPackage.js';
import {buildPartMesh} from './buildPartMesh.js';

// SAH saves a pick about a sixth of its triangle tests, but builds over three
// times slower. Heavy parts and the simplified levels of a large model do without
// it, because they decide when a model is complete.
const MAX_SAH_TRIANGLE_COUNT = 20_000;

const BVH_OPTIONS = {
  // Larger leaves shrink the download and slow each pick.
  targetLeafSize: 32,
  setBoundingBox: false,
  indirect: true,
  verbose: false,
};

// A serialized node is 8 words, of which the first 6 are its Float32 bounds.
const NODE_STRIDE = 8;
const NODE_BOUNDS_LENGTH = 6;

/**
 * Lists the triangles leaf by leaf. Within a leaf they keep their order, and
 * each starts at its largest index, so that the differences repeat.
 */
function orderIndicesByLeaf(indices, bvh) {
  const triangles = new Uint32Array(indices.length / 3).map((_, offset) =>
    bvh.resolveTriangleIndex(offset),
  );
  bvh.traverse((depth, isLeaf, bounds, offset, count) => {
    if (isLeaf) {
      triangles.subarray(offset, offset + count).sort();
    }
  });
  const ordered = indices.slice();
  triangles.forEach((triangle, offset) => {
    const start = triangle * 3;
    let rotation = indices[start + 1] > indices[start] ? 1 : 0;
    if (indices[start + 2] > indices[start + rotation]) {
      rotation = 2;
    }
    for (let corner = 0; corner < 3; corner++) {
      ordered[offset * 3 + corner] = indices[start + ((corner + rotation) % 3)];
    }
  });
  return ordered;
}

/** Removes the library's padding. Bounds of grid points are exact integers. */
function roundNodeBounds(nodeBuffer) {
  const floats = new Float32Array(nodeBuffer);
  for (let offset = 0; offset < floats.length; offset++) {
    if (offset % NODE_STRIDE < NODE_BOUNDS_LENGTH) {
      floats[offset] = Math.round(Math.abs(floats[offset]));
    }
  }
  return new Uint32Array(nodeBuffer);
}

function chooseSplitStrategy({triangleCount, sourceTriangleCount}) {
  const isSimplified = triangleCount < sourceTriangleCount;
  return isSimplified || triangleCount > MAX_SAH_TRIANGLE_COUNT ? CENTER : SAH;
}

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
    .setIndex(new BufferAttribute(mesh.indices, 1));
  const strategy = chooseSplitStrategy(mesh);
  const bvh = new MeshBVH(geometry, {...BVH_OPTIONS, strategy});
  const {roots} = MeshBVH.serialize(bvh, {cloneBuffers: false});
  return {
    ...mesh,
    indices: orderIndicesByLeaf(mesh.indices, bvh),
    bvhNodes: roundNodeBounds(roots[0]),
  };
}

/** Builds a full-detail PartGeometry. See `buildPartMesh` for the parameters. */
export function buildPartGeometry(faces, curves) {
  return attachBvh(buildPartMesh(faces, curves));
}
