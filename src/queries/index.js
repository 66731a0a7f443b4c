export {useBillOfMaterials} from './billOfMaterials';
export {useCommentPicture} from './commentPictures';
export {
  fetchCommentView,
  fetchLatestReplies,
  fetchLatestThreads,
  getCachedReplies,
  getCachedThreads,
  invalidateComments,
  refreshComments,
  useSavedReplies,
  useSavedThreads,
} from './comments';
export {
  attachCommentPicture,
  clearCommentRateLimits,
  postComment,
  setThreadResolution,
} from './commentWrites';
export {
  useConfigurableElements,
  useConfigurationEncoding,
  useConfigurationParameters,
} from './configurations';
export {
  confirmAccessLoss,
  useDocumentDetails,
  useDocumentNames,
} from './documentDetails';
export {ALL_DOCUMENTS_FILTER, useDocumentFilters} from './documentFilters';
export {listSearchResults} from './documentIndex';
export {DOCUMENT_PAGE_SIZE} from './documentListings';
export {
  findIndexedDocument,
  removeListedDocument,
  useDocumentIndex,
  useDocumentPages,
} from './documents';
export {fetchElementNames} from './elementNames';
export {useElements} from './elements';
export {useExplodedViewList} from './explodedViews';
export {useFileUri} from './files';
export {createLinkReads} from './linkReads';
export {useMateOwners} from './mateOwners';
export {migrateCommentListings} from './migrateCommentListings';
export {usePartDetails} from './partDetails';
export {useSessionEnd} from './sessionEnds';
export {retryThumbnails, useThumbnailUri} from './thumbnails';
export {useVersionDates, useVersions} from './versions';
