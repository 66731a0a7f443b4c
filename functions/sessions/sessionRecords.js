import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

const SUBCOLLECTION_NAMES = ['layout', 'participants', 'poses'];

export const sessions = firestore.collection('sessions');

/** Tells whether a session record exists, has not ended and has not expired. */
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

/** Throws `session/not-found` unless `session` is active. */
export function assertSessionActive(session) {
  if (!isSessionActive(session)) {
    throw new AppError(
      'session/not-found',
      'The session does not exist, has ended or has expired.',
    );
  }
}

/** Throws `session/not-host` unless `userId` hosts `session`. */
export function assertHost(session, userId) {
  if (session.hostId !== userId) {
    throw new AppError('session/not-host', 'The caller is not the host.');
  }
}

/**
 * Returns what the app keeps about a session. The expiry is relative, because
 * a phone's clock can be wrong.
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

/** Removes a guest's access, participant record and pose in one commit. */
export async function removeGuest(reference, userId) {
  await firestore
    .batch()
    .update(reference, {participantIds: FieldValue.arrayRemove(userId)})
    .delete(reference.collection('participants').doc(userId))
    .delete(reference.collection('poses').doc(userId))
    .commit();
}
