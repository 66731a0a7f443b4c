import {createAction} from '@reduxjs/toolkit';
import {differenceBy} from 'es-toolkit/array';

import {isListed, isRedacted} from './savedSpaces';
import {
  selectCanEditLayout,
  selectLayoutEntries,
  selectRecentSpaces,
  selectSavedSpaces,
} from './selectors';

/** Its payload is a list of model ids. Other slices delete what they store for them. */
export const modelsDiscarded = createAction('layouts/modelsDiscarded');

/**
 * Dispatches `modelsDiscarded` for the spaces deleted since `previousState`. A model
 * is exempt while it is open, or in another space of the recent list.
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
    if (entries.length > 0) {
      dispatch(modelsDiscarded(entries.map(({id}) => id)));
    }
  };
}
