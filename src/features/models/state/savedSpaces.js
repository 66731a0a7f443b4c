import {findByElement} from '../elementRefs';

// Each set of elements has a space of its own, so arranging one set never
// changes another, even where both come from the same documents.

export function sortByRecency(spacesById) {
  return Object.values(spacesById).sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
}

export function getElementRefs(models) {
  return models.map(model => model.elementRef);
}

export function hasElements(space, elementRefs) {
  return elementRefs.every(elementRef =>
    findByElement(space.models, elementRef),
  );
}

/** Finds the space that holds exactly `elementRefs`, in any order. */
export function findSpace(spacesById, elementRefs) {
  return sortByRecency(spacesById).find(
    space =>
      space.models.length === elementRefs.length &&
      hasElements(space, elementRefs),
  );
}

/**
 * The layout of an element that opens alone: the newer of its own space and a
 * pinned set, because a pin covers every document in that set. Failing both,
 * the layout that it had beside other elements of its document.
 */
export function findSingleEntry(spacesById, elementRef) {
  const spaces = sortByRecency(spacesById).filter(space =>
    hasElements(space, [elementRef]),
  );
  const space =
    spaces.find(({pinned, models}) => pinned || models.length === 1) ??
    spaces.find(({documentKey}) => documentKey === elementRef.documentId);
  return space && findByElement(space.models, elementRef);
}
