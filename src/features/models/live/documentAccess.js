import {invalidateDownloads} from '../loading/downloadsQuery';
import {documentAccessLost} from '../state/modelsSlice';

/** A 403 or 404 can concern one tab or workspace, so the document is asked. */
export function confirmAccessLoss({cad}, documentId) {
  return cad.callOperation('getDocument', {documentId}).then(
    () => false,
    error => error.code === 'cad/no-access',
  );
}

/** Removes a document's downloads, cached reads and names from this phone. */
export function purgeDocument(documentId) {
  return async (dispatch, _getState, {modelCache, queryClient}) => {
    dispatch(documentAccessLost(documentId));
    queryClient.removeQueries({
      predicate: ({queryHash}) => queryHash.includes(documentId),
    });
    await modelCache.removeDocument(documentId);
    await invalidateDownloads(queryClient);
  };
}
