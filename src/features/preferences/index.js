export {formatCount} from './formatCount';
export {formatLength, formatSize} from './formatLength';
export {
  preferencesCollections,
  preferencesReducer,
  selectUnits,
  unitsChanged,
} from './preferencesSlice';
