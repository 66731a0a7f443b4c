import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {sessionCodeSchema} from '../shared/sessionSchemas.js';
import {assertCadAccess} from './assertCadAccess.js';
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

function admitGuest({reference, userId, displayName}) {
  const participants = reference.collection('participants');
  return firestore.runTransaction(async transaction => {
    const session = (await transaction.get(reference)).data();
    assertSessionActive(session, reference.id);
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
      transaction.update(reference, {
        participantIds: FieldValue.arrayUnion(userId),
      });
    }
    return createMembership(reference.id, session, userId);
  });
}

/**
 * Admits the caller to the open session with `code`, if their CAD account can
 * read its documents. A participant who joins again keeps role and colour.
 */
export async function joinSession({userId, data}) {
  const {code, ...credentials} = parseRequest(requestSchema, data);
  return limitJoinAttempts(userId, async () => {
    const [match] = (await queryOpenSession(code).get()).docs;
    assertSessionActive(match?.data(), code);
    const [displayName] = await Promise.all([
      fetchDisplayName(userId),
      assertCadAccess(credentials, match.get('documentIds')),
    ]);
    return admitGuest({reference: match.ref, userId, displayName});
  });
}
