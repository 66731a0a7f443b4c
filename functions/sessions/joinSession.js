import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {sessionCodeSchema} from '../shared/sessionSchemas.js';
import {assertCadAccess} from './cadAccess.js';
import {limitJoinAttempts} from './joinAttempts.js';
import {createParticipant, fetchDisplayName} from './participants.js';
import {
  assertSessionActive,
  createMembership,
  queryOpenSession,
} from './sessionRecords.js';

const requestSchema = cadCredentialsSchema.extend({
  code: sessionCodeSchema,
});

/** Resolves to null if the session has gained a document beyond `verifiedIds`. */
function admitGuest({reference, userId, displayName, verifiedIds}) {
  const participants = reference.collection('participants');
  return firestore.runTransaction(async transaction => {
    const session = (await transaction.get(reference)).data();
    assertSessionActive(session, reference.id);
    if (!session.documentIds.every(id => verifiedIds.includes(id))) {
      return null;
    }
    if (!session.participantIds.includes(userId)) {
      const {docs} = await transaction.get(participants);
      transaction.create(
        participants.doc(userId),
        createParticipant({
          sessionId: reference.id,
          userId,
          displayName,
          role: 'guest',
          usedColors: docs.map(participant => participant.get('color')),
        }),
      );
    }
    transaction.update(reference, {
      participantIds: FieldValue.arrayUnion(userId),
      readableIdsByUserId: {
        ...session.readableIdsByUserId,
        [userId]: session.documentIds,
      },
    });
    return createMembership(reference.id, session, userId);
  });
}

async function verifyAndAdmit(snapshot, {userId, credentials}) {
  const verifiedIds = snapshot.get('documentIds');
  const [displayName] = await Promise.all([
    fetchDisplayName(userId),
    assertCadAccess(credentials, verifiedIds),
  ]);
  const reference = snapshot.ref;
  return (
    (await admitGuest({reference, userId, displayName, verifiedIds})) ??
    verifyAndAdmit(await reference.get(), {userId, credentials})
  );
}

async function findOpenSession(code) {
  const [snapshot] = (await queryOpenSession(code).get()).docs;
  assertSessionActive(snapshot?.data(), code);
  return snapshot;
}

/**
 * Admits the caller to the open session with `code`, if their CAD account can
 * read its documents. A participant who joins again keeps role and colour.
 */
export async function joinSession({userId, data}) {
  const {code, ...credentials} = parseRequest(requestSchema, data);
  // Only a wrong code counts as a failed attempt.
  const snapshot = await limitJoinAttempts(userId, () => findOpenSession(code));
  return verifyAndAdmit(snapshot, {userId, credentials});
}
