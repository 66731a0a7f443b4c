export {getModelKey, getModelLabel} from './elementRefs';
export {useModelAssets} from './hooks/useModelAssets';
export {createModelRegistry} from './loading/createModelRegistry';
export {MAX_MODEL_COUNT} from './state/layoutSchema';
export {
  modelActivated,
  modelChanged,
  modelsCollections,
  modelsReducer,
  originChanged,
  selectionChanged,
  sharedLayoutLeft as leaveSharedLayout,
  spacePinChanged,
} from './state/modelsSlice';
export {isolatePart, resetModel, setPartVisibility} from './state/partThunks';
export {MIN_SCALE, SCALE_PRESETS} from './state/scales';
export {
  selectActiveModel,
  selectCanEditLayout,
  selectCurrentSpaceId,
  selectModel,
  selectModels,
  selectOrigin,
  selectRecentSpaces,
  selectSelection,
  selectSharedLayout,
} from './state/selectors';
export {
  addElement,
  applySharedLayout,
  openElement,
  openSavedSpace,
  purgeCadData,
  removeModel,
  retryModel,
} from './state/spaceThunks';
