import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

const SUBCOLLECTION_NAMES = ['layout', 'participants', 'poses'];

/**
 * A document of `sessions`. Only the functions write it.
 *
 * @typedef {object} Session
 * @property {string} code Six characters, unique among open sessions.
 * @property {string} hostId
 * @property {string[]} participantIds The host and guests, whom the rules admit.
 * @property {string[]} documentIds The CAD documents that a new guest must be able to read.
 * @property {'open' | 'ended'} state
 * @property {number} commentEventCount Each increment makes participants refetch comments.
 * @property {Timestamp} createdAt
 * @property {Timestamp} expiresAt 8 hours after `createdAt`.
 */

export const sessions = firestore.collection('sessions');

/** Returns whether a session record exists, has not ended and has not expired. */
export function isSessionActive(session) {
  return session?.state === 'open' && session.expiresAt.toMillis() > Date.now();
}

/** Returns the query for the open session with `code`. */
export function queryOpenSession(code) {
  return sessions
    .where('code', '==', code)
    .where('state', '==', 'open')
    .limit(1);
}

/** Throws `session/not-found` unless the `session` of `idOrCode` is active. */
export function assertSessionActive(session, idOrCode) {
  if (!isSessionActive(session)) {
    throw new AppError(
      'session/not-found',
      `Session ${idOrCode} does not exist, has ended or has expired.`,
    );
  }
}

/** Throws `session/not-host` unless `userId` hosts the session of `snapshot`. */
export function assertHost(snapshot, userId) {
  if (snapshot.get('hostId') !== userId) {
    throw new AppError(
      'session/not-host',
      `User ${userId} is not the host of session ${snapshot.id}.`,
    );
  }
}

/**
 * Returns the membership of `userId` in `session`. The expiry is relative,
 * because a phone's clock can be wrong.
 */
export function createMembership(sessionId, session, userId) {
  return {
    sessionId,
    code: session.code,
    role: session.hostId === userId ? 'host' : 'guest',
    remainingMs: session.expiresAt.toMillis() - Date.now(),
  };
}

/** Ends a session and deletes its content. It can be repeated. */
export async function closeSession(reference) {
  // The state changes first, so that the rules refuse writes still in flight.
  await reference.update({state: 'ended', participantIds: [], documentIds: []});
  for (const name of SUBCOLLECTION_NAMES) {
    await firestore.recursiveDelete(reference.collection(name));
  }
}

/** Removes a guest's access, participant record and pose message in one commit. */
export async function removeGuest(reference, userId) {
  await firestore
    .batch()
    .update(reference, {participantIds: FieldValue.arrayRemove(userId)})
    .delete(reference.collection('participants').doc(userId))
    .delete(reference.collection('poses').doc(userId))
    .commit();
}
