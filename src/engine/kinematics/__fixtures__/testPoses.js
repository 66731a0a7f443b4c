import {Vector3} from 'three';
import {resolvePose, serializePose} from '../modelPoses';
import {createTestAssets} from './testAssets';

function wrapPose(assets, pose) {
  const {partTree} = assets;
  const getRestPoint = (partId, partPoint) =>
    new Vector3(...partPoint).applyMatrix4(
      assets.batchedModel.partPoses.getRestMatrix(
        partTree.getPartIndex(partId),
      ),
    );
  const findJoint = (mateId, axisName) =>
    pose.mechanism.joints.find(
      ({mate, axis}) =>
        mate.id === mateId && (axisName ?? axis.name) === axis.name,
    );
  return {
    pose,
    findJoint,
    jointMateIds: pose.mechanism.joints.map(joint => joint.mate.id),
    getViewState: () => serializePose(pose, partTree),
    getValue: mateId => pose.getJointValue(findJoint(mateId)),
    replacePose: nextPose => wrapPose(assets, nextPose),
    moveJoint: (mateId, value, axisName) =>
      wrapPose(assets, pose.moveJoint(findJoint(mateId, axisName), value)),

    /** In the model frame, in millimetres rounded to 0.1. `partPoint` is in metres. */
    getPointMm: (partId, partPoint = [0, 0, 0]) =>
      getRestPoint(partId, partPoint)
        .applyMatrix4(pose.getPartMotion(partTree.getPartIndex(partId)))
        .toArray()
        .map(meters => Math.round(meters * 1e4) / 10 + 0),

    /** Holds a finger at `target` for 40 frames, looking down Z. */
    dragPart(partId, partPoint, target) {
      let draggedPose = pose;
      for (let frame = 0; frame < 40; frame++) {
        draggedPose = draggedPose.dragPart({
          partIndex: partTree.getPartIndex(partId),
          restPoint: getRestPoint(partId, partPoint),
          targetPoint: new Vector3(...target),
          viewDirection: new Vector3(0, 0, -1),
        });
      }
      return wrapPose(assets, draggedPose);
    },
  };
}

/** Loads a definition as a new phone would. Mates and parts are then named by id. */
export function loadTestPose(
  definition,
  {mateValues = {}, fixedPartIds = [], sizes} = {},
) {
  const assets = createTestAssets(definition, sizes);
  return wrapPose(assets, resolvePose(assets, {mateValues, fixedPartIds}));
}
