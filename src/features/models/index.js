export {createModelCache} from './cache/createModelCache';
export {FailedPartMarkers} from './components/FailedPartMarkers';
export {LiveBadge} from './components/LiveBadge';
export {formatLoadedParts, getModelStatusText} from './components/liveTexts';
export {PartCountChip} from './components/PartCountChip';
export {getModelKey, getModelLabel} from './elementRefs';
export {
  useExplodedView,
  useModelExplodedViews,
} from './explodedViews/explodedViewHooks';
export {ExplodedViewLoaders} from './explodedViews/ExplodedViewLoaders';
export {
  useBackgroundTask,
  useModelLoading,
  useSpaceSync,
} from './hooks/backgroundHooks';
export {useModelRemoval, useUndoToast} from './hooks/undoHooks';
export {useDownloadedModels} from './hooks/useDownloadedModels';
export {useModelAssets} from './hooks/useModelAssets';
export {useShownMicroversionId} from './hooks/useShownMicroversionId';
export {useSliderDraft} from './hooks/useSliderDraft';
export {createModelRegistry} from './loading/createModelRegistry';
export {
  DOWNLOADS_QUERY_KEY,
  invalidateDownloads,
} from './loading/downloadsQuery';
export {findRenamedParts} from './loading/findRenamedParts';
export {loadFullGeometries} from './loading/loadFullGeometries';
export {
  requestFullDetail,
  requestRemainingDecals,
  selectIsDecalCheckPending,
} from './loading/partRequests';
export {provisionalCollections} from './loading/provisionalSlice';
export {
  formatModelSize,
  getDefaultSpaceTitle,
  getSpaceTitle,
} from './modelText';
export {modelsDiscarded, spacesDiscarded} from './state/discardDeletedModels';
export {
  cadDataPurged,
  documentAccessLost,
  layoutsCollections,
  modelAdded,
  modelRemoved,
  originChanged,
  pivotCorrected,
  placedAtPin,
  placementChanged,
  sharedLayoutEntered,
  sharedLayoutLeft,
  spaceOpened,
  spacePinChanged,
  spaceRenamed,
  spaceShared,
  viewStateApplied,
} from './state/layoutsSlice';
export {
  modelLoaded,
  modelStatusChanged,
  retryRequested as retryModel,
} from './state/loadStatusSlice';
export {createPartFlags} from './state/partFlags';
export {
  isolateParts,
  pickParts,
  resetModel,
  resetPartTransform,
  setPartVisibility,
} from './state/partThunks';
export {
  anchorFound,
  pinsReplaced,
  pinsSaved,
  pinWriteConfirmed,
} from './state/pinsSlice';
export {placeBesideOthers} from './state/placeBesideOthers';
export {
  attachToAnchor,
  convertToAnchorFrame,
  restOnPinnedSurface,
  updatePlacement,
} from './state/placementThunks';
export {purgeCadData, purgeDocument} from './state/purgeThunks';
export {modelReducers} from './state/reducers';
export {getInitialScale, isOversize} from './state/scales';
export {
  matchesChanged,
  modelActivated,
  selectionChanged,
} from './state/selectionSlice';
export {
  selectActiveModel,
  selectCanEditLayout,
  selectCurrentSpaceId,
  selectFoundAnchor,
  selectHasFoundPin,
  selectHighlightEffects,
  selectModel,
  selectModels,
  selectOrigin,
  selectRecentSpaces,
  selectSavedSpaces,
  selectSelection,
  selectSharedLayout,
  selectShownSelection,
  selectUnrestedModelId,
  selectUploadErrorCodes,
} from './state/selectors';
export {
  addElement,
  applySharedLayout,
  deleteSavedSpace,
  leaveSharedLayout,
  openElement,
  openSavedSpace,
  removeModel,
  saveDisplayedLayout,
} from './state/spaceThunks';
export {replacePartIds} from './state/viewStates';
export {uploadUnsentSpaces} from './sync/syncThunks';
export {
  MAX_MODEL_COUNT,
  spaceNameSchema,
} from 'dryfit-functions/shared/layoutSchema';
