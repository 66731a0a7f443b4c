import {createHash} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';

// A TTL policy removes the record.
const RECORD_LIFETIME_MS = 30 * 24 * 3_600_000;

/** The record outlasts its session, so it identifies neither the session nor a user. */
function getEndRecord(sessionId) {
  const sessionIdHash = createHash('sha256').update(sessionId).digest('hex');
  return firestore.collection('sessionEnds').doc(sessionIdHash);
}

/** Resolves to the epoch milliseconds that `saveEndTime` stored, or null. */
export async function readEndTime(sessionId) {
  return (await getEndRecord(sessionId).get()).get('endedAt') ?? null;
}

/** Stores the present time as the end of `sessionId`, unless it has one. */
export async function saveEndTime(sessionId) {
  if ((await readEndTime(sessionId)) === null) {
    const endedAt = Date.now();
    const expiresAt = Timestamp.fromMillis(endedAt + RECORD_LIFETIME_MS);
    await getEndRecord(sessionId).set({endedAt, expiresAt});
  }
}
