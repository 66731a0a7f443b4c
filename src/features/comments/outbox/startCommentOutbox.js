import {createSelector} from '@reduxjs/toolkit';

import {startOutbox} from '../../../outbox';
import {
  attachCommentPicture,
  invalidateComments,
  postComment,
  setThreadResolution,
} from '../../../queries';
import {
  attemptDeferred,
  attemptFailed,
  entriesRemoved,
  selectOutbox,
  selectSubmittingId,
  textDelivered,
} from '../commentsSlice';
import {isBlockedByThread} from './blockingEntries';
import {getRetryDelayMs, isLeaseError} from './getRetryDelayMs';
import {watchPictureFiles} from './watchPictureFiles';

/** Each document's oldest pending entry. A failed comment blocks only its own thread. */
const selectNextEntries = createSelector(
  [selectOutbox, selectSubmittingId],
  (outbox, submittingId) => {
    const entriesByDocumentId = {};
    for (const entry of outbox) {
      if (
        !entriesByDocumentId[entry.documentId] &&
        entry.syncState === 'pending' &&
        entry.id !== submittingId &&
        !isBlockedByThread(entry, outbox)
      ) {
        entriesByDocumentId[entry.documentId] = entry;
      }
    }
    return entriesByDocumentId;
  },
);

/** An expired CAD link counts as offline, so it uses no attempt either. */
function createCadConnection({cad, network}) {
  return {
    isOnline: () => network.isOnline() && cad.getLink()?.status === 'linked',
    subscribe(listener) {
      const unsubscribers = [
        network.subscribe(listener),
        cad.subscribe(listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** A deleted thread needs no resolution, so that is not a failure. */
async function sendResolution(services, entry) {
  try {
    await setThreadResolution(services, entry);
  } catch (error) {
    if (error.code !== 'comment/deleted') {
      throw error;
    }
    invalidateComments(services.queryClient);
  }
}

/** Resolves to the action that records the delivery. */
async function deliverEntry(services, entry) {
  switch (entry.type) {
    case 'resolution':
      await sendResolution(services, entry);
      return entriesRemoved([entry.id]);
    case 'picture':
      await attachCommentPicture(services, entry);
      return entriesRemoved([entry.id]);
    default:
      return textDelivered({
        id: entry.id,
        ...(await postComment(services, entry)),
      });
  }
}

/**
 * Sends pending entries, in order within each document, until the returned function
 * is called. `onFinalFailure` receives an entry that has no retry left.
 */
export function startCommentOutbox({store, services, onFinalFailure}) {
  const stopWatchingFiles = watchPictureFiles(store, services);
  const stopOutbox = startOutbox({
    store,
    connection: createCadConnection(services),
    selectEntries: selectNextEntries,
    sendEntry: async entry =>
      store.dispatch(await deliverEntry(services, entry)),
    getRetryDelayMs,
    onFailure({entry: {id}, error, isFinal}) {
      const errorCode = error.code ?? null;
      store.dispatch(
        isLeaseError(error)
          ? attemptDeferred({id, errorCode})
          : attemptFailed({id, errorCode, isFinal}),
      );
      const entry = selectOutbox(store.getState()).find(
        candidate => candidate.id === id,
      );
      if (entry?.syncState === 'failed') {
        // The last attempt may have posted and then crashed. A listing that
        // contains the comment shows it as saved, so the user does not repeat it.
        invalidateComments(services.queryClient);
        onFinalFailure(entry);
      }
    },
  });
  return () => {
    stopOutbox();
    stopWatchingFiles();
  };
}
