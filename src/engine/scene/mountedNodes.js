import {Quaternion, Vector3} from 'three';

import {
  findParentEntry,
  getModelToSpaceMatrix,
  getModelToSpaceQuaternion,
  getMountedScale,
  serializeVector,
} from '../placement';
import {getMountMotion} from '../position';

/** Returns `{id, placement, node}` for each ModelNode, as the mounting functions take them. */
export function listNodeEntries(nodes) {
  return nodes.map(node => ({
    id: node.modelId,
    placement: node.storedLayout,
    node,
  }));
}

/** The draft that keeps `placement` on its face as drawn; null while that is where it is stored. */
function createMountDraft(placement, parentNode) {
  const {appliedKeyframe, matrix, storedLayout: parentLayout} = parentNode;
  const storedMatrix = getModelToSpaceMatrix(parentLayout);
  const drawnMatrix = getMountMotion(placement, parentNode).premultiply(matrix);
  if (drawnMatrix.equals(storedMatrix)) {
    return null;
  }
  const motion = drawnMatrix.multiply(storedMatrix.invert());
  const mountRotation = new Quaternion();
  motion.decompose(new Vector3(), mountRotation, new Vector3());
  return {
    offset: serializeVector(
      new Vector3().copy(placement.offset).applyMatrix4(motion),
    ),
    quaternion: getModelToSpaceQuaternion(placement).premultiply(mountRotation),
    scale: getMountedScale(
      placement.scale,
      parentLayout.scale,
      appliedKeyframe.scale,
    ),
    mountRotation,
    isParentAttached: parentNode.isAttached,
  };
}

/**
 * Moves each mounted node with its parent's gesture, preview or easing, and with the
 * part that carries it. Call it once a frame.
 */
export function updateMountedNodes(nodes) {
  const entries = listNodeEntries(nodes);

  function updateEntry({id, node}) {
    const placement = node.ownLayout;
    const parent = placement.quaternion
      ? null
      : findParentEntry(entries, {id, placement});
    if (parent) {
      updateEntry(parent);
    }
    node.setDraft(
      'mount',
      parent && createMountDraft(placement, parent.node),
      0,
    );
  }
  entries.forEach(updateEntry);
}
