import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_MS = 5 * 60_000;

/** Counts an attempt, or throws `session/too-many-attempts` at the limit. */
export function recordJoinAttempt(userId) {
  const reference = firestore.collection('joinAttempts').doc(userId);
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    const remainingMs = record ? record.expiresAt.toMillis() - Date.now() : 0;
    if (remainingMs <= 0) {
      transaction.set(reference, {
        attemptCount: 1,
        expiresAt: Timestamp.fromMillis(Date.now() + WINDOW_MS),
      });
    } else if (record.attemptCount < MAX_ATTEMPT_COUNT) {
      transaction.update(reference, {attemptCount: record.attemptCount + 1});
    } else {
      throw new AppError(
        'session/too-many-attempts',
        `More than ${MAX_ATTEMPT_COUNT} join attempts in ${WINDOW_MS} ms.`,
        {retryAfterMs: remainingMs},
      );
    }
  });
}
