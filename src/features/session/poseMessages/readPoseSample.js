import {Quaternion, Vector3} from 'three';

/**
 * A participant's pointer and camera, in frames that every room shares. Sending
 * adds `sessionId`, `userId` and `sentAt`.
 *
 * @typedef {object} PoseMessage
 * @property {?string} modelId
 * @property {?string} partId The part under the pointer.
 * @property {?{x, y, z}} pointer In the part frame.
 * @property {?{position, quaternion}} viewpoint The camera's pose in the space frame.
 * @property {?string} followedUserId Whose view this user sees instead of their own.
 * @property {?string} invitationId A new value is a "Look at this".
 */

/**
 * @typedef {object} PoseSample
 * @property {PoseMessage} message
 * @property {?{x, y}} touchPoint The finger that is down.
 * @property {boolean} isHandheld Whether the camera moves with a hand, and so trembles.
 */

export const NO_POINTER = {modelId: null, partId: null, pointer: null};

function readPointer(scene, screenPoint) {
  const hit = screenPoint && scene.pickPart(screenPoint.x, screenPoint.y);
  if (!hit) {
    return NO_POINTER;
  }
  const {x, y, z} = hit.partPoint;
  return {modelId: hit.modelId, partId: hit.partId, pointer: {x, y, z}};
}

function readViewpoint(scene) {
  const position = new Vector3();
  const quaternion = new Quaternion();
  const cameraToSpaceMatrix = scene
    .getSpaceToWorldMatrix()
    .invert()
    .multiply(scene.getCamera().matrixWorld);
  cameraToSpaceMatrix.decompose(position, quaternion, new Vector3());
  return {position: position.toArray(), quaternion: quaternion.toArray()};
}

/** The viewport point on the camera's axis, which a sheet shifts in the 3D view. */
function getAimPoint(scene) {
  const {width, height} = scene.getViewport();
  const [x, y] =
    scene.getViewMode() === '3d'
      ? scene.getUncoveredCenter()
      : [width / 2, height / 2];
  return {x, y};
}

function readPose(scene, {hasOrigin, followedUserId}) {
  if (scene.getViewMode() === 'ar' && !hasOrigin) {
    return {...NO_POINTER, viewpoint: null};
  }
  const touchPoint = scene.getTouchPoint();
  // A follower's viewpoint and screen centre are those of the followed user.
  if (followedUserId !== null) {
    return {...readPointer(scene, touchPoint), viewpoint: null};
  }
  return {
    ...readPointer(scene, touchPoint ?? getAimPoint(scene)),
    viewpoint: readViewpoint(scene),
  };
}

/** Returns this user's PoseSample. */
export function readPoseSample(
  scene,
  {hasOrigin, followedUserId, invitationId},
) {
  const pose = readPose(scene, {hasOrigin, followedUserId});
  return {
    message: {...pose, followedUserId, invitationId},
    touchPoint: scene.getTouchPoint(),
    isHandheld: scene.getViewMode() === 'ar',
  };
}
