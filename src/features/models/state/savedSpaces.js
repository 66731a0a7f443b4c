import {
  DEFAULT_PLACEMENT,
  DEFAULT_VIEW_STATE,
} from 'dryfit-functions/shared/layoutSchema';
import {omit} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';

import {getModelKey} from '../elementRefs';

// Each set of elements has a space of its own, so arranging one set never
// changes another, even where both come from the same documents.

/** Replaces what an `elementRef` holds of CAD data, other than ids. */
export const REDACTED_FIELDS = {
  documentName: 'Document',
  name: 'Model',
  versionName: null,
  configurationName: null,
  microversionId: null,
};

export function createEntry(elementRef, scale = null) {
  return {
    id: getModelKey(elementRef),
    elementRef,
    placement: {...DEFAULT_PLACEMENT, scale},
    viewState: DEFAULT_VIEW_STATE,
  };
}

/** The `{id, models}` on screen, or null. `layouts` is the slice's state. */
export function getOpenSpace({sessionSpace, draftSpace, spaces, openSpaceId}) {
  return sessionSpace ?? draftSpace ?? spaces[openSpaceId] ?? null;
}

export function findEntry(space, modelId) {
  return space?.models.find(entry => entry.id === modelId);
}

/** Returns `entries` with each replaced by the one of `replacements` that has its id. */
export function replaceEntries(entries, replacements) {
  return entries.map(
    entry => replacements.find(({id}) => id === entry.id) ?? entry,
  );
}

export function includesModels(space, entries) {
  return entries.every(({id}) => findEntry(space, id));
}

export const isPlaced = entry => entry.placement.offset !== null;

/** Whether `space` exists and all of its models are placed. */
export const isArranged = space => space?.models.every(isPlaced) ?? false;

export function isRedacted({elementRef}) {
  return Object.entries(REDACTED_FIELDS).every(
    ([name, value]) => elementRef[name] === value,
  );
}

/** A space is not listed once deletion, unlinking or a loss of access has redacted it. */
export const isListed = space => !space.models.some(isRedacted);

/** Whether `space` exists and has no CAD name, as after its deletion. */
export const isFullyRedacted = space =>
  space?.models.every(isRedacted) ?? false;

export function hasSameLayout(firstEntries, secondEntries) {
  const omitNames = entry => omit(entry, ['elementRef']);
  return isEqual(firstEntries.map(omitNames), secondEntries.map(omitNames));
}

/** Identifies a set of models, in any order and on every phone. */
export function getSetKey(entries) {
  return JSON.stringify(entries.map(entry => entry.id).sort());
}

/** Finds the first of `spaces` that holds exactly the models of `entries`. */
export function findSpace(spaces, entries) {
  return spaces.find(
    space =>
      space.models.length === entries.length && includesModels(space, entries),
  );
}

/**
 * The entry of a model that opens alone: from its own space, or else the one
 * that it had beside other elements of its document.
 */
export function findSingleEntry(spaces, {id, elementRef}) {
  const candidates = spaces.filter(space => findEntry(space, id));
  const space =
    candidates.find(({models}) => models.length === 1) ??
    candidates.find(({documentKey}) => documentKey === elementRef.documentId);
  return findEntry(space, id);
}
