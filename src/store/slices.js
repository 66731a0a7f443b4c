import {combineReducers} from '@reduxjs/toolkit';

import {
  preferencesCollections,
  preferencesReducer,
} from '../features/preferences';

export const rootReducer = combineReducers({
  preferences: preferencesReducer,
});

export const persistedCollections = Object.entries({
  preferences: preferencesCollections,
}).flatMap(([sliceName, collections]) =>
  collections.map(collection => ({sliceName, ...collection})),
);
