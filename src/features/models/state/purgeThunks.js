import {THUMBNAIL_DIRECTORY} from '../../../thumbnailDirectory';
import {invalidateDownloads} from '../loading/downloadsQuery';
import {cadDataPurged, documentAccessLost} from './layoutsSlice';

/** Removes a document's downloads, cached reads and names from this phone. */
export function purgeDocument(documentId) {
  return async (dispatch, _getState, {files, modelCache, queryClient}) => {
    dispatch(documentAccessLost(documentId));
    queryClient.removeQueries({
      predicate: ({queryHash}) => queryHash.includes(documentId),
    });
    // Listings that name the document, beside others, are read again.
    queryClient.invalidateQueries({
      predicate: ({state}) =>
        JSON.stringify(state.data ?? '').includes(documentId),
    });
    await modelCache.removeDocument(documentId);
    await files.removePath(`${THUMBNAIL_DIRECTORY}/${documentId}`);
    await invalidateDownloads(queryClient);
  };
}

/** Removes everything that came from the CAD account from this phone. */
export function purgeCadData() {
  return async (dispatch, _getState, {clearQueries, files, modelCache}) => {
    dispatch(cadDataPurged());
    clearQueries();
    await modelCache.clearCache();
    await files.removePath(THUMBNAIL_DIRECTORY);
  };
}
