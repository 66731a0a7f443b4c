import {createDragPlane} from '../gestures';

/**
 * Returns `dragToPoint(pose, point)`, which moves the touched point of `hit` towards
 * the viewport `point`. The finger started at `startPoint`, with the model in `startPose`.
 */
export function createMechanismDrag({scene, hit, startPoint, startPose}) {
  const node = scene.getModelNode(hit.modelId);
  const startRay = scene.getRay(startPoint.x, startPoint.y);
  const getWorldTranslation = createDragPlane({
    startRay,
    distanceMeters: hit.distanceMeters,
    normal: startRay.direction.clone().negate(),
  });
  const getRestPoint = partIndex =>
    hit.partPoint
      .clone()
      .applyMatrix4(node.batchedModel.getPartRestMatrix(partIndex));
  // Without explode and manual moves, which the mechanism does not know.
  const touchedPoint = getRestPoint(hit.partIndex).applyMatrix4(
    startPose.getPartMotion(hit.partIndex),
  );

  return function dragToPoint(pose, {x, y}) {
    // A live update can renumber, remove or fasten the part.
    const partIndex = node.partTree.getPartIndex(hit.partId);
    if (!pose.isPartMovable(partIndex)) {
      return pose;
    }
    const worldRay = scene.getRay(x, y);
    const worldToModelMatrix = node.batchedModel.matrixWorld
      .clone()
      .invert()
      .setPosition(0, 0, 0);
    return pose.dragPart({
      partIndex,
      restPoint: getRestPoint(partIndex),
      targetPoint: getWorldTranslation(worldRay)
        .applyMatrix4(worldToModelMatrix)
        .add(touchedPoint),
      viewDirection: worldRay.direction
        .clone()
        .transformDirection(worldToModelMatrix),
    });
  };
}
