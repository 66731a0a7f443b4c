import {
  alignPlacements,
  isSamePlacement,
  transformPlacement,
} from '../../../engine/pins';
import {listSupportedEntries} from '../../../engine/placement';
import {
  getSupportPlane,
  measureGapMeters,
  translateOrigin,
} from './surfaceContact';

const CONTACT_TOLERANCE_METERS = 1e-4;
const MIN_PARALLEL_COSINE = 1 - 1e-9;

const listPlaced = entries => entries.filter(({placement}) => placement.offset);

/** The model that a guest's tap puts on their surface. */
function findBaseEntry(placedEntries) {
  const entries = listSupportedEntries(placedEntries);
  return (
    entries.find(({placement}) => placement.surfaceNormal.y > 0) ?? entries[0]
  );
}

function hasUnchangedPlacement(previousEntries, entries) {
  return entries.some(({id, placement}) =>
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
 * Returns `getNextOrigin(update)`, which keeps a guest's copy on the surface that they
 * chose. It follows the host's slides, turns and raises, but not a relocation, which
 * concerns the host's room only. The models always keep their relative placements.
 */
export function createOriginTracker(getRestBounds) {
  // `{origin, surface, modelId, worldPlacement}`, in the world frame.
  let base = null;
  let relocationCountsByModelId = {};

  function createBase(placedEntries, origin) {
    const {id: modelId, placement} = findBaseEntry(placedEntries);
    const worldPlacement = transformPlacement(placement, origin);
    const surface = getSupportPlane(worldPlacement);
    return {origin, surface, modelId, worldPlacement};
  }

  function moveBase({id: modelId, placement}, isRelocated) {
    const origin = restOnSurface({
      origin: isRelocated
        ? {...base.origin, ...alignPlacements(placement, base.worldPlacement)}
        : base.origin,
      placement,
      restBounds: getRestBounds(modelId),
      surface: base.surface,
    });
    const worldPlacement = origin && transformPlacement(placement, origin);
    base = {...base, origin, modelId, worldPlacement};
  }

  return function getNextOrigin(update) {
    const {origin, getRelocationCount} = update;
    const previousEntries = listPlaced(update.previousEntries);
    const entries = listPlaced(update.entries);
    const previousCounts = relocationCountsByModelId;
    relocationCountsByModelId = Object.fromEntries(
      entries.map(({id}) => [id, getRelocationCount(id)]),
    );
    if (!origin) {
      return null;
    }
    if (base?.origin !== origin && previousEntries.length > 0) {
      base = createBase(previousEntries, origin);
    }
    if (base?.origin !== origin || entries.length === 0) {
      return origin;
    }

    const entry = entries.find(({id}) => id === base.modelId);
    if (!hasUnchangedPlacement(previousEntries, entries)) {
      const isRelocated =
        !entry || getRelocationCount(entry.id) !== previousCounts[entry.id];
      moveBase(entry ?? findBaseEntry(entries), isRelocated);
    } else if (!entry || !hasUnchangedPlacement(previousEntries, [entry])) {
      // Another model stays, so the origin does, and the base gets a new surface.
      base = createBase(entries, origin);
    }
    return base.origin;
  };
}
