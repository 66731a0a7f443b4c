export {createModelCache} from './cache/createModelCache';
export {LiveBadge} from './components/LiveBadge';
export {getModelKey, getModelLabel} from './elementRefs';
export {useModelLoading, useSpaceSync} from './hooks/backgroundHooks';
export {useDownloadedModels} from './hooks/useDownloadedModels';
export {useModelAssets} from './hooks/useModelAssets';
export {createModelRegistry} from './loading/createModelRegistry';
export {invalidateDownloads} from './loading/downloadsQuery';
export {findRenamedParts} from './loading/findRenamedParts';
export {MAX_MODEL_COUNT, layoutEntrySchema} from './state/layoutSchema';
export {
  modelActivated,
  modelChanged,
  modelsCollections,
  modelsReducer,
  originChanged,
  retryRequested as retryModel,
  selectionChanged,
  sharedLayoutLeft as leaveSharedLayout,
  spacePinChanged,
} from './state/modelsSlice';
export {isolatePart, resetModel, setPartVisibility} from './state/partThunks';
export {
  THUMBNAIL_DIRECTORY,
  purgeCadData,
  purgeDocument,
} from './state/purgeThunks';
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
  removeModel,
} from './state/spaceThunks';
