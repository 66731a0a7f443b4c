/** Whether `entry` is in a thread whose first comment has failed. */
export function isBlockedByThread(entry, outbox) {
  return outbox.some(
    ({id, type, syncState}) =>
      id === entry.threadId && type === 'comment' && syncState === 'failed',
  );
}

/** Returns the entry whose retry delay the pending `entry` waits for: itself or an earlier one. */
export function findDelayingEntry(entry, outbox) {
  return outbox.find(
    ({documentId, syncState, attemptCount, errorCode, sequenceNumber}) =>
      documentId === entry.documentId &&
      syncState === 'pending' &&
      (attemptCount > 0 || errorCode !== null) &&
      sequenceNumber <= entry.sequenceNumber,
  );
}
