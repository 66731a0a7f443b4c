import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_MS = 5 * 60_000;

/** Counts an attempt, and resolves to the `expiresAt` of its window. */
function recordAttempt(reference) {
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    const remainingMs = record ? record.expiresAt.toMillis() - Date.now() : 0;
    if (remainingMs <= 0) {
      const expiresAt = Timestamp.fromMillis(Date.now() + WINDOW_MS);
      transaction.set(reference, {attemptCount: 1, expiresAt});
      return expiresAt;
    }
    if (record.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new AppError(
        'session/too-many-attempts',
        `${MAX_ATTEMPT_COUNT} join attempts failed in ${WINDOW_MS} ms.`,
        {retryAfterMs: remainingMs},
      );
    }
    transaction.update(reference, {attemptCount: record.attemptCount + 1});
    return record.expiresAt;
  });
}

/** Subtracts one attempt. A reset would let one known code lift the limit. */
function revertAttempt(reference, expiresAt) {
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    if (record?.expiresAt.isEqual(expiresAt)) {
      transaction.update(reference, {attemptCount: record.attemptCount - 1});
    }
  });
}

/**
 * Runs `findSession`, or throws `session/too-many-attempts` at the limit of
 * failures. An attempt counts while it runs, so concurrent ones are limited too.
 */
export async function limitJoinAttempts(userId, findSession) {
  const reference = firestore.collection('joinAttempts').doc(userId);
  const expiresAt = await recordAttempt(reference);
  const session = await findSession();
  await revertAttempt(reference, expiresAt);
  return session;
}
