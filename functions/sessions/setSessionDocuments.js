import {parseRequest} from '../parseRequest.js';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {
  sessionDocumentIdsSchema,
  sessionIdSchema,
} from '../shared/sessionSchemas.js';
import {assertCadAccess} from './assertCadAccess.js';
import {assertHost, assertSessionActive, sessions} from './sessionRecords.js';

const requestSchema = cadCredentialsSchema.extend({
  sessionId: sessionIdSchema,
  documentIds: sessionDocumentIdsSchema,
});

/**
 * Records which documents the host now shows. They decide who can join and
 * which comments the participants are notified of.
 */
export async function setSessionDocuments({userId, data}) {
  const {sessionId, documentIds, ...credentials} = parseRequest(
    requestSchema,
    data,
  );
  const snapshot = await sessions.doc(sessionId).get();
  const session = snapshot.data();
  assertSessionActive(session, sessionId);
  assertHost(snapshot, userId);
  await assertCadAccess(
    credentials,
    documentIds.filter(documentId => !session.documentIds.includes(documentId)),
  );
  await snapshot.ref.update({documentIds});
}
