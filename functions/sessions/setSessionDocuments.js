import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {assertCadAccess} from './cadAccess.js';
import {deleteOutdatedContent} from './deleteOutdatedContent.js';
import {documentsRequestSchema} from './requestSchemas.js';
import {assertHost, assertSessionActive, sessions} from './sessionRecords.js';

/** Guests keep their access to the documents that stay. */
function saveDocumentIds(reference, documentIds) {
  return firestore.runTransaction(async transaction => {
    const session = (await transaction.get(reference)).data();
    assertSessionActive(session, reference.id);
    const entries = Object.entries(session.readableIdsByUserId ?? {}).map(
      ([userId, ids]) => [userId, ids.filter(id => documentIds.includes(id))],
    );
    transaction.update(reference, {
      documentIds,
      readableIdsByUserId: {
        ...Object.fromEntries(entries),
        [session.hostId]: documentIds,
      },
    });
  });
}

/**
 * Records which documents the host now shows. They decide who can join and
 * which comments the participants are notified of.
 */
export async function setSessionDocuments({userId, data}) {
  const {sessionId, documentIds, ...credentials} = parseRequest(
    documentsRequestSchema,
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
  await saveDocumentIds(snapshot.ref, documentIds);
  await deleteOutdatedContent(snapshot.ref, documentIds);
}
