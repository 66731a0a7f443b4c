import {Matrix3, Matrix4, Quaternion, Vector3} from 'three';

const PHOTO_MARGIN_RATIO = 0.02;

/** The camera of a photo that was taken at `pose`, in the world frame. */
export function createPhotoCamera({
  pose,
  projection: {left, right, top, bottom},
}) {
  const position = new Vector3(...pose.position);
  const quaternion = new Quaternion(...pose.quaternion);
  // Maps a homogeneous photo point (u, v, 1) to a world direction.
  const photoToWorldMatrix = new Matrix3()
    .setFromMatrix4(new Matrix4().makeRotationFromQuaternion(quaternion))
    .multiply(
      new Matrix3(right - left, 0, left, 0, bottom - top, top, 0, 0, -1),
    );
  return {
    position,
    right: new Vector3(1, 0, 0).applyQuaternion(quaternion),
    photoToWorldMatrix,
    worldToPhotoMatrix: photoToWorldMatrix.clone().invert(),
  };
}

/**
 * Where the photo of `camera` shows `worldPoint`, as `[u, v]` fractions from its top
 * left. Null if that is outside the photo or in its margin.
 */
export function projectToPhoto(camera, worldPoint) {
  const [x, y, depth] = new Vector3(...worldPoint)
    .sub(camera.position)
    .applyMatrix3(camera.worldToPhotoMatrix);
  const margin = PHOTO_MARGIN_RATIO * depth;
  const isInside = Math.min(x, y) > margin && Math.max(x, y) < depth - margin;
  return isInside ? [x / depth, y / depth] : null;
}
