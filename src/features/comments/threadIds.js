/** Returns the `threadId` with which a draft or an outbox entry refers to `thread`. */
export function getThreadId(thread) {
  return thread.cadCommentId ?? thread.id;
}

/** An entry that was written before its thread was delivered has the author's UUID. */
export function isInThread({threadId}, {id, cadCommentId}) {
  return Boolean(threadId) && (threadId === id || threadId === cadCommentId);
}
