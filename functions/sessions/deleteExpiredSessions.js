import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {sessions} from './sessionRecords.js';

/** Deletes every session past `expiresAt`, ended or not, with its content. */
export async function deleteExpiredSessions() {
  const expired = await sessions
    .where('expiresAt', '<=', Timestamp.now())
    .get();
  for (const session of expired.docs) {
    await firestore.recursiveDelete(session.ref);
  }
}
