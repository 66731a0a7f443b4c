import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'es-toolkit';

import {
  getSpaceTitle,
  selectCurrentSpaceId,
  selectModels,
  selectSavedSpaces,
} from '../models';

export const selectViewsById = state => state.views.viewsById;

const selectSpaceViews = createSelector(
  [selectViewsById, (_state, spaceId) => spaceId],
  (viewsById, spaceId) =>
    sortBy(
      Object.values(viewsById).filter(view => view.spaceIds.includes(spaceId)),
      ['sequenceNumber'],
    ),
);

export const selectViewCount = (state, spaceId) =>
  selectSpaceViews(state, spaceId).length;

/** The Views of the open space, in order. A guest has none. */
export const selectOpenViews = state =>
  selectSpaceViews(state, selectCurrentSpaceId(state));

export const selectOpenSpaceTitle = state =>
  getSpaceTitle({
    name: selectSavedSpaces(state)[selectCurrentSpaceId(state)]?.name,
    models: selectModels(state),
  });
