import {Vector3} from 'three';

const MAX_RAY_DRIFT_RADIANS = 0.0002;

async function measureRay(navigator, [x, y]) {
  // The third coordinate runs from the near plane (0) to the far plane (1).
  const [near, far] = await Promise.all([
    navigator.unproject([x, y, 0]),
    navigator.unproject([x, y, 1]),
  ]);
  return new Vector3(...far.position)
    .sub(new Vector3(...near.position))
    .normalize();
}

function computeUnitCross(first, second) {
  return first.clone().cross(second).normalize();
}

/**
 * Recovers the frustum at unit distance, which Viro does not expose, from the
 * world rays through the view's corners. Opposite faces of a frustum meet along
 * the camera's axes, so the rays need no matching pose and the phone may move.
 * Resolves to null if the calls straddled a frame.
 */
export async function measureProjection(
  navigator,
  {widthPixels, heightPixels},
) {
  const [topLeft, topRight, bottomLeft, bottomRight, repeatedTopLeft] =
    await Promise.all(
      [
        [0, 0],
        [widthPixels, 0],
        [0, heightPixels],
        [widthPixels, heightPixels],
        [0, 0],
      ].map(corner => measureRay(navigator, corner)),
    );
  if (topLeft.distanceTo(repeatedTopLeft) > MAX_RAY_DRIFT_RADIANS) {
    return null;
  }

  const xAxis = computeUnitCross(
    computeUnitCross(bottomLeft, bottomRight),
    computeUnitCross(topLeft, topRight),
  );
  const yAxis = computeUnitCross(
    computeUnitCross(bottomRight, topRight),
    computeUnitCross(bottomLeft, topLeft),
  );
  const forward = computeUnitCross(yAxis, xAxis);
  const getSlope = (ray, axis) => ray.dot(axis) / ray.dot(forward);
  return {
    left: getSlope(topLeft, xAxis),
    right: getSlope(bottomRight, xAxis),
    top: getSlope(topLeft, yAxis),
    bottom: getSlope(bottomRight, yAxis),
  };
}
