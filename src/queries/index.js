export {invalidateComments, postComment, useSavedComments} from './comments';
export {
  useConfigurationEncoding,
  useConfigurationParameters,
} from './configurations';
export {confirmAccessLoss, useDocumentDetails} from './documentDetails';
export {filterDocuments, normalizeSearchText} from './documentIndex';
export {
  findIndexedDocument,
  removeListedDocument,
  useDocumentIndex,
  useDocumentPages,
} from './documents';
export {fetchElementNames} from './elementNames';
export {useElements} from './elements';
export {useFileUri} from './files';
export {fetchOpenComments} from './openComments';
export {usePartDetails} from './partDetails';
export {retryThumbnails, useThumbnailUri} from './thumbnails';
export {useVersionDates, useVersions} from './versions';
