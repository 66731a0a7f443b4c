import {Vector3} from 'three';

import {
  findParentEntry,
  getModelToSpaceMatrix,
  getModelToSpaceQuaternion,
  getMountedScale,
  serializeVector,
} from '../placement';

/** Returns `{id, placement, node}` for each ModelNode, as the mounting functions take them. */
export function listNodeEntries(nodes) {
  return nodes.map(node => ({
    id: node.modelId,
    placement: node.storedLayout,
    node,
  }));
}

/** The draft that keeps `node` on `parentNode` as drawn; null while that is where it is stored. */
function createMountDraft({storedLayout}, parentNode) {
  const {appliedKeyframe, matrix, storedLayout: parentLayout} = parentNode;
  const storedMatrix = getModelToSpaceMatrix(parentLayout);
  if (matrix.equals(storedMatrix)) {
    return null;
  }
  const offset = new Vector3()
    .copy(storedLayout.offset)
    .applyMatrix4(storedMatrix.invert())
    .applyMatrix4(matrix);
  return {
    offset: serializeVector(offset),
    quaternion: appliedKeyframe.quaternion
      .clone()
      .multiply(getModelToSpaceQuaternion(parentLayout).invert())
      .multiply(getModelToSpaceQuaternion(storedLayout)),
    scale: getMountedScale(
      storedLayout.scale,
      parentLayout.scale,
      appliedKeyframe.scale,
    ),
  };
}

/** Moves each mounted node with its parent's gesture, preview or easing. Call it once a frame. */
export function updateMountedNodes(nodes) {
  const entries = listNodeEntries(nodes);

  function updateEntry(entry) {
    const parent = findParentEntry(entries, entry);
    if (parent) {
      updateEntry(parent);
    }
    const draft = parent && createMountDraft(entry.node, parent.node);
    entry.node.setDraft('mount', draft, 0);
  }
  entries.forEach(updateEntry);
}
