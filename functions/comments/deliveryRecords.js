import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

// cadProxy's timeout: an older attempt cannot still be running.
const ATTEMPT_LEASE_MS = 300_000;

const deliveryRecords = firestore.collection('comments');

function createRecord({userId, comment, messageHash}, createdAt) {
  const {documentId, elementId, partId, partName, partPoint} = comment;
  return {
    authorId: userId,
    documentId,
    elementId,
    partId,
    partName,
    partPoint,
    messageHash,
    createdAt,
    cadCommentId: null,
  };
}

function assertSameComment(record, {userId, comment, messageHash}) {
  if (
    record.authorId !== userId ||
    record.documentId !== comment.documentId ||
    record.messageHash !== messageHash
  ) {
    throw new AppError(
      'request/invalid',
      `Comment id ${comment.id} belongs to a different comment.`,
    );
  }
}

function assertLeaseFree({isSending, attemptedAt}, commentId) {
  const retryAfterMs = Math.ceil(
    attemptedAt.toMillis() + ATTEMPT_LEASE_MS - Date.now(),
  );
  if (isSending && retryAfterMs > 0) {
    throw new AppError(
      'comment/lease-held',
      `An earlier attempt holds the lease of comment ${commentId} for another ${retryAfterMs} ms.`,
      {retryAfterMs},
    );
  }
}

/**
 * Records an attempt before it reaches Onshape, and allows one at a time.
 * Returns `{cadCommentId}` if the comment is delivered, or else `{isRetry}`.
 */
export function startAttempt(attempt) {
  const ref = deliveryRecords.doc(attempt.comment.id);
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    const now = Timestamp.now();
    const lease = {isSending: true, attemptedAt: now};
    if (!record) {
      transaction.create(ref, {...createRecord(attempt, now), ...lease});
      return {isRetry: false};
    }
    assertSameComment(record, attempt);
    if (record.cadCommentId) {
      return {cadCommentId: record.cadCommentId};
    }
    assertLeaseFree(record, ref.id);
    transaction.update(ref, lease);
    return {isRetry: true};
  });
}

/** `cadCommentId` is null when the attempt failed or its outcome is unknown. */
export function finishAttempt(commentId, cadCommentId) {
  return deliveryRecords
    .doc(commentId)
    .update({cadCommentId, isSending: false});
}

/** Returns the records of `documentId`, with their times in epoch milliseconds. */
export async function listDeliveryRecords(documentId) {
  const {docs} = await deliveryRecords
    .where('documentId', '==', documentId)
    .get();
  return docs.map(snapshot => {
    const record = snapshot.data();
    return {
      ...record,
      id: snapshot.id,
      createdAt: record.createdAt.toMillis(),
      attemptedAt: record.attemptedAt.toMillis(),
    };
  });
}
