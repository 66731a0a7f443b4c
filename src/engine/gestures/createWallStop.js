import {Vector3} from 'three';

import {WALL_EXTENSION_METERS} from '../inspection/clearance/measureWallGaps';
import {getWallDistance} from '../placement';
import {ModelPosition} from '../position';

// A drag that continues this far beyond a wall passes through it.
const MAX_OVERSHOOT_METERS = 0.25;
// Tracking moves a wall by this much into a model that touches it.
const MAX_START_DEPTH_METERS = 0.025;
// A wall that is more nearly parallel to the model's surface is that surface.
const MAX_SURFACE_COSINE = 0.8;
// In an acute corner, the correction for one wall moves the model into the other.
const PASS_COUNT = 4;

/** Returns `{wall, plane, minDistanceMeters}`: how near to each wall the model's `offset` can be. */
function listLimits(scene, {batchedModel, storedLayout: placement}) {
  const planes = scene.getViewMode() === 'ar' ? scene.getPlanes() : [];
  const {origin} = scene.spaceRoot;
  const position = new ModelPosition({placement, batchedModel, origin, planes});
  return planes
    .filter(({kind}) => kind === 'wall')
    .flatMap(wall => {
      const plane = position.getSpacePlane(wall);
      const gapMeters = position.measureDistance(wall, placement);
      const isIgnored =
        gapMeters < -MAX_START_DEPTH_METERS ||
        Math.abs(plane.normal.dot(placement.surfaceNormal)) >
          MAX_SURFACE_COSINE;
      const minDistanceMeters =
        plane.distanceToPoint(placement.offset) - Math.max(gapMeters, 0);
      return isIgnored ? [] : {wall, plane, minDistanceMeters};
    });
}

/**
 * Returns a function that limits the space-frame offset of a dragged ModelNode, so that
 * the assembled model slides along a wall. `onContact` runs when it meets another wall.
 */
export function createWallStop(scene, node, onContact) {
  const {restBounds, storedLayout} = node;
  const limits = listLimits(scene, node);
  const reachMeters =
    (restBounds.min.distanceTo(restBounds.max) * storedLayout.scale) / 2 +
    WALL_EXTENSION_METERS;
  let previousContacts = [];

  return function limitOffset(requestedOffset) {
    const offset = requestedOffset.clone();
    const worldPoint = scene.spaceRoot.localToWorld(offset.clone());
    const getDepthMeters = ({plane, minDistanceMeters}) =>
      Math.max(0, minDistanceMeters - plane.distanceToPoint(offset));
    const activeLimits = limits.filter(
      limit =>
        getDepthMeters(limit) < MAX_OVERSHOOT_METERS &&
        getWallDistance(limit.wall, worldPoint) < reachMeters,
    );
    const contacts = activeLimits.filter(limit => getDepthMeters(limit) > 0);
    if (contacts.some(limit => !previousContacts.includes(limit))) {
      onContact();
    }
    previousContacts = contacts;

    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
      for (const limit of activeLimits) {
        const direction = limit.plane.normal
          .clone()
          .projectOnPlane(new Vector3().copy(storedLayout.surfaceNormal));
        offset.addScaledVector(
          direction,
          getDepthMeters(limit) / direction.lengthSq(),
        );
      }
    }
    return offset;
  };
}
