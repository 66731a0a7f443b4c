import {isEqual} from 'es-toolkit/predicate';
import {Vector3} from 'three';

import {
  getModelToSpaceMatrix,
  getModelToSpaceQuaternion,
  getSurfaceRotationDegrees,
  getSurfaceToModelQuaternion,
  serializeVector,
  snapNormal,
} from './layoutMatrix';
import {clampScale, DESK_SCALE, FULL_SCALE, QUARTER_SCALE} from './scaleLimits';

// An entry in this file is `{id, placement}`. A mounted model's placement is in the
// same frame as its parent's, so it stays valid when the parent is removed.

const ROUNDING_TOLERANCE = 1e-9;

/** The Placement fields of a model that is on no other. */
export const UNMOUNTED_FIELDS = {parentModelId: null, mountPoint: null};

function findReferencedEntry(entries, {placement}) {
  return entries.find(
    entry =>
      entry.id === placement.parentModelId &&
      entry.placement.offset &&
      placement.offset,
  );
}

/** Follows `parentModelId` from `entry`, and stops before it would repeat an entry. */
function listReferencedEntries(entries, entry) {
  const chain = [];
  let parent = findReferencedEntry(entries, entry);
  while (parent && !chain.includes(parent)) {
    chain.push(parent);
    parent = findReferencedEntry(entries, parent);
  }
  return chain;
}

/** Whether following `parentModelId` from `entry` leads back to it. */
export function isInMountCycle(entries, entry) {
  return listReferencedEntries(entries, entry).some(({id}) => id === entry.id);
}

/** The entry that `entry` is mounted on. Null if that one is absent, unplaced or closes a cycle. */
export function findParentEntry(entries, entry) {
  const parent = findReferencedEntry(entries, entry);
  return parent && !isInMountCycle(entries, entry) ? parent : null;
}

/** The unmounted entry at the base of the chain that `entry` is in. */
export function findRootEntry(entries, entry) {
  const parent = findParentEntry(entries, entry);
  return parent ? findRootEntry(entries, parent) : entry;
}

function listChildEntries(entries, modelId) {
  return entries.filter(
    entry => findParentEntry(entries, entry)?.id === modelId,
  );
}

/** The entries mounted on `modelId`, directly or not. Each follows its parent in the list. */
export function listMountedEntries(entries, modelId) {
  return listChildEntries(entries, modelId).flatMap(child => [
    child,
    ...listMountedEntries(entries, child.id),
  ]);
}

/**
 * The placed entries that a surface of the room supports. If there is none, those
 * whose parent was removed.
 */
export function listSupportedEntries(entries) {
  const roots = entries.filter(
    entry => entry.placement.offset && !findParentEntry(entries, entry),
  );
  const supported = roots.filter(({placement}) => !placement.parentModelId);
  return supported.length > 0 ? supported : roots;
}

/** Returns `entry` without a `parentModelId` that `findParentEntry` ignores. */
export function clearInvalidParent(entries, entry) {
  return !entry.placement.parentModelId || findParentEntry(entries, entry)
    ? entry
    : {...entry, placement: {...entry.placement, ...UNMOUNTED_FIELDS}};
}

/** The scale of a mounted model once its parent's has changed, within the scale limits. */
export function getMountedScale(scale, previousParentScale, parentScale) {
  const nextScale = clampScale((scale / previousParentScale) * parentScale);
  return (
    [scale, DESK_SCALE, QUARTER_SCALE, FULL_SCALE].find(
      exactScale => Math.abs(exactScale - nextScale) < ROUNDING_TOLERANCE,
    ) ?? nextScale
  );
}

/** Returns `placement` moved rigidly with a parent that went from one Placement to another. */
export function moveWithParent(placement, previousParent, parent) {
  if (isEqual(previousParent, parent)) {
    return placement;
  }
  const offset = new Vector3()
    .copy(placement.offset)
    .applyMatrix4(getModelToSpaceMatrix(previousParent).invert())
    .applyMatrix4(getModelToSpaceMatrix(parent));
  const surfaceToSpaceQuaternion = getModelToSpaceQuaternion(parent)
    .multiply(getModelToSpaceQuaternion(previousParent).invert())
    .multiply(getModelToSpaceQuaternion(placement))
    .multiply(getSurfaceToModelQuaternion(placement.upAxis));
  const normal = snapNormal(
    new Vector3(0, 1, 0).applyQuaternion(surfaceToSpaceQuaternion),
    ROUNDING_TOLERANCE,
  );
  const front = new Vector3(0, 0, 1).applyQuaternion(surfaceToSpaceQuaternion);
  return {
    ...placement,
    scale: getMountedScale(placement.scale, previousParent.scale, parent.scale),
    offset: serializeVector(offset),
    rotationY: getSurfaceRotationDegrees(normal, front),
    surfaceNormal: serializeVector(normal),
    elevationMeters:
      placement.elevationMeters * (parent.scale / previousParent.scale),
  };
}

/**
 * Returns the changed entries of the models mounted on `modelId`, for its new
 * `placement`. A model's first placement unmounts those that still refer to it.
 */
export function planMountedEntries(entries, modelId, placement) {
  const previous = entries.find(({id}) => id === modelId).placement;
  if (!previous.offset || !placement.offset) {
    return entries
      .filter(entry => entry.placement.parentModelId === modelId)
      .map(entry => clearInvalidParent([], entry));
  }
  return listChildEntries(entries, modelId).flatMap(child => {
    const moved = moveWithParent(child.placement, previous, placement);
    return [
      {...child, placement: moved},
      ...planMountedEntries(entries, child.id, moved),
    ];
  });
}
