import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    unitsByQuantity: {length: 'mm'},
    projectionsByViewMode: {'3d': 'perspective'},
  },
  reducers: {
    unitsChanged(state, {payload: units}) {
      state.unitsByQuantity.length = units;
    },
    projectionChanged(state, {payload: projection}) {
      state.projectionsByViewMode['3d'] = projection;
    },
  },
  selectors: {
    selectProjection: state => state.projectionsByViewMode['3d'],
    selectUnits: state => state.unitsByQuantity.length,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const {projectionChanged, unitsChanged} = preferencesSlice.actions;
export const {selectProjection, selectUnits} = preferencesSlice.selectors;

export const preferencesCollections = [
  {field: 'unitsByQuantity', schema: z.enum(['mm', 'in'])},
  {
    field: 'projectionsByViewMode',
    schema: z.enum(['perspective', 'orthographic']),
  },
];
