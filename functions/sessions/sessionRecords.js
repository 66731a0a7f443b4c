import {FieldPath, FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';
import {saveEndTime} from './endRecords.js';
import {createEndToken, hashEndToken} from './endTokens.js';

const SUBCOLLECTION_NAMES = [
  'annotations',
  'documents',
  'layout',
  'participants',
  'poses',
];

/**
 * A document of `sessions`. Only the functions write it.
 *
 * @typedef {object} Session
 * @property {string} code Six characters, unique among open sessions.
 * @property {string} hostId
 * @property {number} hostEpoch Increases when another of the host's phones takes over.
 *   The rules accept a layout only from the phone that holds this value.
 * @property {string} endTokenHash
 * @property {string[]} participantIds The host and guests, whom the rules admit.
 * @property {string[]} documentIds The CAD documents that a new guest must be able to read.
 * @property {Object<string, string[]>} readableIdsByUserId Those of `documentIds`
 *   to which each participant's CAD access has been verified.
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

/** As `assertSessionActive`, and the same error unless `userId` takes part. */
export function assertParticipant(session, sessionId, userId) {
  const isParticipant = session?.participantIds.includes(userId);
  assertSessionActive(isParticipant ? session : undefined, sessionId);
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
    hostEpoch: session.hostEpoch ?? 0,
    remainingMs: session.expiresAt.toMillis() - Date.now(),
  };
}

/** Starts a new `hostEpoch`, and returns the membership of the phone that holds it. */
export function transferHosting(transaction, snapshot) {
  const endToken = createEndToken();
  const changes = {
    hostEpoch: (snapshot.get('hostEpoch') ?? 0) + 1,
    endTokenHash: hashEndToken(endToken),
  };
  transaction.update(snapshot.ref, changes);
  const session = {...snapshot.data(), ...changes};
  return {...createMembership(snapshot.id, session, session.hostId), endToken};
}

/** Ends a session and deletes its content. It can be repeated. */
export async function closeSession(reference) {
  // Phones request the end time as soon as the state changes.
  await saveEndTime(reference.id);
  // The state changes next, so that the rules refuse writes still in flight.
  await reference.update({
    state: 'ended',
    participantIds: [],
    documentIds: [],
    readableIdsByUserId: {},
  });
  for (const name of SUBCOLLECTION_NAMES) {
    await firestore.recursiveDelete(reference.collection(name));
  }
}

/** Removes a guest's access and all of their records in one commit. */
export async function removeGuest(reference, userId) {
  const batch = firestore
    .batch()
    .update(
      reference,
      'participantIds',
      FieldValue.arrayRemove(userId),
      new FieldPath('readableIdsByUserId', userId),
      FieldValue.delete(),
    )
    .delete(reference.collection('participants').doc(userId));
  const restrictedChannels = await reference
    .collection('documents')
    .listDocuments();
  for (const channel of [reference, ...restrictedChannels]) {
    batch.delete(channel.collection('annotations').doc(userId));
    batch.delete(channel.collection('poses').doc(userId));
  }
  await batch.commit();
}
