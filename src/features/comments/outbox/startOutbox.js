import {newCommentSchema} from 'dryfit-functions/shared/commentSchemas';

import {cacheSavedComment} from '../commentQueries';
import {
  attemptFailed,
  commentDequeued,
  selectOutbox,
  selectSubmittingId,
} from '../commentsSlice';
import {getRetryDelayMs} from './getRetryDelayMs';

/** Returns each document's oldest pending comment. A failed one blocks nothing. */
function listQueueHeads(outbox) {
  const headsByDocumentId = new Map();
  for (const entry of outbox) {
    const {syncState, documentId} = entry;
    if (syncState === 'pending' && !headsByDocumentId.has(documentId)) {
      headsByDocumentId.set(documentId, entry);
    }
  }
  return [...headsByDocumentId.values()];
}

/**
 * Sends pending comments one at a time, in order within each document, until
 * the returned function is called. `postComment` is idempotent, so a comment
 * whose outcome is unknown is simply sent again. `onFailure` is called when a
 * comment has no retry left.
 */
export function startOutbox({store, cad, network, queryClient, onFailure}) {
  const retryTimersById = new Map();
  let isSending = false;
  let isStopped = false;
  let networkChangeCount = 0;

  function canSend() {
    return (
      !isStopped && network.isOnline() && cad.getLink()?.status === 'linked'
    );
  }

  function clearRetryTimers() {
    retryTimersById.forEach(timerId => clearTimeout(timerId));
    retryTimersById.clear();
  }

  function scheduleRetry(commentId, delayMs) {
    const timerId = setTimeout(() => {
      retryTimersById.delete(commentId);
      sendNextComment();
    }, delayMs);
    retryTimersById.set(commentId, timerId);
  }

  function recordFailure({id, attemptCount}, error) {
    const delayMs = getRetryDelayMs(error, attemptCount);
    const isFinal = delayMs === null;
    store.dispatch(attemptFailed({id, errorCode: error.code ?? null, isFinal}));
    if (isFinal) {
      onFailure();
    } else {
      scheduleRetry(id, delayMs);
    }
  }

  async function sendComment(entry) {
    const initialChangeCount = networkChangeCount;
    const comment = newCommentSchema.parse(entry);
    try {
      const {cadCommentId} = await cad.callOperation('postComment', comment);
      const {authorName, createdAt} = entry;
      const savedComment = {...comment, authorName, createdAt, cadCommentId};
      cacheSavedComment(queryClient, savedComment);
      store.dispatch(commentDequeued(entry.id));
    } catch (error) {
      // Losing the network or the CAD link uses no attempt.
      if (canSend() && networkChangeCount === initialChangeCount) {
        recordFailure(entry, error);
      }
    }
  }

  async function sendNextComment() {
    const state = store.getState();
    const entry = listQueueHeads(selectOutbox(state)).find(
      ({id}) => id !== selectSubmittingId(state) && !retryTimersById.has(id),
    );
    if (entry && !isSending && canSend()) {
      isSending = true;
      await sendComment(entry);
      isSending = false;
      sendNextComment();
    }
  }

  function handleNetworkChange() {
    networkChangeCount += 1;
    clearRetryTimers();
    sendNextComment();
  }

  const unsubscribers = [
    store.subscribe(sendNextComment),
    cad.subscribe(sendNextComment),
    network.subscribe(handleNetworkChange),
  ];
  sendNextComment();

  return function stopOutbox() {
    isStopped = true;
    clearRetryTimers();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
