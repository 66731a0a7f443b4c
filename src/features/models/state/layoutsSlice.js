import {createSlice} from '@reduxjs/toolkit';
import {
  LAYOUT_SCHEMA_VERSION,
  savedSpaceSchema,
} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';

import {compressLayout, decompressLayout} from '../../../engine/layouts';
import {createEditReducer} from './createEditReducer';
import {entryReducers, updateLoadedEntry} from './entryReducers';
import {modelLoaded, spaceClosed} from './loadStatusSlice';
import {migrateSpace} from './migrations';
import {savedSpaceReducers} from './savedSpaceReducers';
import {isArranged, isFullyRedacted, isPlaced} from './savedSpaces';
import {hasUnsentEdits} from './spaceFields';
import {
  closeOwnSpace,
  commitEdit,
  markRecent,
  openSpace,
  saveNewSpace,
} from './spaceMutations';

/**
 * The last undoable edit of the open space.
 *
 * @typedef {object} UndoEntry
 * @property {'viewState'|'removal'} kind
 * @property {string} modelId
 * @property {LayoutEntry} entry The model's entry before the edit.
 * @property {string[]} [fieldNames] The view state fields that Undo restores.
 * @property {number} [index] The index that a removed entry had.
 * @property {?Placement} [parentPlacement] That of the model on which it was mounted.
 * @property {number} [removedAt] Epoch milliseconds of a removal.
 */

/**
 * The only copy of every layout. Only `spaces` and `recencyRanks` are stored.
 *
 * @typedef {object} LayoutsState
 * @property {Object<string, Space>} spaces The saved spaces by id.
 * @property {Object<string, number>} recencyRanks By space id; the space that this
 *   phone opened, edited or downloaded last has the highest rank.
 * @property {Object<string, string>} uploadErrorCodes By space id; why its last
 *   upload failed.
 * @property {?string} openSpaceId The user's own open space.
 * @property {?{id, arrangementId, models}} draftSpace That space while its layout
 *   is not a saved one. Its first edit, or a new set's first load, saves it.
 * @property {?{models}} sessionSpace The host's layout, which a guest sees instead.
 * @property {?{position, headingDegrees, source}} origin The space frame in the
 *   world frame; null until a tap sets it. A found pin overrides it: see `selectOrigin`.
 * @property {?UndoEntry} undoEntry
 */
const initialState = {
  spaces: {},
  recencyRanks: {},
  uploadErrorCodes: {},
  openSpaceId: null,
  draftSpace: null,
  sessionSpace: null,
  origin: null,
  undoEntry: null,
};

// If the set has a saved arrangement, only the user's next edit replaces it.
function changeOpenSet(layouts, {space, origin}, timestamp) {
  openSpace(layouts, space);
  layouts.origin = origin;
  if (isArranged(space) && !isArranged(layouts.spaces[space.id])) {
    commitEdit(layouts, timestamp);
  }
  if (!isFullyRedacted(layouts.spaces[space.id])) {
    markRecent(layouts, space.id);
  }
}

// A set that is left before it was arranged or edited is not worth listing.
function discardAbandonedSpace({openSpaceId, recencyRanks, spaces}) {
  const space = spaces[openSpaceId];
  if (
    space?.writeCount === null &&
    !isArranged(space) &&
    !hasUnsentEdits(space)
  ) {
    delete spaces[openSpaceId];
    delete recencyRanks[openSpaceId];
  }
}

function removeEntry(
  layouts,
  {entry, index, parentPlacement, space, origin},
  timestamp,
) {
  discardAbandonedSpace(layouts);
  if (space.models.length === 0) {
    closeOwnSpace(layouts);
    layouts.origin = origin;
  } else {
    changeOpenSet(layouts, {space, origin}, timestamp);
  }
  if (space.models.some(isPlaced)) {
    saveNewSpace(layouts, timestamp);
  }
  layouts.undoEntry = {
    kind: 'removal',
    modelId: entry.id,
    entry,
    index,
    parentPlacement,
    removedAt: timestamp,
  };
}

const openSpaceReducers = {
  spaceOpened(layouts, {payload: space}) {
    openSpace(layouts, space);
    layouts.origin = null;
  },

  modelAdded: createEditReducer(changeOpenSet),

  modelRemoved: createEditReducer(removeEntry),

  displayedLayoutSaved: createEditReducer(
    (layouts, {space, origin}, timestamp) => {
      const {undoEntry} = layouts;
      openSpace(layouts, space);
      Object.assign(layouts, {origin, undoEntry});
      commitEdit(layouts, timestamp);
    },
  ),

  // A host reopens the shared space by id after a restart, so it must be saved.
  spaceShared: createEditReducer((layouts, _payload, timestamp) =>
    saveNewSpace(layouts, timestamp),
  ),

  originChanged(layouts, {payload: origin}) {
    layouts.origin = origin;
  },

  undoEntryCleared(layouts) {
    layouts.undoEntry = null;
  },

  sharedLayoutEntered(layouts, {payload: models}) {
    layouts.sessionSpace = {models};
    layouts.origin = null;
    layouts.undoEntry = null;
  },

  sharedLayoutUpdated(layouts, {payload: models}) {
    layouts.sessionSpace.models = models;
  },

  sharedLayoutLeft(layouts) {
    layouts.sessionSpace = null;
    layouts.origin = null;
  },
};

const layoutsSlice = createSlice({
  name: 'layouts',
  initialState,
  reducers: {...openSpaceReducers, ...entryReducers, ...savedSpaceReducers},
  extraReducers: builder =>
    builder
      .addCase(modelLoaded, updateLoadedEntry)
      // Each AR session has a world frame of its own.
      .addCase(spaceClosed, layouts => {
        layouts.origin = null;
      }),
});

export const layoutsReducer = layoutsSlice.reducer;

export const layoutsCollections = [
  {
    field: 'spaces',
    storageName: 'models/spaces',
    schema: savedSpaceSchema,
    schemaVersion: LAYOUT_SCHEMA_VERSION,
    migrateRecord: migrateSpace,
    encodeRecord: compressLayout,
    decodeRecord: decompressLayout,
  },
  {field: 'recencyRanks', schema: z.number()},
];

export const {
  cadDataPurged,
  displayedLayoutSaved,
  documentAccessLost,
  modelAdded,
  modelRemoved,
  originChanged,
  pivotCorrected,
  placedAtPin,
  placementChanged,
  scaleCorrected,
  sharedLayoutEntered,
  sharedLayoutLeft,
  sharedLayoutUpdated,
  spaceDeleted,
  spaceNamesFetched,
  spaceOpened,
  spacePinChanged,
  spaceRenamed,
  spacesDownloaded,
  spaceShared,
  spaceUploaded,
  spaceUploadFailed,
  undoEntryCleared,
  viewStateApplied,
} = layoutsSlice.actions;
