import {combineReducers} from '@reduxjs/toolkit';

import {commentsCollections, commentsReducer} from '../features/comments';
import {
  annotationsCollections,
  annotationsReducer,
  inspectionReducer,
} from '../features/inspection';
import {
  layoutsCollections,
  modelReducers,
  provisionalCollections,
} from '../features/models';
import {pinsCollections} from '../features/pins';
import {
  preferencesCollections,
  preferencesReducer,
} from '../features/preferences';
import {sessionCollections, sessionReducer} from '../features/session';
import {viewsCollections, viewsReducer} from '../features/views';

export const rootReducer = combineReducers({
  annotations: annotationsReducer,
  comments: commentsReducer,
  inspection: inspectionReducer,
  ...modelReducers,
  preferences: preferencesReducer,
  session: sessionReducer,
  views: viewsReducer,
});

export const persistedCollections = Object.entries({
  annotations: annotationsCollections,
  comments: commentsCollections,
  layouts: layoutsCollections,
  // After `layouts`, which the migration of pins reads.
  pins: pinsCollections,
  preferences: preferencesCollections,
  provisional: provisionalCollections,
  session: sessionCollections,
  views: viewsCollections,
}).flatMap(([sliceName, collections]) =>
  collections.map(collection => ({sliceName, ...collection})),
);
