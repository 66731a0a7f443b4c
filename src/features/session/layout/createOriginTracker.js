import {Vector3} from 'three';

import {
  alignPlacements,
  isSamePlacement,
  transformPlacement,
} from '../../../engine/pins';
import {listSupportedEntries} from '../../../engine/placement';
import {
  getSupportPlane,
  measureGapMeters,
  SURFACE_TOLERANCE_METERS,
  translateOrigin,
} from './surfaceContact';

const CONTACT_TOLERANCE_METERS = 1e-4;
const MIN_PARALLEL_COSINE = 1 - 1e-9;
// About the length of a desk.
const MAX_NEIGHBOR_DISTANCE_METERS = 1.5;

const listPlaced = entries => entries.filter(({placement}) => placement.offset);

/** The model that a guest's tap puts on their surface. */
function findBaseEntry(placedEntries) {
  const entries = listSupportedEntries(placedEntries);
  return (
    entries.find(({placement}) => placement.surfaceNormal.y > 0) ?? entries[0]
  );
}

function listUnchangedEntries(previousEntries, entries) {
  return entries.filter(({id, placement}) =>
    previousEntries.some(
      previous =>
        previous.id === id && isSamePlacement(previous.placement, placement),
    ),
  );
}

/**
 * Returns `origin`, moved so that a model rests on the Plane `surface`. Returns null
 * if that needs `restBounds` and the model has not loaded.
 */
function restOnSurface({origin, placement, restBounds, surface}) {
  const worldPlacement = transformPlacement(placement, origin);
  const support = getSupportPlane(worldPlacement);
  const isParallel = surface.normal.dot(support.normal) > MIN_PARALLEL_COSINE;
  if (!isParallel && !restBounds) {
    return null;
  }
  const gapMeters = isParallel
    ? surface.constant - support.constant
    : measureGapMeters(surface, worldPlacement, restBounds);
  return Math.abs(gapMeters) < CONTACT_TOLERANCE_METERS
    ? origin
    : translateOrigin(origin, surface.normal, -gapMeters);
}

/**
 * Returns `getNextOrigin(update)`, which keeps one model, the base, on the surface that
 * a guest chose. The base follows the host's slides, turns and raises, but not a
 * relocation, which concerns the host's room only. The models always keep their
 * relative placements.
 */
export function createOriginTracker(getRestBounds) {
  // `{origin, surface, modelId, worldPlacement}`, in the world frame.
  let base = null;
  let relocationKeysByModelId = {};

  function createBase({id: modelId, placement}, origin) {
    const worldPlacement = transformPlacement(placement, origin);
    const surface = getSupportPlane(worldPlacement);
    return {origin, surface, modelId, worldPlacement};
  }

  /** Whether an entry rests on the surface of the base, near it. */
  function isNeighborOfBase({placement}) {
    const {offset, elevationMeters} = transformPlacement(
      placement,
      base.origin,
    );
    const point = new Vector3().copy(offset);
    const gapMeters = base.surface.distanceToPoint(point) - elevationMeters;
    return (
      Math.abs(gapMeters) < SURFACE_TOLERANCE_METERS &&
      point.distanceTo(base.worldPlacement.offset) <
        MAX_NEIGHBOR_DISTANCE_METERS
    );
  }

  function moveBase({id: modelId, placement}, initialOrigin) {
    const origin = restOnSurface({
      origin: initialOrigin,
      placement,
      restBounds: getRestBounds(modelId),
      surface: base.surface,
    });
    const worldPlacement = origin && transformPlacement(placement, origin);
    base = {...base, origin, modelId, worldPlacement};
  }

  /** If a neighbor remains, it becomes the base, and the guest sees the model move. */
  function relocateBase(entry, unchangedEntries) {
    const neighbor = unchangedEntries.find(isNeighborOfBase);
    if (neighbor) {
      base = createBase(neighbor, base.origin);
    } else {
      const pose = alignPlacements(entry.placement, base.worldPlacement);
      moveBase(entry, {...base.origin, ...pose});
    }
  }

  return function getNextOrigin(update) {
    const {origin, getRelocationKey} = update;
    const previousEntries = listPlaced(update.previousEntries);
    const entries = listPlaced(update.entries);
    const previousKeys = relocationKeysByModelId;
    relocationKeysByModelId = Object.fromEntries(
      entries.map(({id}) => [id, getRelocationKey(id)]),
    );
    if (!origin) {
      return null;
    }
    if (base?.origin !== origin && previousEntries.length > 0) {
      base = createBase(findBaseEntry(previousEntries), origin);
    }
    if (base?.origin !== origin || entries.length === 0) {
      return origin;
    }

    const supportedEntries = listSupportedEntries(entries);
    const entry =
      supportedEntries.find(({id}) => id === base.modelId) ??
      findBaseEntry(entries);
    const unchangedEntries = listUnchangedEntries(
      previousEntries,
      supportedEntries,
    );
    const isRelocated =
      entry.id !== base.modelId ||
      getRelocationKey(entry.id) !== previousKeys[entry.id];
    const hasMoved = !unchangedEntries.includes(entry);
    if (hasMoved && isRelocated) {
      relocateBase(entry, unchangedEntries);
    } else if (unchangedEntries.length === 0) {
      moveBase(entry, origin);
    } else if (hasMoved || entry.id !== base.modelId) {
      // Another model is unchanged, so the origin must be too.
      base = createBase(entry, origin);
    }
    return base.origin;
  };
}
