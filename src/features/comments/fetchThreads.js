import {fetchSavedThreads} from '../../queries';
import {selectOutbox} from './commentsSlice';
import {mergeThreads} from './mergeThreads';

/** Resolves to all Threads of a document: a new listing, with the outbox applied. */
export function fetchThreads(documentId) {
  return async (_dispatch, getState, services) => {
    const savedThreads = await fetchSavedThreads(services, documentId);
    const outbox = selectOutbox(getState());
    return mergeThreads({documentId, savedThreads, outbox});
  };
}
