import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {getModelKey} from '../elementRefs';
import {getSharedModel} from './layoutSchema';
import {getElementRefs, hasElements, sortByRecency} from './savedSpaces';

const MAX_RECENT_SPACE_COUNT = 20;

export const selectModels = state => state.models.models;
export const selectCurrentSpaceId = state => state.models.currentSpaceId;
export const selectOrigin = state => state.models.origin;
export const selectSelection = state => state.models.selection;
export const selectSavedSpaces = state => state.models.spaces;
export const selectLiveStatus = state => state.models.liveStatus;
export const selectCanEditLayout = state => !state.models.suspendedSpace;

export const selectModel = (state, modelId) =>
  selectModels(state).find(model => model.id === modelId) ?? null;

export const selectActiveModel = state =>
  selectModel(state, state.models.activeModelId);

/**
 * Newest first. A set is built one model at a time, so a space that a newer
 * one contains is left out.
 */
export const selectRecentSpaces = createSelector(
  [selectSavedSpaces],
  spacesById => {
    const recentSpaces = [];
    for (const space of sortByRecency(spacesById)) {
      const elementRefs = getElementRefs(space.models);
      if (
        recentSpaces.length < MAX_RECENT_SPACE_COUNT &&
        space.isListed &&
        !recentSpaces.some(newerSpace => hasElements(newerSpace, elementRefs))
      ) {
        recentSpaces.push(space);
      }
    }
    return recentSpaces;
  },
);

function areLayoutsEqual(first, second) {
  return (
    first.models.length === second.models.length &&
    first.models.every((model, index) =>
      shallowEqual(model, second.models[index]),
    )
  );
}

/** What a host shares. Load progress and state do not change its identity. */
export const selectSharedLayout = createSelector(
  [selectModels],
  models => ({models: models.map(getSharedModel)}),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: areLayoutsEqual}},
);

/** The downloads that eviction must keep: open models and pinned spaces. */
export function selectProtectedModelKeys(state) {
  const pinnedEntries = Object.values(selectSavedSpaces(state))
    .filter(space => space.pinned)
    .flatMap(space => space.models);
  const elementRefs = getElementRefs([
    ...selectModels(state),
    ...pinnedEntries,
  ]);
  return [...new Set(elementRefs.map(getModelKey))];
}
