// Reads `bvhNodes`, which docs/formats.md describes. A node is identified by its offset:
// six floats of bounds in grid steps, and then two words. three-mesh-bvh's own
// traversals cannot pause between frames, and copy each node's box.
const NODE_STRIDE = 8;
const LEAF_FLAG = 0xffff;

/** The view of a geometry's tree in which a node's offset holds its min and max corner. */
export function getNodeBounds({bvhNodes}) {
  return new Float32Array(
    bvhNodes.buffer,
    bvhNodes.byteOffset,
    bvhNodes.length,
  );
}

/** Whether the node at `offset` holds triangles instead of two children. */
export function isLeafNode({bvhNodes}, offset) {
  return bvhNodes[offset + 7] >>> 16 === LEAF_FLAG;
}

/** The offset of an inner node's first child. */
export function getLeftChild(offset) {
  return offset + NODE_STRIDE;
}

/** The offset of an inner node's second child. */
export function getRightChild({bvhNodes}, offset) {
  return offset + bvhNodes[offset + 6] * NODE_STRIDE;
}

/** The `{start, end}` triangle indices of a leaf. */
export function getLeafRange({bvhNodes}, offset) {
  const start = bvhNodes[offset + 6];
  return {start, end: start + (bvhNodes[offset + 7] & 0xffff)};
}
