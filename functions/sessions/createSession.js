import {Timestamp} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {
  SESSION_LIFETIME_MS,
  sessionDocumentIdsSchema,
} from '../shared/sessionSchemas.js';
import {assertCadAccess} from './cadAccess.js';
import {createEndToken, hashEndToken} from './endTokens.js';
import {generateSessionCode} from './generateSessionCode.js';
import {createParticipant, fetchDisplayName} from './participants.js';
import {
  closeSession,
  createMembership,
  queryOpenSession,
  sessions,
  transferHosting,
} from './sessionRecords.js';

// Twice the timeout after which a phone lets its user repeat the call.
const REPEAT_WINDOW_MS = 60_000;

const requestSchema = cadCredentialsSchema.extend({
  documentIds: sessionDocumentIdsSchema,
});

function isRepeatedRequest(session, documentIds) {
  return (
    Date.now() - session.createdAt.toMillis() < REPEAT_WINDOW_MS &&
    isDeepStrictEqual(session.documentIds, documentIds)
  );
}

async function addSession(transaction, {userId, displayName, documentIds}) {
  const code = await generateSessionCode(async candidate => {
    const matches = await transaction.get(queryOpenSession(candidate));
    return !matches.empty;
  });
  const reference = sessions.doc();
  const endToken = createEndToken();
  const nowMs = Date.now();
  const session = {
    code,
    hostId: userId,
    hostEpoch: 0,
    endTokenHash: hashEndToken(endToken),
    participantIds: [userId],
    documentIds,
    readableIdsByUserId: {[userId]: documentIds},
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
  return {...createMembership(reference.id, session, userId), endToken};
}

/**
 * Opens a session that the caller hosts, under a code no open session has. A user
 * hosts at most one: a repeated request returns the same session, and any other
 * ends the earlier one.
 */
export async function createSession({userId, data}) {
  const {documentIds, ...credentials} = parseRequest(requestSchema, data);
  const [displayName] = await Promise.all([
    fetchDisplayName(userId),
    assertCadAccess(credentials, documentIds),
  ]);

  const {membership, replacedSnapshots} = await firestore.runTransaction(
    async transaction => {
      const {docs} = await transaction.get(
        sessions.where('hostId', '==', userId).where('state', '==', 'open'),
      );
      const match = docs.find(snapshot =>
        isRepeatedRequest(snapshot.data(), documentIds),
      );
      const result = {
        membership: match
          ? transferHosting(transaction, match)
          : await addSession(transaction, {userId, displayName, documentIds}),
        replacedSnapshots: docs.filter(snapshot => snapshot !== match),
      };
      for (const {ref} of result.replacedSnapshots) {
        transaction.update(ref, {state: 'ended'});
      }
      return result;
    },
  );
  await Promise.all(replacedSnapshots.map(({ref}) => closeSession(ref)));
  return membership;
}
