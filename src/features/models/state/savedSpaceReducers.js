import {current} from '@reduxjs/toolkit';
import {spaceNameSchema} from 'dryfit-functions/shared/layoutSchema';
import {omit} from 'es-toolkit/object';
import {z} from 'zod';

import {createEditReducer} from './createEditReducer';
import {getAdjustedOrigin, getAdjustedPlacement} from './frameAdjustment';
import {
  createEntry,
  findEntry,
  hasSameLayout,
  isFullyRedacted,
  isListed,
  isPlaced,
  isRedacted,
  REDACTED_FIELDS,
} from './savedSpaces';
import {
  hasUnsentNames,
  listElementRefKeys,
  listLayoutKeys,
  mergeSpaces,
} from './spaceFields';
import {
  assignChanges,
  closeOwnSpace,
  commitEdit,
  markEdited,
  markRecent,
} from './spaceMutations';

/**
 * Drops the CAD names of the entries from `documentId`, or of all without it.
 * Returns the keys of the fields that it changed.
 */
function redactEntries({models}, documentId) {
  const entries = models
    .filter(entry => !documentId || entry.elementRef.documentId === documentId)
    .filter(entry => !isRedacted(entry));
  entries.forEach(entry => Object.assign(entry.elementRef, REDACTED_FIELDS));
  return listElementRefKeys(entries);
}

function changePin(layouts, {spaceId, anchorId}, timestamp) {
  if (anchorId !== null && spaceId === layouts.draftSpace?.id) {
    commitEdit(layouts, timestamp);
  }
  const space = layouts.spaces[spaceId];
  if (space && space.anchorId !== anchorId) {
    space.anchorId = anchorId;
    markEdited(space, ['anchorId'], timestamp);
  }
}

function renameSpace({spaces}, {spaceId, name}, timestamp) {
  if (assignChanges(spaces[spaceId], {name: name || null})) {
    markEdited(spaces[spaceId], ['name'], timestamp);
  }
}

// The record stays as a tombstone, without names or layout. It syncs like any
// edit, and another phone's edit of the layout does not list it again.
function deleteSpace(layouts, {spaceId, arrangementId}, timestamp) {
  const space = layouts.spaces[spaceId];
  const models = space.models.map(({elementRef}) =>
    createEntry({...elementRef, ...REDACTED_FIELDS}),
  );
  Object.assign(space, {
    name: null,
    isAwaitingNames: false,
    arrangementId,
    models,
  });
  markEdited(
    space,
    ['name', ...listElementRefKeys(models), ...listLayoutKeys(models)],
    timestamp,
  );
  if (spaceId === layouts.openSpaceId) {
    closeOwnSpace(layouts);
  }
}

// The layout applies again if the user regains access and opens the same elements.
function redactDocument(layouts, documentId, timestamp) {
  for (const space of Object.values(layouts.spaces)) {
    markEdited(space, redactEntries(space, documentId), timestamp);
  }
  if (layouts.draftSpace) {
    redactEntries(layouts.draftSpace, documentId);
  }
  if (layouts.undoEntry?.entry.elementRef.documentId === documentId) {
    layouts.undoEntry = null;
  }
}

// Not an edit: Firestore keeps its names, and a null `writeCount` downloads them again.
function purgeNames(space) {
  const hasRemoteNames = space.writeCount !== null && !hasUnsentNames(space);
  space.isAwaitingNames ||= isListed(space) && !hasRemoteNames;
  space.writeCount = null;
  const fieldKeys = redactEntries(space);
  if (!space.isAwaitingNames) {
    space.unsentEdits = omit(space.unsentEdits, fieldKeys);
  }
}

// A model without names stays redacted, but only on this phone.
function restoreNames(space, namesByModelId) {
  for (const {id, elementRef} of space.models.filter(isRedacted)) {
    Object.assign(elementRef, namesByModelId[id]);
  }
  const redactedKeys = listElementRefKeys(space.models.filter(isRedacted));
  space.unsentEdits = omit(space.unsentEdits, redactedKeys);
  space.isAwaitingNames = false;
}

