import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {LAYOUT_SCHEMA_VERSION} from 'dryfit-functions/shared/layoutSchema';
import {mapValues} from 'es-toolkit/object';

import {INITIAL_LOAD_STATUS} from './loadStatusSlice';
import {getOpenSpace, includesModels} from './savedSpaces';

const MAX_RECENT_SPACE_COUNT = 20;
const HIGHLIGHT_COLOR = '#3ECF8E';
const NO_ENTRIES = [];

export const selectOrigin = state => state.layouts.origin;
export const selectSavedSpaces = state => state.layouts.spaces;
export const selectUndoEntry = state => state.layouts.undoEntry;
export const selectLiveStatus = state => state.loadStatus.liveStatus;

/** False while the open layout is the one that a session's host shares. */
export const selectCanEditLayout = state => !state.layouts.sessionSpace;

/** Null without an open space, and while a host's layout is shown. */
export const selectCurrentSpaceId = state =>
  getOpenSpace(state.layouts)?.id ?? null;

export const selectLayoutEntries = state =>
  getOpenSpace(state.layouts)?.models ?? NO_ENTRIES;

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

/** The Selection, or null. */
export function selectSelection(state) {
  const {selectedPart} = state.selection;
  return selectModel(state, selectedPart?.modelId) ? selectedPart : null;
}

/** The ModelEffects, by model id, that mark what a live update has changed. */
export const selectHighlightEffects = createSelector(
  [state => state.loadStatus.highlightsByModelId],
  highlights =>
    mapValues(highlights, partIndices => ({
      tints: [{color: HIGHLIGHT_COLOR, partIndices}],
    })),
);

/** Every saved space, the last used first. Those without a rank follow, by date. */
export const selectSpacesByRecency = createSelector(
  [selectSavedSpaces, state => state.layouts.recencyRanks],
  (spacesById, ranks) =>
    Object.values(spacesById).sort(
      (first, second) =>
        (ranks[second.id] ?? 0) - (ranks[first.id] ?? 0) ||
        second.updatedAt - first.updatedAt,
    ),
);

/**
 * The last used first. A set is built one model at a time, so a space that a
 * more recent one contains is left out.
 */
export const selectRecentSpaces = createSelector(
  [selectSpacesByRecency],
  spaces => {
    const recentSpaces = [];
    for (const space of spaces) {
      if (
        recentSpaces.length < MAX_RECENT_SPACE_COUNT &&
        space.isListed &&
        !recentSpaces.some(recent => includesModels(recent, space.models))
      ) {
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

/** The downloads that eviction must keep: open models and pinned spaces. */
export function selectProtectedModelKeys(state) {
  const pinnedEntries = Object.values(selectSavedSpaces(state))
    .filter(space => space.pinned)
    .flatMap(space => space.models);
  const entries = [...selectLayoutEntries(state), ...pinnedEntries];
  return [...new Set(entries.map(entry => entry.id))];
}
