import {MathUtils, Quaternion, Vector3} from 'three';

/** A random world frame. Like a phone's, it shares only gravity with the room. */
export function createWorldFrame() {
  const rotation = new Quaternion().setFromAxisAngle(
    new Vector3(0, 1, 0),
    MathUtils.randFloat(0, 2 * Math.PI),
  );
  const translation = new Vector3(
    MathUtils.randFloatSpread(6),
    -MathUtils.randFloat(1, 1.7),
    MathUtils.randFloatSpread(6),
  );
  const convertPointToWorld = roomPoint =>
    new Vector3(...roomPoint)
      .applyQuaternion(rotation)
      .add(translation)
      .toArray();

  return {
    convertPointToWorld,
    convertDirectionToWorld: roomDirection =>
      new Vector3(...roomDirection).applyQuaternion(rotation).toArray(),
    convertPoseToWorld: ({position, quaternion}) => ({
      position: convertPointToWorld(position),
      quaternion: rotation.clone().multiply(quaternion).toArray(),
    }),
    convertPointToRoom: worldPoint =>
      new Vector3(...worldPoint)
        .sub(translation)
        .applyQuaternion(rotation.clone().invert())
        .toArray(),
  };
}
