import {createSelector} from '@reduxjs/toolkit';

import {startOutbox} from '../../../outbox';
import {invalidateComments, postComment} from '../../../queries';
import {
  attemptFailed,
  commentDequeued,
  selectOutbox,
  selectSubmittingId,
} from '../commentsSlice';
import {getRetryDelayMs, isLeaseError} from './getRetryDelayMs';

/** Each document's oldest pending comment. A failed one blocks nothing. */
const selectNextComments = createSelector(
  [selectOutbox, selectSubmittingId],
  (outbox, submittingId) => {
    const commentsByDocumentId = {};
    for (const comment of outbox) {
      if (comment.syncState === 'pending' && comment.id !== submittingId) {
        commentsByDocumentId[comment.documentId] ??= comment;
      }
    }
    return commentsByDocumentId;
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

/**
 * Sends pending comments, in order within each document, until the returned
 * function is called. `onFinalFailure` runs when a comment has no retry left.
 */
export function startCommentOutbox({store, services, onFinalFailure}) {
  return startOutbox({
    store,
    connection: createCadConnection(services),
    selectEntries: selectNextComments,
    async sendEntry(comment) {
      await postComment(services, comment);
      store.dispatch(commentDequeued(comment.id));
    },
    getRetryDelayMs,
    onFailure({entry: {id}, error, isFinal}) {
      if (!isLeaseError(error)) {
        const errorCode = error.code ?? null;
        store.dispatch(attemptFailed({id, errorCode, isFinal}));
      }
      if (isFinal) {
        // The last attempt may have posted and then crashed. A listing that
        // contains the comment shows it as saved, so the user does not repeat it.
        invalidateComments(services.queryClient);
        onFinalFailure();
      }
    },
  });
}
