import {identity} from 'es-toolkit/function';
import {Quaternion, Vector3} from 'three';

import {serializeVector} from '../placement';
import {IDENTITY_PART_TRANSFORM} from '../scene';
import {createDragPlane} from './createDragPlane';
import {createWallStop} from './createWallStop';

// Each function returns `getChanges(point)`: the layout changes for a finger
// that started at `startPoint`, on `hit`, and is now at the viewport `point`.

function createLocalDrag({scene, hit, startPoint}, worldNormal, object) {
  const getWorldTranslation = createDragPlane({
    startRay: scene.getRay(startPoint.x, startPoint.y),
    distanceMeters: hit.distanceMeters,
    normal: worldNormal,
  });
  const worldToLocalMatrix = object.matrixWorld.clone().invert();
  worldToLocalMatrix.setPosition(0, 0, 0);
  return ({x, y}) =>
    getWorldTranslation(scene.getRay(x, y)).applyMatrix4(worldToLocalMatrix);
}

/** Slides a model along its surface, and stops it at walls. */
export function createModelDrag(dragContext, node) {
  const {scene, onDetent} = dragContext;
  const {spaceRoot} = scene;
  const {offset, surfaceNormal} = node.storedLayout;
  // A model with a mount draft is not drawn where its offset is.
  const {mount} = node.drafts;
  const rotation = mount?.mountRotation ?? new Quaternion();
  const limitOffset = mount ? identity : createWallStop(scene, node, onDetent);
  const worldNormal = new Vector3()
    .copy(surfaceNormal)
    .applyQuaternion(rotation)
    .transformDirection(spaceRoot.matrixWorld);
  const getTranslation = createLocalDrag(dragContext, worldNormal, spaceRoot);
  return point => {
    const translation = getTranslation(point).applyQuaternion(
      rotation.clone().invert(),
    );
    return {offset: serializeVector(limitOffset(translation.add(offset)))};
  };
}

/** Moves a part parallel to the screen. The changes are null once a live update removes its `partId`. */
export function createPartDrag(dragContext, node) {
  const {partId} = dragContext.hit;
  const {translation, rotation} =
    node.storedLayout.partTransforms[partId] ?? IDENTITY_PART_TRANSFORM;
  const worldNormal = new Vector3(0, 0, 1).applyQuaternion(
    dragContext.scene.camera.quaternion,
  );
  const getTranslation = createLocalDrag(
    dragContext,
    worldNormal,
    node.batchedModel,
  );
  return point => {
    if (node.partTree.getPartIndex(partId) < 0) {
      return null;
    }
    const total = getTranslation(point).add(new Vector3(...translation));
    return {
      partTransforms: {
        ...node.storedLayout.partTransforms,
        [partId]: {translation: total.toArray(), rotation},
      },
    };
  };
}
