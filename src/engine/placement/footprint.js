import {Vector3} from 'three';
import {
  getAxisVector,
  getSurfaceToModelQuaternion,
  serializeVector,
} from './layoutMatrix';

/** Returns the centre of the face of `bounds` that touches the surface, in the model frame. */
export function getPivotPoint(bounds, upAxis) {
  const height = bounds.getSize(new Vector3()).multiply(getAxisVector(upAxis));
  const center = bounds.getCenter(new Vector3());
  return serializeVector(center.addScaledVector(height, -0.5));
}

/** Returns the unscaled size of the face of `bounds` that touches the surface. */
export function getFootprint(bounds, upAxis) {
  const size = bounds
    .getSize(new Vector3())
    .applyQuaternion(getSurfaceToModelQuaternion(upAxis).invert());
  return {widthMeters: Math.abs(size.x), depthMeters: Math.abs(size.z)};
}
