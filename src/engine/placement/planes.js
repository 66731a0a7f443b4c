import {Plane, Vector3} from 'three';

const MAX_HIT_DISTANCE_METERS = 15;
const MIN_WALL_SPAN_METERS = 0.15;
const WALL_MARGIN_METERS = 1.5;
const WALL_HEIGHT_METERS = 2.5;

const createVector = array => new Vector3().fromArray(array);

// ARKit and ARCore report convex outlines, in either winding.
function isInsideOutline(point, outline, normal) {
  const sides = outline.map((corner, index) => {
    const start = createVector(corner);
    const edge = createVector(outline[(index + 1) % outline.length]).sub(start);
    return edge.cross(point.clone().sub(start)).dot(normal);
  });
  return (
    outline.length >= 3 &&
    (sides.every(side => side >= 0) || sides.every(side => side <= 0))
  );
}

function intersectUnboundedPlane(ray, plane) {
  const normal = createVector(plane.normal);
  const isFacingRay = normal.dot(ray.direction) < 0;
  if (plane.orientation === 'horizontal' && !isFacingRay) {
    return null;
  }
  if (!isFacingRay) {
    normal.negate();
  }
  const point = ray.intersectPlane(
    new Plane().setFromNormalAndCoplanarPoint(
      normal,
      createVector(plane.center),
    ),
    new Vector3(),
  );
  const distanceMeters = point?.distanceTo(ray.origin) ?? Infinity;
  if (distanceMeters > MAX_HIT_DISTANCE_METERS) {
    return null;
  }
  return {plane, point, normal, distanceMeters};
}

/**
 * Returns the nearest `{plane, point, normal, distanceMeters}` inside the
 * outline of a tracked plane, or null. The back of a horizontal plane is ignored.
 */
export function raycastPlanes(worldRay, planes) {
  let nearestHit = null;
  for (const plane of planes) {
    const hit = intersectUnboundedPlane(worldRay, plane);
    if (
      hit &&
      hit.distanceMeters < (nearestHit?.distanceMeters ?? Infinity) &&
      isInsideOutline(hit.point, plane.outline, hit.normal)
    ) {
      nearestHit = hit;
    }
  }
  return nearestHit;
}

/**
 * Like `raycastPlanes` on upward planes, but the lowest floor is unbounded,
 * because a detected floor seldom reaches the foot of a wall.
 */
export function raycastFloor(worldRay, planes) {
  const upwardPlanes = planes
    .filter(plane => plane.normal[1] > 0)
    .sort((first, second) => first.center[1] - second.center[1]);
  const lowestFloor = upwardPlanes.find(plane => plane.kind !== 'table');
  return (
    raycastPlanes(worldRay, upwardPlanes) ??
    (lowestFloor ? intersectUnboundedPlane(worldRay, lowestFloor) : null)
  );
}

/**
 * Returns a vertical plane through two points at the foot of a wall, facing
 * `viewerPosition`, or null when the points are too close to give a direction.
 */
export function createMarkedWall({id, startPoint, endPoint, viewerPosition}) {
  const direction = endPoint.clone().sub(startPoint).setY(0);
  const spanMeters = direction.length();
  if (spanMeters < MIN_WALL_SPAN_METERS) {
    return null;
  }
  direction.normalize();

  const midpoint = startPoint.clone().lerp(endPoint, 0.5);
  const normal = new Vector3(-direction.z, 0, direction.x);
  if (normal.dot(viewerPosition.clone().sub(midpoint)) < 0) {
    normal.negate();
  }

  const halfWidthMeters = spanMeters / 2 + WALL_MARGIN_METERS;
  const getWallPoint = (alongMeters, heightMeters) =>
    midpoint
      .clone()
      .addScaledVector(direction, alongMeters)
      .setY(midpoint.y + heightMeters)
      .toArray();
  return {
    id,
    kind: 'wall',
    orientation: 'vertical',
    center: getWallPoint(0, WALL_HEIGHT_METERS / 2),
    normal: normal.toArray(),
    outline: [
      getWallPoint(-halfWidthMeters, 0),
      getWallPoint(halfWidthMeters, 0),
      getWallPoint(halfWidthMeters, WALL_HEIGHT_METERS),
      getWallPoint(-halfWidthMeters, WALL_HEIGHT_METERS),
    ],
  };
}
