import {createAction} from '@reduxjs/toolkit';
import {differenceBy} from 'es-toolkit/array';

import {isFullyRedacted, isListed, isRedacted} from './savedSpaces';
import {
  selectCanEditLayout,
  selectLayoutEntries,
  selectRecentSpaces,
  selectSavedSpaces,
} from './selectors';

/** Its payload is a list of model ids. Other slices delete what they store for them. */
export const modelsDiscarded = createAction('layouts/modelsDiscarded');

/** Its payload has the `deletedIds` of spaces, and the `retainedIds` of the listed or open ones. */
export const spacesDiscarded = createAction('layouts/spacesDiscarded');

function discardDeletedSpaces(previousState) {
  return (dispatch, getState) => {
    const {openSpaceId, spaces} = getState().layouts;
    const deletedIds = Object.values(selectSavedSpaces(previousState))
      .filter(space => isListed(space) && isFullyRedacted(spaces[space.id]))
      .map(({id}) => id);
    const retainedIds = selectRecentSpaces(previousState)
      .map(({id}) => id)
      .filter(id => !deletedIds.includes(id))
      .concat(openSpaceId ?? []);
    if (deletedIds.length > 0) {
      dispatch(spacesDiscarded({deletedIds, retainedIds}));
    }
  };
}

/**
 * Dispatches `spacesDiscarded` and `modelsDiscarded` for the spaces deleted since
 * `previousState`. A model is exempt while it is open, or in another space of the
 * recent list.
 */
export function discardDeletedModels(previousState) {
  return (dispatch, getState) => {
    const state = getState();
    const listPresentEntries = ({id}) => selectSavedSpaces(state)[id].models;
    const deletedEntries = Object.values(selectSavedSpaces(previousState))
      .filter(isListed)
      .flatMap(listPresentEntries)
      .filter(isRedacted);
    const retainedEntries = selectRecentSpaces(previousState)
      .flatMap(listPresentEntries)
      .concat(selectCanEditLayout(state) ? selectLayoutEntries(state) : [])
      .filter(entry => !isRedacted(entry));
    const entries = differenceBy(deletedEntries, retainedEntries, ({id}) => id);
    dispatch(discardDeletedSpaces(previousState));
    if (entries.length > 0) {
      dispatch(modelsDiscarded(entries.map(({id}) => id)));
    }
  };
}
