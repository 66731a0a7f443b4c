import {Matrix4, Quaternion, Vector3} from 'three';
import {createStillPlan, processEach, setStraightOffset} from '../model';

const PARTS_PER_STEP = 50;
// Above the rounding of Float32 matrices.
const MIN_ROTATION_RADIANS = 1e-4;

/**
 * A generator for runInSlices that returns the ExplodePlan of an ExplodedView. A
 * part that the view lacks stays. On a posed mechanism each part's move turns with
 * `getPoseMatrix(partIndex)`, its motion from rest.
 */
export function* planExplodedView(
  {batchedModel, partTree, getPoseMatrix},
  explodedView,
) {
  const plan = createStillPlan(batchedModel.partCount);
  yield* partTree.prepareIds();
  yield* processEach(explodedView.partCount, PARTS_PER_STEP, index => {
    const {partId, matrixRows} = explodedView.getPart(index);
    const partIndex = partTree.getPartIndex(partId);
    if (partIndex < 0) {
      return;
    }
    const poseMatrix = getPoseMatrix(partIndex);
    const posedMatrix = batchedModel
      .getPartRestMatrix(partIndex)
      .premultiply(poseMatrix);
    const motion = new Matrix4(...matrixRows, 0, 0, 0, 1)
      .premultiply(poseMatrix)
      .multiply(posedMatrix.invert());
    const center = batchedModel
      .getPartRestBounds(partIndex)
      .getCenter(new Vector3())
      .applyMatrix4(poseMatrix);
    const {x, y, z} = center.clone().applyMatrix4(motion).sub(center);
    setStraightOffset(plan, partIndex, x, y, z);
    const rotation = new Quaternion().setFromRotationMatrix(motion).normalize();
    if (rotation.angleTo(new Quaternion()) > MIN_ROTATION_RADIANS) {
      plan.partRotations[partId] = {
        translation: [0, 0, 0],
        rotation: rotation.toArray(),
      };
    }
  });
  return plan;
}
