import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {LAYOUT_SCHEMA_VERSION} from 'dryfit-functions/shared/layoutSchema';
import {keyBy, uniqBy} from 'es-toolkit/array';
import {mapValues, pickBy} from 'es-toolkit/object';

import {darkColors} from '../../../theme/tokens';
import {INITIAL_LOAD_STATUS} from './loadStatusSlice';
import {applyFoundPin, getFoundPin, listPinnedModels} from './pinnedLayout';
import {
  getOpenSpace,
  getSetKey,
  includesModels,
  isFullyRedacted,
  isListed,
} from './savedSpaces';
import {hasUnsentEdits} from './spaceFields';

const MAX_RECENT_SPACE_COUNT = 20;
const NO_ENTRIES = [];

export const selectSavedSpaces = state => state.layouts.spaces;
export const selectUploadErrorCodes = state => state.layouts.uploadErrorCodes;
export const selectUndoEntry = state => state.layouts.undoEntry;
export const selectFoundAnchor = state => state.pins.foundAnchor;
export const selectLiveStatus = state => state.loadStatus.liveStatus;

/** Whether a change to the placement of `model` also changes its pin. */
export const selectHasFoundPin = ({pins}, model) =>
  Boolean(pins.foundAnchor && getFoundPin(pins, model));

/** False while the open layout is the one that a session's host shares. */
export const selectCanEditLayout = state => !state.layouts.sessionSpace;

/** Null without an open space, and while a host's layout is shown. */
export const selectCurrentSpaceId = state =>
  getOpenSpace(state.layouts)?.id ?? null;

const selectPinnedLayout = createSelector(
  [
    state => getOpenSpace(state.layouts)?.models ?? NO_ENTRIES,
    state => state.layouts.origin,
    state => state.pins,
  ],
  applyFoundPin,
);

/** The entries of the open space, with the placements of the found pin. */
export const selectLayoutEntries = state => selectPinnedLayout(state).entries;

/** The space frame in the world frame, from a tap or the found pin; else null. */
export const selectOrigin = state => selectPinnedLayout(state).origin;

// Memoized, so that a change to one model keeps the identity of the others.
const joinModel = weakMapMemoize((entry, {deniedElementRef, ...status}) => ({
  ...entry,
  ...status,
  elementRef: deniedElementRef ?? entry.elementRef,
}));

/** The open models. Each has the fields of its LayoutEntry and its LoadStatus. */
export const selectModels = createSelector(
  [selectLayoutEntries, state => state.loadStatus.statusByModelId],
  (entries, statusByModelId) =>
    entries.map(entry =>
      joinModel(entry, statusByModelId[entry.id] ?? INITIAL_LOAD_STATUS),
    ),
);

export const selectModel = (state, modelId) =>
  selectModels(state).find(model => model.id === modelId) ?? null;

export const selectActiveModel = state =>
  selectModel(state, state.selection.activeModelId) ??
  selectModels(state)[0] ??
  null;

/** The id of a loaded model that the found pin positions and that has no pivot for it yet. */
export function selectUnrestedModelId(state) {
  const {pins} = state;
  if (!pins.foundAnchor) {
    return undefined;
  }
  // A partial model keeps its own pinned pivot, but cannot use another element's.
  const canRest = ({id, sizeMeters, missingPartCount}) =>
    sizeMeters &&
    (missingPartCount === 0 || id === pins.foundAnchor.substituteModelId);
  return listPinnedModels(selectModels(state), pins)
    .map(({entry}) => entry)
    .filter(canRest)
    .find(model => !pins.foundAnchor.pivotsByModelId[model.id])?.id;
}

/** The Selection, or null. */
export function selectSelection(state) {
  const {selectedPart} = state.selection;
  return selectModel(state, selectedPart?.modelId) ? selectedPart : null;
}

/**
 * The Selection that the scene shows. A search's matches replace it, or join it
 * while it `isAdding`, and suspend framing.
 */
export const selectShownSelection = createSelector(
  [selectSelection, state => state.selection.matches],
  (selection, matches) => {
    if (!matches) {
      return selection;
    }
    const keptSelection = selection?.isAdding ? selection : null;
    return {
      modelId: matches.modelId,
      partId: keptSelection?.partId ?? null,
      partIds: matches.partIds.concat(keptSelection?.partIds ?? []),
    };
  },
);

/** The ModelEffects, by model id, that mark what a live update has changed. */
export const selectHighlightEffects = createSelector(
  [state => state.loadStatus.highlightsByModelId],
  highlights =>
    mapValues(highlights, partIndices => ({
      tints: [{color: darkColors.changedPart, partIndices}],
    })),
);

/** The saved space of each set, the last used first. Those without a rank follow, by date. */
export const selectSpacesByRecency = createSelector(
  [selectSavedSpaces, state => state.layouts.recencyRanks],
  (spacesById, ranks) =>
    uniqBy(
      Object.values(spacesById).sort(
        (first, second) =>
          (ranks[second.id] ?? 0) - (ranks[first.id] ?? 0) ||
          second.updatedAt - first.updatedAt,
      ),
      space => getSetKey(space.models),
    ),
);

/** The spaces whose CAD names must be fetched, by id. */
export const selectSpacesAwaitingNames = createSelector(
  [selectSavedSpaces],
  spaces => pickBy(spaces, space => space.isAwaitingNames),
);

/** The spaces to upload, by id. One that awaits its names is held back. */
export const selectUnsentSpaces = createSelector(
  [selectSpacesByRecency],
  spaces =>
    keyBy(
      spaces.filter(space => hasUnsentEdits(space) && !space.isAwaitingNames),
      space => space.id,
    ),
);

/**
 * The last used first. A set is built one model at a time, so a space that a
 * more recent one contains is left out, also if that one is deleted. A named
 * space is always listed.
 */
export const selectRecentSpaces = createSelector(
  [selectSpacesByRecency],
  spaces => {
    const recentSpaces = [];
    const deletedSpaces = [];
    for (const space of spaces) {
      const containsSpace = other => includesModels(other, space.models);
      const isOmitted =
        recentSpaces.length >= MAX_RECENT_SPACE_COUNT ||
        recentSpaces.some(containsSpace) ||
        deletedSpaces.some(containsSpace);
      if (isFullyRedacted(space)) {
        deletedSpaces.push(space);
      } else if (isListed(space) && (space.name || !isOmitted)) {
        recentSpaces.push(space);
      }
    }
    return recentSpaces;
  },
);

/** The SharedLayout of the open space. */
export const selectSharedLayout = createSelector(
  [selectLayoutEntries],
  models => ({schemaVersion: LAYOUT_SCHEMA_VERSION, models}),
);

/** The downloads that eviction must keep: open models and pinned ones. */
export function selectProtectedModelKeys(state) {
  const openIds = selectLayoutEntries(state).map(entry => entry.id);
  const pinnedIds = Object.values(state.pins.pinsByDocumentId).flatMap(pin =>
    Object.keys(pin.placementsByModelId),
  );
  return [...new Set([...openIds, ...pinnedIds])];
}
