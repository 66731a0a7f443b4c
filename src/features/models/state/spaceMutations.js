import {current, original} from '@reduxjs/toolkit';
import {difference} from 'es-toolkit/array';
import {omit} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';

import {getDocumentKey} from '../elementRefs';
import {findEntry, hasSameLayout, isArranged} from './savedSpaces';
import {listChangedKeys, listElementRefKeys} from './spaceFields';

// These functions change Immer drafts of the layouts slice.

/** Assigns the `fields` that differ by value, and returns whether any did. */
export function assignChanges(draft, fields) {
  const previousFields = current(draft);
  const changes = Object.entries(fields).filter(
    ([name, value]) => !isEqual(previousFields[name], value),
  );
  Object.assign(draft, Object.fromEntries(changes));
  return changes.length > 0;
}

export function markEdited(space, fieldKeys, timestamp) {
  for (const fieldKey of fieldKeys) {
    space.unsentEdits[fieldKey] = (space.unsentEdits[fieldKey] ?? 0) + 1;
    space.updatedAt = timestamp;
  }
}

/** Moves a saved space to the top of the recent list. This is not an edit. */
export function markRecent({recencyRanks, spaces}, spaceId) {
  const maxRank = Math.max(0, ...Object.values(recencyRanks));
  if (spaces[spaceId] && recencyRanks[spaceId] !== maxRank) {
    recencyRanks[spaceId] = maxRank + 1;
  }
}

export function closeOwnSpace(layouts) {
  layouts.openSpaceId = null;
  layouts.draftSpace = null;
  layouts.undoEntry = null;
}

/**
 * Opens the saved space `id` if it has the layout of `models`. Otherwise opens
 * `models` as a draft, which leaves every saved space as it is.
 */
export function openSpace(layouts, {id, arrangementId, models}) {
  const savedSpace = layouts.spaces[id];
  const isSaved =
    savedSpace && hasSameLayout(current(savedSpace).models, models);
  layouts.openSpaceId = id;
  layouts.draftSpace = isSaved ? null : {id, arrangementId, models};
  layouts.sessionSpace = null;
  layouts.undoEntry = null;
  if (isSaved) {
    savedSpace.models.forEach(({elementRef}, index) =>
      assignChanges(
        elementRef,
        omit(models[index].elementRef, ['microversionId']),
      ),
    );
    markRecent(layouts, id);
  }
}

function saveDraft(layouts, timestamp) {
  const {draftSpace, spaces} = current(layouts);
  const {id, arrangementId, models} = draftSpace;
  const isRearranged = models.some(
    entry =>
      !isEqual(entry.placement, findEntry(spaces[id], entry.id)?.placement),
  );
  layouts.spaces[id] ??= {
    id,
    documentKey: getDocumentKey(models.map(entry => entry.elementRef)),
    name: null,
    anchorId: null,
    writeCount: null,
    unsentEdits: {},
    isAwaitingNames: false,
    updatedAt: timestamp,
  };
  layouts.spaces[id].models = models;
  if (isRearranged) {
    layouts.spaces[id].arrangementId = arrangementId;
  }
  layouts.draftSpace = null;
}

/**
 * Marks what the current action has changed in the user's open space as unsent.
 * A draft becomes the saved space of its id. `derivedKeys` name the fields that a
 * merge derives from others, which therefore replace no other phone's edit.
 */
export function commitEdit(layouts, timestamp, derivedKeys = []) {
  const {openSpaceId} = layouts;
  if (layouts.draftSpace) {
    saveDraft(layouts, timestamp);
  }
  const previousSpace = original(layouts).spaces[openSpaceId];
  const space = current(layouts).spaces[openSpaceId];
  const fieldKeys = difference(
    listChangedKeys(previousSpace, space),
    derivedKeys,
  );
  // Arranging a set anew lists it again on every phone, if it was deleted.
  if (isArranged(space) && !isArranged(previousSpace)) {
    fieldKeys.push(...listElementRefKeys(space.models));
  }
  markEdited(layouts.spaces[openSpaceId], fieldKeys, timestamp);
  markRecent(layouts, openSpaceId);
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
