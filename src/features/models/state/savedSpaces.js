// Each set of elements has a space of its own, so arranging one set never
// changes another, even where both come from the same documents.

/** The `{id, models}` on screen, or null. `layouts` is the slice's state. */
export function getOpenSpace({sessionSpace, draftSpace, spaces, openSpaceId}) {
  return sessionSpace ?? draftSpace ?? spaces[openSpaceId] ?? null;
}

export function findEntry(space, modelId) {
  return space?.models.find(entry => entry.id === modelId);
}

export function includesModels(space, entries) {
  return entries.every(({id}) => findEntry(space, id));
}

export function hasUnsentEdits({editCount, syncedEditCount}) {
  return editCount > syncedEditCount;
}

/** Finds the first of `spaces` that holds exactly the models of `entries`, in any order. */
export function findSpace(spaces, entries) {
  return spaces.find(
    space =>
      space.models.length === entries.length && includesModels(space, entries),
  );
}

/**
 * The entry of a model that opens alone: from its own space or a pinned set,
 * whichever is first in `spaces`, because a pin covers every document in that
 * set. Failing both, the entry that it had beside other elements of its document.
 */
export function findSingleEntry(spaces, {id, elementRef}) {
  const candidates = spaces.filter(space => findEntry(space, id));
  const space =
    candidates.find(({pinned, models}) => pinned || models.length === 1) ??
    candidates.find(({documentKey}) => documentKey === elementRef.documentId);
  return findEntry(space, id);
}
