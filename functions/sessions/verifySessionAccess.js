import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {listReadableDocumentIds} from './cadAccess.js';
import {documentsRequestSchema} from './requestSchemas.js';
import {assertParticipant, sessions} from './sessionRecords.js';

/**
 * Records which of `documentIds` a participant's CAD account can read, which the
 * rules then enforce. Returns the others as `deniedDocumentIds`.
 */
export async function verifySessionAccess({userId, data}) {
  const {sessionId, documentIds, ...credentials} = parseRequest(
    documentsRequestSchema,
    data,
  );
  const readableIds = await listReadableDocumentIds(credentials, documentIds);
  const reference = sessions.doc(sessionId);
  await firestore.runTransaction(async transaction => {
    const session = (await transaction.get(reference)).data();
    assertParticipant(session, sessionId, userId);
    const {readableIdsByUserId = {}} = session;
    const previousIds = readableIdsByUserId[userId] ?? [];
    const nextIds = session.documentIds.filter(id =>
      (documentIds.includes(id) ? readableIds : previousIds).includes(id),
    );
    transaction.update(reference, {
      readableIdsByUserId: {...readableIdsByUserId, [userId]: nextIds},
    });
  });
  return {
    deniedDocumentIds: documentIds.filter(id => !readableIds.includes(id)),
  };
}
