import {weakMapMemoize} from '@reduxjs/toolkit';
import {sortBy} from 'es-toolkit/array';

import {
  alignPlacements,
  invertPose,
  isSamePlacement,
  transformPlacement,
} from '../../../engine/pins';
import {
  DESK_SCALE,
  findParentEntry,
  moveWithParent,
} from '../../../engine/placement';
import {isPlaced} from './savedSpaces';

// In this file `pins` is the state of the pins slice, with a `foundAnchor`. The
// memoized functions keep the identity of whatever an action does not change.

const getWorldPlacement = weakMapMemoize((placement, pivotPoint, anchorPose) =>
  transformPlacement({...placement, pivotPoint}, anchorPose),
);

const getSpacePlacement = weakMapMemoize((worldPlacement, origin) =>
  transformPlacement(worldPlacement, invertPose(origin)),
);

const getAlignedPose = weakMapMemoize(alignPlacements);
const getMountedPlacement = weakMapMemoize(moveWithParent);
const getPinOrigin = weakMapMemoize(pose => ({...pose, source: 'pin'}));

const replacePlacement = weakMapMemoize((entry, placement) =>
  isPlaced(entry) && isSamePlacement(entry.placement, placement)
    ? entry
    : {...entry, placement},
);

const clearOffset = weakMapMemoize(entry => ({
  ...entry,
  placement: {...entry.placement, offset: null},
}));

const reduceScale = weakMapMemoize(placement => ({
  ...placement,
  scale: DESK_SCALE,
}));

/** The pin of an entry's document, if it is on the found anchor. */
export function getFoundPin({pinsByDocumentId, foundAnchor}, {elementRef}) {
  const pin = pinsByDocumentId[elementRef.documentId];
  return pin?.anchorData === foundAnchor.anchorData
    ? (foundAnchor.draftPinsById?.[pin.id] ?? pin)
    : undefined;
}

/** The placement that the found pin holds for an entry's model, in the anchor frame. */
export function getPinnedPlacement(pins, entry) {
  return getFoundPin(pins, entry)?.placementsByModelId[entry.id];
}

function getSubstitutePlacement(pins, entry) {
  const pin = getFoundPin(pins, entry);
  const {substituteModelId, isSubstituteReduced} = pins.foundAnchor;
  if (!pin || entry.id !== substituteModelId) {
    return undefined;
  }
  const [placement] = Object.values(pin.placementsByModelId);
  return placement && isSubstituteReduced ? reduceScale(placement) : placement;
}

/** Returns `{entry, worldPlacement}` for each of `entries` that the found pin positions. */
export function listPinnedModels(entries, pins) {
  const {pose, pivotsByModelId} = pins.foundAnchor;
  const getPlacement = entries.some(entry => getPinnedPlacement(pins, entry))
    ? getPinnedPlacement
    : getSubstitutePlacement;
  return entries.flatMap(entry => {
    const placement = getPlacement(pins, entry);
    if (!placement) {
      return [];
    }
    const pivotPoint = pivotsByModelId[entry.id] ?? placement.pivotPoint;
    const worldPlacement = getWorldPlacement(placement, pivotPoint, pose);
    return [{entry, worldPlacement}];
  });
}

/**
 * Returns the `{entries, origin}` on screen. While a pin is found, each pinned
 * model is where the pin holds it, and the origin is such that the other models
 * keep their saved offsets from one of them, or from the model that they are mounted
 * on. No saved layout changes.
 */
export function applyFoundPin(entries, storedOrigin, pins) {
  if (!pins.foundAnchor) {
    return {entries, origin: storedOrigin};
  }
  const pinnedModels = listPinnedModels(entries, pins);
  // Sorted, so that the order of opening does not move the other models.
  const reference = sortBy(pinnedModels, [({entry}) => entry.id]).find(
    ({entry}) => isPlaced(entry),
  );
  const origin = reference
    ? getPinOrigin(
        getAlignedPose(reference.entry.placement, reference.worldPlacement),
      )
    : (storedOrigin ?? getPinOrigin(pins.foundAnchor.pose));
  // If the set never placed a pinned model, no offset relates the others to the pin.
  const hasOffsets = Boolean(reference ?? storedOrigin);

  function followParent(entry) {
    const parent = findParentEntry(entries, entry);
    if (!parent) {
      return entry;
    }
    const {placement} = applyToEntry(parent);
    return replacePlacement(
      entry,
      getMountedPlacement(entry.placement, parent.placement, placement),
    );
  }

  function applyToEntry(entry) {
    const pinnedModel = pinnedModels.find(model => model.entry === entry);
    if (!pinnedModel) {
      return hasOffsets ? followParent(entry) : clearOffset(entry);
    }
    const placement = getSpacePlacement(pinnedModel.worldPlacement, origin);
    return replacePlacement(entry, placement);
  }
  return {entries: entries.map(applyToEntry), origin};
}