/** Shows `space`, the downloaded layout of the user's open space. */
function showDownloadedSpace(layouts, space) {
  const {draftSpace, origin, sessionSpace, spaces, undoEntry} =
    current(layouts);
  const {id, arrangementId, models} = draftSpace ?? spaces[space.id];
  const removesModels =
    !isListed(space) ||
    models.some(
      entry => isPlaced(entry) && !isPlaced(findEntry(space, entry.id)),
    );
  // A deletion on another phone does not take the models off this screen.
  layouts.draftSpace = removesModels ? {id, arrangementId, models} : null;
  if (removesModels || sessionSpace) {
    return;
  }
  layouts.origin = getAdjustedOrigin(origin, models, space.models);
  const adjustPlacement = placement =>
    getAdjustedPlacement(placement, models, space.models);
  if (undoEntry && isPlaced(undoEntry.entry)) {
    layouts.undoEntry.entry.placement = adjustPlacement(
      undoEntry.entry.placement,
    );
    layouts.undoEntry.parentPlacement &&= adjustPlacement(
      undoEntry.parentPlacement,
    );
  }
}

function mergeRemoteSpace(layouts, remoteSpace) {
  const {id} = remoteSpace;
  const localSpace = current(layouts).spaces[id];
  const space = localSpace ? mergeSpaces(localSpace, remoteSpace) : remoteSpace;
  // The echo of this phone's own upload changes nothing.
  const hasNewLayout =
    !localSpace || !hasSameLayout(localSpace.models, space.models);
  if (id === layouts.openSpaceId && (hasNewLayout || !isListed(space))) {
    showDownloadedSpace(layouts, space);
  }
  layouts.spaces[id] = space;
  // A deletion keeps its rank, so that it omits no further space from the list.
  const isDeletion = localSpace && isFullyRedacted(space);
  if (hasNewLayout && !isDeletion) {
    markRecent(layouts, id);
  }
}

/** The reducers of the layouts slice that change saved spaces, open or not. */
export const savedSpaceReducers = {
  spacePinChanged: createEditReducer(changePin),

  spaceRenamed: createEditReducer(
    renameSpace,
    z.strictObject({spaceId: z.string(), name: spaceNameSchema}),
  ),

  spaceDeleted: createEditReducer(deleteSpace),

  documentAccessLost: createEditReducer(redactDocument),

  cadDataPurged(layouts) {
    closeOwnSpace(layouts);
    layouts.sessionSpace = null;
    layouts.origin = null;
    Object.values(layouts.spaces).forEach(purgeNames);
  },

  spaceNamesFetched({spaces}, {payload: {id, namesByModelId}}) {
    if (spaces[id]?.isAwaitingNames) {
      restoreNames(spaces[id], namesByModelId);
    }
  },

  // A field that was edited again during the upload stays unsent.
  spaceUploaded({spaces, uploadErrorCodes}, {payload}) {
    const {id, unsentEdits, writeCount} = payload;
    delete uploadErrorCodes[id];
    // A later write was merged without these fields, so they are sent again.
    if (spaces[id].writeCount > writeCount) {
      return;
    }
    for (const [fieldKey, editCount] of Object.entries(unsentEdits)) {
      if (spaces[id].unsentEdits[fieldKey] === editCount) {
        delete spaces[id].unsentEdits[fieldKey];
      }
    }
  },

  spaceUploadFailed({uploadErrorCodes}, {payload: {id, errorCode}}) {
    uploadErrorCodes[id] = errorCode;
  },

  // The last of `remoteSpaces` becomes the most recent.
  spacesDownloaded(layouts, {payload: remoteSpaces}) {
    remoteSpaces.forEach(space => mergeRemoteSpace(layouts, space));
  },
};
