import {Matrix4, Vector3} from 'three';

/*
 * An anchor is `{modelId, partIndex, point}`: a point in the model frame at rest
 * that travels with its part. Without `partIndex` it travels with the model, and
 * without `modelId` it is a world point, which the 3D view omits if it `isInRoom`.
 */

/** Null while the anchor's model is not in view or its part is hidden. */
export function getAnchorToWorldMatrix(scene, {modelId, partIndex, isInRoom}) {
  if (modelId === undefined) {
    return isInRoom && scene.getViewMode() !== 'ar' ? null : new Matrix4();
  }
  if (!scene.getModelIds().includes(modelId)) {
    return null;
  }
  const model = scene.getBatchedModel(modelId);
  if (partIndex === undefined) {
    return model.matrixWorld.clone();
  }
  if (partIndex >= model.partCount || model.isPartHidden(partIndex)) {
    return null;
  }
  return model
    .getPartMatrix(partIndex)
    .multiply(model.getPartRestMatrix(partIndex).invert())
    .premultiply(model.matrixWorld);
}

/** The world point of `anchor`, or null as for getAnchorToWorldMatrix. */
export function getAnchorWorldPoint(scene, anchor) {
  const matrix = getAnchorToWorldMatrix(scene, anchor);
  return matrix && new Vector3().fromArray(anchor.point).applyMatrix4(matrix);
}

/** The world point midway between one or two anchors, or null. */
export function getAnchorsMidpoint(scene, anchors) {
  const [first, second = first] = anchors.map(anchor =>
    getAnchorWorldPoint(scene, anchor),
  );
  return first && second && first.lerp(second, 0.5);
}
