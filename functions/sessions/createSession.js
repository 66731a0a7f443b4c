import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {sessionDocumentIdsSchema} from '../shared/sessionSchemas.js';
import {assertCadAccess} from './assertCadAccess.js';
import {generateSessionCode} from './generateSessionCode.js';
import {createParticipant, fetchDisplayName} from './participants.js';
import {
  createMembership,
  queryOpenSession,
  sessions,
} from './sessionRecords.js';

const SESSION_LIFETIME_MS = 8 * 60 * 60_000;

const requestSchema = cadCredentialsSchema.extend({
  documentIds: sessionDocumentIdsSchema,
});

/** Opens a session that the caller hosts, under a code no open session has. */
export async function createSession({userId, data}) {
  const {documentIds, ...credentials} = parseRequest(requestSchema, data);
  const [displayName] = await Promise.all([
    fetchDisplayName(userId),
    assertCadAccess(credentials, documentIds),
  ]);
  const reference = sessions.doc();

  return firestore.runTransaction(async transaction => {
    const code = await generateSessionCode(async candidate => {
      const matches = await transaction.get(queryOpenSession(candidate));
      return !matches.empty;
    });
    const nowMs = Date.now();
    const session = {
      code,
      hostId: userId,
      participantIds: [userId],
      documentIds,
      state: 'open',
      commentEventCount: 0,
      createdAt: Timestamp.fromMillis(nowMs),
      expiresAt: Timestamp.fromMillis(nowMs + SESSION_LIFETIME_MS),
    };
    transaction.create(reference, session);
    transaction.create(
      reference.collection('participants').doc(userId),
      createParticipant({
        sessionId: reference.id,
        userId,
        displayName,
        role: 'host',
        usedColors: [],
      }),
    );
    return createMembership(reference.id, session, userId);
  });
}
