import {memoize} from 'es-toolkit/function';
import {Matrix4, Vector3} from 'three';

import {getModelToSpaceMatrix} from '../placement';
import {findRestFacePoint} from './findRestFacePoint';

// A smaller shift is the error of quantized vertices.
const MIN_SHIFT_METERS = 1e-4;

// For each BatchedModel, the results of findRestFacePoint by `mountPoint`.
const getFacePointCache = memoize(() => new WeakMap(), {cache: new WeakMap()});

/** The index of the loaded part that a placement is mounted on, or -1. */
function findMountPartIndex({mountPoint}, {batchedModel, partTree}) {
  const partIndex = mountPoint ? partTree.getPartIndex(mountPoint.partId) : -1;
  return partIndex >= 0 && batchedModel.getPartGeometry(partIndex)
    ? partIndex
    : -1;
}

/** How far CAD edits have moved a `mountPoint` at rest. Zero without its `modelPoint`. */
function getPartShift({partPoint, modelPoint}, batchedModel, partIndex) {
  return modelPoint
    ? new Vector3(...partPoint)
        .applyMatrix4(batchedModel.getPartRestMatrix(partIndex))
        .sub(new Vector3(...modelPoint))
    : new Vector3();
}

/** The translation, in the parent's frame, that returns a mounted placement to its face at rest. */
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
  const normalShift = (cache.get(mountPoint) ?? contactPoint)
    .clone()
    .sub(contactPoint)
    .projectOnVector(modelNormal);
  const shift = getPartShift(mountPoint, batchedModel, partIndex)
    .projectOnPlane(modelNormal)
    .add(normalShift);
  return shift.length() < MIN_SHIFT_METERS ? new Vector3() : shift;
}

/**
 * How far CAD edits of its parent have moved a mounted `placement`, in the space frame.
 * `parentNode` needs only a ModelNode's `batchedModel`, `partTree` and `storedLayout`.
 */
export function getMountShift(placement, parentNode) {
  const partIndex = findMountPartIndex(placement, parentNode);
  if (partIndex < 0) {
    return new Vector3();
  }
  return getFaceShift(placement, parentNode, partIndex).applyMatrix4(
    getModelToSpaceMatrix(parentNode.storedLayout).setPosition(0, 0, 0),
  );
}

/**
 * The motion, in the frame of the ModelNode `parentNode`, from where a mounted `placement`
 * is stored to where its face is drawn: after CAD edits, the pose, a move and explode.
 */
export function getMountMotion(placement, parentNode) {
  const {batchedModel} = parentNode;
  const motion = batchedModel.matrix.clone();
  const partIndex = findMountPartIndex(placement, parentNode);
  if (partIndex < 0) {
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
