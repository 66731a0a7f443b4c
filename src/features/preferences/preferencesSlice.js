import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {unitsByQuantity: {length: 'mm'}},
  reducers: {
    unitsChanged(state, {payload: units}) {
      state.unitsByQuantity.length = units;
    },
  },
  selectors: {
    selectUnits: state => state.unitsByQuantity.length,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const {unitsChanged} = preferencesSlice.actions;
export const {selectUnits} = preferencesSlice.selectors;

export const preferencesCollections = [
  {field: 'unitsByQuantity', schema: z.enum(['mm', 'in'])},
];
