export {formatCount} from './formatCount';
export {formatLength, formatSize} from './formatLength';
export {
  preferencesCollections,
  preferencesReducer,
  projectionChanged,
  selectProjection,
  selectUnits,
  unitsChanged,
} from './preferencesSlice';
