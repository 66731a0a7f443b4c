import {union, without} from 'es-toolkit';
import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

// cadProxy's timeout: an older attempt cannot still be running.
const LEASE_MS = 300_000;
const MAX_EDIT_HASH_COUNT = 50;

export const deliveryRecords = firestore.collection('comments');

function createLease() {
  return {isSending: true, attemptedAt: Timestamp.now()};
}

function createRecord(userId, {comment, cadThreadId, messageHash}) {
  const {documentId, elementId, partId, partName, partPoint} = comment;
  return {
    authorId: userId,
    documentId,
    cadThreadId,
    elementId,
    partId,
    partName,
    partPoint,
    messageHash,
    createdAt: Timestamp.now(),
    cadCommentId: null,
  };
}

function assertOwnComment({userId, documentId}, record, commentId) {
  if (record?.authorId !== userId || record.documentId !== documentId) {
    throw new AppError(
      'request/invalid',
      `${commentId} is not a comment of user ${userId} in document ${documentId}.`,
    );
  }
}

function getDeliveredCadId(context, record, commentId) {
  assertOwnComment(context, record, commentId);
  if (!record.cadCommentId) {
    throw new AppError(
      'request/invalid',
      `Comment ${commentId} has not been delivered.`,
    );
  }
  return record.cadCommentId;
}

/** Throws `comment/lease-held` until LEASE_MS after the Timestamp `startTime`. */
export function assertLeaseExpired(startTime, recordId) {
  const retryAfterMs = Math.ceil(startTime.toMillis() + LEASE_MS - Date.now());
  if (retryAfterMs > 0) {
    throw new AppError(
      'comment/lease-held',
      `An earlier attempt holds a lease of record ${recordId} for another ${retryAfterMs} ms.`,
      {retryAfterMs},
    );
  }
}

function assertLeaseFree({isSending, attemptedAt}, commentId) {
  if (isSending) {
    assertLeaseExpired(attemptedAt, commentId);
  }
}

/**
 * Records an attempt to post before it reaches Onshape, and allows one at a time.
 * Returns `{cadCommentId, isComplete, isRetry, isEdited}`. Unless `isComplete`, the
 * caller holds the lease until `finishAttempt`.
 */
export function startAttempt(context, attempt) {
  const ref = deliveryRecords.doc(attempt.comment.id);
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    if (!record) {
      const newRecord = createRecord(context.userId, attempt);
      transaction.create(ref, {...newRecord, ...createLease()});
      return {cadCommentId: null};
    }
    assertOwnComment(context, record, ref.id);
    const {cadCommentId} = record;
    const editHashes = without(
      union(record.editHashes ?? [], [attempt.messageHash]),
      record.messageHash,
    ).slice(-MAX_EDIT_HASH_COUNT);
    const isEdited = editHashes.length > 0;
    if (cadCommentId && !isEdited) {
      return {cadCommentId, isComplete: true};
    }
    assertLeaseFree(record, ref.id);
    transaction.update(ref, {editHashes, ...createLease()});
    return {cadCommentId, isRetry: true, isEdited};
  });
}

/** Takes the lease of the caller's delivered comment, and returns its CAD id. */
export function startUploadAttempt(context, commentId) {
  const ref = deliveryRecords.doc(commentId);
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    const cadCommentId = getDeliveredCadId(context, record, commentId);
    assertLeaseFree(record, commentId);
    transaction.update(ref, createLease());
    return cadCommentId;
  });
}

/** Releases the lease of `commentId`, and stores `fields` in its record. */
export function finishAttempt(commentId, fields = {}) {
  return deliveryRecords.doc(commentId).update({...fields, isSending: false});
}

/** Returns the record of `commentId`, whoever wrote it, or undefined. */
export async function readDeliveryRecord(commentId) {
  return (await deliveryRecords.doc(commentId).get()).data();
}

/** Converts a value of `threadIdSchema` to Onshape's id. */
export async function readCadThreadId(context, threadId) {
  if (!z.uuid().safeParse(threadId).success) {
    return threadId;
  }
  const record = await readDeliveryRecord(threadId);
  return getDeliveredCadId(context, record, threadId);
}

/**
 * Stores `stateChangedAt` at the first attempt of a resolution change, and returns the
 * stored value. The record has no `documentId`, so no listing reads it.
 */
export function recordInitialState({userId, recordId}, stateChangedAt) {
  const ref = deliveryRecords.doc(recordId);
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    if (record) {
      return record.stateChangedAt;
    }
    transaction.create(ref, {authorId: userId, stateChangedAt});
    return stateChangedAt;
  });
}

/**
 * Returns the records of the replies in `cadThreadId` or, if that is null, of the
 * document's first comments. Their times are in epoch milliseconds.
 */
export async function listDeliveryRecords(documentId, cadThreadId) {
  const documentQuery = deliveryRecords.where('documentId', '==', documentId);
  // A query for null would miss the records that lack the field.
  const query = cadThreadId
    ? documentQuery.where('cadThreadId', '==', cadThreadId)
    : documentQuery;
  const {docs} = await query.get();
  return docs
    .filter(snapshot => (snapshot.get('cadThreadId') ?? null) === cadThreadId)
    .map(snapshot => {
      const record = snapshot.data();
      return {
        ...record,
        id: snapshot.id,
        createdAt: record.createdAt.toMillis(),
        attemptedAt: record.attemptedAt.toMillis(),
      };
    });
}
