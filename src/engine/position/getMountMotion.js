import {memoize} from 'es-toolkit/function';
import {Matrix4, Vector3} from 'three';

import {getModelToSpaceMatrix} from '../placement';
import {findRestFacePoint} from './findRestFacePoint';

// A smaller shift is the error of quantized vertices.
const MIN_SHIFT_METERS = 1e-4;

// For each BatchedModel, the results of findRestFacePoint by `mountPoint`.
const getFacePointCache = memoize(() => new WeakMap(), {cache: new WeakMap()});

/** The translation along a mounted placement's normal that returns it to its face at rest. */
function getFaceShift(placement, parentNode, partIndex) {
  const {elevationMeters, mountPoint, offset, surfaceNormal} = placement;
  const spaceToModelMatrix = getModelToSpaceMatrix(
    parentNode.storedLayout,
  ).invert();
  const modelNormal = new Vector3()
    .copy(surfaceNormal)
    .transformDirection(spaceToModelMatrix);
  const contactPoint = new Vector3()
    .copy(offset)
    .addScaledVector(surfaceNormal, -elevationMeters)
    .applyMatrix4(spaceToModelMatrix);
  const {batchedModel} = parentNode;
  const cache = getFacePointCache(batchedModel);
  if (!cache.has(mountPoint)) {
    const face = {partIndex, partPoint: mountPoint.partPoint, modelNormal};
    cache.set(mountPoint, findRestFacePoint(batchedModel, face));
  }
  const facePoint = cache.get(mountPoint) ?? contactPoint;
  const shiftMeters =
    modelNormal.dot(facePoint) - modelNormal.dot(contactPoint);
  return modelNormal.multiplyScalar(
    Math.abs(shiftMeters) < MIN_SHIFT_METERS ? 0 : shiftMeters,
  );
}

/**
 * The motion, in the frame of the ModelNode `parentNode`, from where a mounted `placement`
 * is stored to where its face is drawn: after CAD edits, the pose, a move and explode.
 */
export function getMountMotion(placement, parentNode) {
  const {batchedModel, partTree} = parentNode;
  const motion = batchedModel.matrix.clone();
  const partIndex = placement.mountPoint
    ? partTree.getPartIndex(placement.mountPoint.partId)
    : -1;
  if (partIndex < 0 || !batchedModel.getPartGeometry(partIndex)) {
    return motion;
  }
  const partMatrix = batchedModel.getPartMatrix(partIndex);
  const restMatrix = batchedModel.getPartRestMatrix(partIndex);
  // The product for a part at rest would differ from the identity by rounding.
  if (!partMatrix.equals(restMatrix)) {
    motion.multiply(partMatrix).multiply(restMatrix.invert());
  }
  const shift = getFaceShift(placement, parentNode, partIndex);
  return motion.multiply(new Matrix4().makeTranslation(shift));
}
