import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    unitsByQuantity: {length: 'mm'},
    projectionsByViewMode: {'3d': 'perspective'},
    visibilityByLayer: {commentMarkers: true},
  },
  reducers: {
    unitsChanged(state, {payload: units}) {
      state.unitsByQuantity.length = units;
    },
    projectionChanged(state, {payload: projection}) {
      state.projectionsByViewMode['3d'] = projection;
    },
    commentMarkersToggled(state, {payload: isVisible}) {
      state.visibilityByLayer.commentMarkers = isVisible;
    },
  },
  selectors: {
    selectShowsCommentMarkers: state => state.visibilityByLayer.commentMarkers,
    selectProjection: state => state.projectionsByViewMode['3d'],
    selectUnits: state => state.unitsByQuantity.length,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const {commentMarkersToggled, projectionChanged, unitsChanged} =
  preferencesSlice.actions;
export const {selectProjection, selectShowsCommentMarkers, selectUnits} =
  preferencesSlice.selectors;

export const preferencesCollections = [
  {field: 'unitsByQuantity', schema: z.enum(['mm', 'in'])},
  {
    field: 'projectionsByViewMode',
    schema: z.enum(['perspective', 'orthographic']),
  },
  {field: 'visibilityByLayer', schema: z.boolean()},
];
