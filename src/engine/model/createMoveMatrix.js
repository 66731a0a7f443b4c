import {Matrix4, Quaternion, Vector3} from 'three';

/** The matrix that rotates about `center`, then translates. */
export function createMoveMatrix({translation, rotation}, center) {
  const quaternion = new Quaternion().fromArray(rotation);
  const position = new Vector3()
    .fromArray(translation)
    .add(center)
    .sub(center.clone().applyQuaternion(quaternion));
  return new Matrix4()
    .makeRotationFromQuaternion(quaternion)
    .setPosition(position);
}
