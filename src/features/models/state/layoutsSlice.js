import {createSlice, current} from '@reduxjs/toolkit';
import {
  LAYOUT_SCHEMA_VERSION,
  savedSpaceSchema,
} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';

import {createEditReducer} from './createEditReducer';
import {entryReducers, updateLoadedEntry} from './entryReducers';
import {modelLoaded, spaceClosed} from './loadStatusSlice';
import {migrateSpace} from './migrations';
import {getOpenSpace} from './savedSpaces';
import {
  commitEdit,
  markEdited,
  markRecent,
  openSpace,
  redactEntries,
  redactSpace,
  saveNewSpace,
} from './spaceMutations';

const NO_OPEN_SPACE = {
  openSpaceId: null,
  draftSpace: null,
  sessionSpace: null,
  undoEntry: null,
};

/**
 * The only copy of every layout. Only `spaces` and `recencyRanks` are stored.
 *
 * @typedef {object} LayoutsState
 * @property {Object<string, Space>} spaces The saved spaces by id.
 * @property {Object<string, number>} recencyRanks By space id; the space that this
 *   phone opened, edited or downloaded last has the highest rank.
 * @property {?string} openSpaceId The user's own open space.
 * @property {?{id, models}} draftSpace That space while its layout is not a
 *   saved one. Its first edit, or a new set's first load, moves it into `spaces`.
 * @property {?{models}} sessionSpace The host's layout, which a guest sees instead.
 * @property {?{position, headingDegrees, source}} origin The space frame in the
 *   world frame; null until a tap or a pin sets it.
 * @property {?object} undoEntry What Undo restores: `{kind: 'viewState', modelId,
 *   viewState}` or `{kind: 'removal', modelId, entry, index, removedAt}`.
 */
const initialState = {
  ...NO_OPEN_SPACE,
  origin: null,
  spaces: {},
  recencyRanks: {},
};

const isPlaced = entry => entry.placement.offset !== null;

// The remaining models stay where they are. If they have a saved layout as a
// set, `spaceId`, only the user's next edit replaces it.
function removeEntry(layouts, {modelId, spaceId}, timestamp) {
  const previousEntries = current(getOpenSpace(layouts)).models;
  const index = previousEntries.findIndex(({id}) => id === modelId);
  const models = previousEntries.filter(({id}) => id !== modelId);
  const savedSpace = layouts.spaces[layouts.openSpaceId];
  // A set that was abandoned before it was arranged is not worth listing.
  if (savedSpace && !savedSpace.models.every(isPlaced)) {
    redactSpace(savedSpace, timestamp);
  }
  if (models.length === 0) {
    Object.assign(layouts, NO_OPEN_SPACE);
  } else {
    openSpace(layouts, {id: spaceId, models});
    markRecent(layouts, spaceId);
  }
  if (models.some(isPlaced)) {
    saveNewSpace(layouts, timestamp);
  }
  layouts.undoEntry = {
    kind: 'removal',
    modelId,
    entry: previousEntries[index],
    index,
    removedAt: timestamp,
  };
}

const openSpaceReducers = {
  spaceOpened(layouts, {payload: space}) {
    openSpace(layouts, space);
    layouts.origin = null;
  },

  modelAdded(layouts, {payload: {space}}) {
    openSpace(layouts, space);
    markRecent(layouts, space.id);
  },

  modelRemoved: createEditReducer(removeEntry),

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

const savedSpaceReducers = {
  spacePinChanged: createEditReducer(
    (layouts, {spaceId, anchorId}, timestamp) => {
      if (anchorId !== null && spaceId === layouts.draftSpace?.id) {
        commitEdit(layouts, timestamp);
      }
      const space = layouts.spaces[spaceId];
      if (space && space.anchorId !== anchorId) {
        Object.assign(space, {anchorId, pinned: anchorId !== null});
        markEdited(space, timestamp);
      }
    },
  ),

  spaceUploaded({spaces}, {payload: {id, editCount, updatedAt}}) {
    spaces[id].syncedEditCount = editCount;
    spaces[id].syncedAt = updatedAt;
  },

  // Replaces the local copies. The last of `remoteSpaces` becomes the most recent.
  spacesDownloaded(layouts, {payload: remoteSpaces}) {
    for (const remoteSpace of remoteSpaces) {
      const {id} = remoteSpace;
      // A pin belongs to the phone that holds its anchor.
      const {anchorId = null, editCount = 0} = layouts.spaces[id] ?? {};
      layouts.spaces[id] = {
        ...remoteSpace,
        anchorId,
        pinned: anchorId !== null,
        editCount,
        syncedEditCount: editCount,
      };
      markRecent(layouts, id);
      if (layouts.draftSpace?.id === id) {
        layouts.draftSpace = null;
      }
    }
  },

  documentAccessLost: createEditReducer((layouts, documentId, timestamp) => {
    Object.values(layouts.spaces)
      .filter(space => space.documentKey.includes(documentId))
      .forEach(space => redactSpace(space, timestamp, documentId));
    if (layouts.draftSpace) {
      redactEntries(layouts.draftSpace, documentId);
    }
    if (layouts.undoEntry?.entry?.elementRef.documentId === documentId) {
      layouts.undoEntry = null;
    }
  }),

  cadDataPurged: createEditReducer((layouts, _payload, timestamp) => {
    Object.assign(layouts, NO_OPEN_SPACE, {origin: null});
    Object.values(layouts.spaces).forEach(space =>
      redactSpace(space, timestamp),
    );
  }),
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
  },
  {field: 'recencyRanks', schema: z.number()},
];

export const {
  cadDataPurged,
  documentAccessLost,
  modelAdded,
  modelRemoved,
  originChanged,
  pivotCorrected,
  placementChanged,
  scaleCorrected,
  sharedLayoutEntered,
  sharedLayoutLeft,
  sharedLayoutUpdated,
  spaceOpened,
  spacePinChanged,
  spacesDownloaded,
  spaceShared,
  spaceUploaded,
  undoEntryCleared,
  viewStateApplied,
} = layoutsSlice.actions;
