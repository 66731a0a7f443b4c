export {formatCount, formatInteger} from './formatCount';
export {formatLength, formatSize} from './formatLength';
export {formatMass} from './formatMass';
export {formatScale, getScaleRatio} from './formatScale';
export {
  formatQuantity,
  formatTypedNumber,
  parseQuantity,
  roundQuantity,
} from './parseQuantity';
export {
  commentMarkersToggled,
  preferencesCollections,
  preferencesReducer,
  projectionChanged,
  selectProjection,
  selectShowsCommentMarkers,
  selectUnits,
  unitsChanged,
} from './preferencesSlice';
export {createQuantitySchema, formatRange} from './quantitySchema';
export {UNITS} from './units';
