import {Matrix4, Quaternion, Vector3} from 'three';

const Y_AXIS = new Vector3(0, 1, 0);

/**
 * A camera in one model's frame, so it holds wherever that model is placed and at
 * any scale.
 *
 * @typedef {object} ModelCamera
 * @property {string} modelId
 * @property {number[]} quaternion From the camera frame to the model frame.
 * @property {number[]} upVector The unit vector that the 3D view orbits about.
 * @property {?{point: number[], distanceMeters: number}} focus What is at the
 *   centre of the uncovered area. Null fits the visible parts.
 */

function decomposeWorldMatrix({matrixWorld}) {
  const quaternion = new Quaternion();
  const scales = new Vector3();
  matrixWorld.decompose(new Vector3(), quaternion, scales);
  return {quaternion, scale: scales.x};
}

function convertToModelCamera(node, {quaternion, upVector, focus}) {
  const modelToWorld = decomposeWorldMatrix(node);
  const worldToModelQuaternion = modelToWorld.quaternion.invert();
  return {
    modelId: node.modelId,
    quaternion: worldToModelQuaternion.clone().multiply(quaternion).toArray(),
    upVector: upVector
      .clone()
      .applyQuaternion(worldToModelQuaternion)
      .toArray(),
    focus: focus && {
      point: node.worldToLocal(focus.point.clone()).toArray(),
      distanceMeters: focus.distanceMeters / modelToWorld.scale,
    },
  };
}

/** The ModelCamera of an Orbit, relative to a ModelNode. `isFitted` omits its focus. */
export function createOrbitModelCamera(node, orbit, {isFitted}) {
  return convertToModelCamera(node, {
    quaternion: orbit.orientation.targetValue,
    upVector: Y_AXIS.clone().applyQuaternion(orbit.orbitToWorldQuaternion),
    focus: isFitted ? null : orbit.focus.targetValue,
  });
}

/** The upright ModelCamera that looks along `worldRay`. A null `distanceMeters` omits its focus. */
export function createRayModelCamera(node, worldRay, distanceMeters) {
  const {direction} = worldRay;
  return convertToModelCamera(node, {
    quaternion: new Quaternion().setFromRotationMatrix(
      new Matrix4().lookAt(new Vector3(), direction, Y_AXIS),
    ),
    upVector: Y_AXIS,
    focus: distanceMeters
      ? {point: worldRay.at(distanceMeters, new Vector3()), distanceMeters}
      : null,
  });
}

/** Eases `orbit` to a ModelCamera of the ModelNode `node`. */
export function applyModelCamera(orbit, node, {quaternion, upVector, focus}) {
  const modelToWorld = decomposeWorldMatrix(node);
  const worldUpVector = new Vector3(...upVector)
    .normalize()
    .applyQuaternion(modelToWorld.quaternion);
  orbit.showPose({
    quaternion: new Quaternion(...quaternion)
      .normalize()
      .premultiply(modelToWorld.quaternion),
    orbitToWorldQuaternion: new Quaternion().setFromUnitVectors(
      Y_AXIS,
      worldUpVector,
    ),
    focus: focus && {
      point: new Vector3(...focus.point).applyMatrix4(node.matrixWorld),
      distanceMeters: focus.distanceMeters * modelToWorld.scale,
      setbackMeters: 0,
    },
  });
}
