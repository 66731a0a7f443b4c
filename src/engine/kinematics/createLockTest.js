/** Whether a subassembly's lock in CAD could hold `mate`. A copy follows its seed. */
export function isLockable(mate) {
  return mate.ownerId !== '' && mate.seedMateId === null;
}

/**
 * Returns `isLocked(mate)`, given the ids of the assembly occurrences for which CAD
 * reports mate values. An empty report can mean a failed read, so it locks nothing.
 */
export function createLockTest(unlockedOwnerIds) {
  const ownerIds = new Set(unlockedOwnerIds);
  return mate =>
    ownerIds.size > 0 && isLockable(mate) && !ownerIds.has(mate.ownerId);
}
