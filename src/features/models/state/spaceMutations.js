import {current} from '@reduxjs/toolkit';
import {omit} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';

import {getDocumentKey} from '../elementRefs';

// These functions change Immer drafts of the layouts slice.

const REDACTED_FIELDS = {
  documentName: 'Document',
  name: 'Model',
  versionName: null,
  configurationName: null,
  microversionId: null,
};

const NEW_SPACE_FIELDS = {
  anchorId: null,
  pinned: false,
  editCount: 0,
  syncedEditCount: 0,
  syncedAt: null,
};

/** Assigns the `fields` that differ by value, and returns whether any did. */
export function assignChanges(draft, fields) {
  const previousFields = current(draft);
  const changes = Object.entries(fields).filter(
    ([name, value]) => !isEqual(previousFields[name], value),
  );
  Object.assign(draft, Object.fromEntries(changes));
  return changes.length > 0;
}

export function markEdited(space, timestamp) {
  space.editCount++;
  space.updatedAt = timestamp;
}

/** Moves a saved space to the top of the recent list. This is not an edit. */
export function markRecent({recencyRanks, spaces}, spaceId) {
  const maxRank = Math.max(0, ...Object.values(recencyRanks));
  if (spaces[spaceId] && recencyRanks[spaceId] !== maxRank) {
    recencyRanks[spaceId] = maxRank + 1;
  }
}

function isRedacted({elementRef}) {
  return Object.entries(REDACTED_FIELDS).every(
    ([name, value]) => elementRef[name] === value,
  );
}

export function updateListing(space) {
  space.isListed = !space.models.some(isRedacted);
}

/** Drops the CAD names of the entries from `documentId`, or of all without it. */
export function redactEntries({models}, documentId) {
  models
    .filter(entry => !documentId || entry.elementRef.documentId === documentId)
    .forEach(entry => Object.assign(entry.elementRef, REDACTED_FIELDS));
}

/**
 * As `redactEntries`, and takes the saved `space` off the recent list. Its layout
 * applies again if the user regains access and opens the same elements.
 */
export function redactSpace(space, timestamp, documentId) {
  const previousSpace = current(space);
  redactEntries(space, documentId);
  space.isListed = false;
  if (!isEqual(current(space), previousSpace)) {
    markEdited(space, timestamp);
  }
}

function hasSameLayout(firstEntries, secondEntries) {
  const omitNames = entry => omit(entry, ['elementRef']);
  return isEqual(firstEntries.map(omitNames), secondEntries.map(omitNames));
}

/**
 * Opens the saved space `id` if it has the layout of `models`. Otherwise opens
 * `models` as a draft, which leaves every saved space as it is.
 */
export function openSpace(layouts, {id, models}) {
  const savedSpace = layouts.spaces[id];
  const isSaved =
    savedSpace && hasSameLayout(current(savedSpace).models, models);
  layouts.openSpaceId = id;
  layouts.draftSpace = isSaved ? null : {id, models};
  layouts.sessionSpace = null;
  layouts.undoEntry = null;
  if (isSaved) {
    savedSpace.models.forEach(({elementRef}, index) =>
      assignChanges(
        elementRef,
        omit(models[index].elementRef, ['microversionId']),
      ),
    );
    updateListing(savedSpace);
    markRecent(layouts, id);
  }
}

function saveDraft(layouts, timestamp) {
  const {draftSpace, openSpaceId, spaces} = layouts;
  spaces[openSpaceId] = {
    ...(spaces[openSpaceId] ?? NEW_SPACE_FIELDS),
    ...draftSpace,
    documentKey: getDocumentKey(
      draftSpace.models.map(entry => entry.elementRef),
    ),
    updatedAt: timestamp,
  };
  layouts.draftSpace = null;
  updateListing(spaces[openSpaceId]);
}

/** Records an edit of the user's open space. A draft becomes the saved space of its id. */
export function commitEdit(layouts, timestamp) {
  if (layouts.draftSpace) {
    saveDraft(layouts, timestamp);
  }
  markEdited(layouts.spaces[layouts.openSpaceId], timestamp);
  markRecent(layouts, layouts.openSpaceId);
}

/**
 * Saves the draft, unless that would replace a saved layout. This is not an edit,
 * so the space stays on this phone until its first one.
 */
export function saveNewSpace(layouts, timestamp) {
  if (layouts.draftSpace && !layouts.spaces[layouts.openSpaceId]) {
    saveDraft(layouts, timestamp);
    markRecent(layouts, layouts.openSpaceId);
  }
}
