import {MathUtils} from 'three';

const MIN_INCIDENCE_RADIANS = MathUtils.degToRad(20);
const MAX_DISTANCE_RATIO = 3;

// On a plane seen edge-on, one point of finger travel would be metres.
function tiltTowardsViewer(normal, viewDirection) {
  const incidenceSine = -normal.dot(viewDirection);
  if (incidenceSine >= Math.sin(MIN_INCIDENCE_RADIANS)) {
    return normal.clone();
  }
  return normal
    .clone()
    .projectOnPlane(viewDirection)
    .setLength(Math.cos(MIN_INCIDENCE_RADIANS))
    .addScaledVector(viewDirection, -Math.sin(MIN_INCIDENCE_RADIANS));
}

/**
 * Returns `getTranslation(worldRay)`: the movement perpendicular to `normal` of
 * the point `distanceMeters` along `startRay`. It is zero for `startRay`
 * and stays bounded at and above the horizon.
 */
export function createDragPlane({startRay, distanceMeters, normal}) {
  const startPoint = startRay.at(distanceMeters, startRay.origin.clone());
  const planeNormal = tiltTowardsViewer(normal, startRay.direction);
  const maxDistanceMeters = distanceMeters * MAX_DISTANCE_RATIO;

  return function getTranslation(worldRay) {
    const heightMeters = Math.max(
      0,
      planeNormal.dot(worldRay.origin) - planeNormal.dot(startPoint),
    );
    const descentRate = Math.max(1e-6, -planeNormal.dot(worldRay.direction));
    return worldRay
      .at(
        Math.min(heightMeters / descentRate, maxDistanceMeters),
        startPoint.clone(),
      )
      .sub(startPoint)
      .projectOnPlane(normal);
  };
}
