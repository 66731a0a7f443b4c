import {minBy} from 'es-toolkit/array';
import {Plane, Vector3} from 'three';

import {raycastPlanes} from '../placement';

// Tracking is good to about this, so a smaller gap or overlap is contact.
export const ROOM_TOLERANCE_METERS = 0.01;

// A depth hit this far in front of a plane is on another object, and is not noise.
const MIN_OBJECT_DEPTH_METERS = 0.1;

/**
 * The world point of the real surface on `worldRay`, as an array, or null. `hits` are
 * tracking's `{source, point}` along that ray. Planes are the most accurate source,
 * then depth, then feature points.
 */
export function findRoomPoint(worldRay, {planes, hits}) {
  const getDistance = point =>
    worldRay.origin.distanceTo(new Vector3(...point));
  const planePoint = raycastPlanes(worldRay, planes)?.point.toArray();
  const allHits = planePoint
    ? [{source: 'plane', point: planePoint}, ...hits]
    : hits;
  const [onPlane, inDepth, onFeature] = ['plane', 'depth', 'feature'].map(
    source =>
      minBy(
        allHits.filter(hit => hit.source === source).map(hit => hit.point),
        getDistance,
      ),
  );
  const isPlaneHidden =
    onPlane &&
    inDepth &&
    getDistance(onPlane) - getDistance(inDepth) > MIN_OBJECT_DEPTH_METERS;
  return isPlaneHidden ? inDepth : (onPlane ?? inDepth ?? onFeature ?? null);
}

/** How far above its base `worldRay` passes the nearest upright edge of a MarkedBox. */
export function findHeightAtRay(worldRay, {outline}, maxHeightMeters) {
  const approaches = outline.map(corner => {
    const base = new Vector3(...corner);
    const top = base.clone().setY(base.y + maxHeightMeters);
    const point = new Vector3();
    const distanceSq = worldRay.distanceSqToSegment(base, top, null, point);
    return {distanceSq, heightMeters: point.y - base.y};
  });
  return minBy(approaches, ({distanceSq}) => distanceSq).heightMeters;
}

/** The distance between two `[x, y, z]`. */
export function getPointDistance(first, second) {
  return new Vector3(...first).distanceTo(new Vector3(...second));
}

/** As getPointDistance, seen from above. */
export function getLevelDistance(first, second) {
  return Math.hypot(second[0] - first[0], second[2] - first[2]);
}

/** Where `worldRay` meets the vertical plane through two points, as an array, or null. */
export function intersectUprightPlane(worldRay, points) {
  const [first, second] = points.map(point => new Vector3(...point));
  const above = first.clone().setY(first.y + 1);
  const plane = new Plane().setFromCoplanarPoints(first, second, above);
  return worldRay.intersectPlane(plane, new Vector3())?.toArray() ?? null;
}
