import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {sessionRequestSchema} from './requestSchemas.js';
import {
  assertHost,
  assertSessionActive,
  sessions,
  transferHosting,
} from './sessionRecords.js';

/** Makes the calling phone the one, among the host's, that shares its layout. */
export async function takeOverSession({userId, data}) {
  const {sessionId} = parseRequest(sessionRequestSchema, data);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(sessions.doc(sessionId));
    assertSessionActive(snapshot.data(), sessionId);
    assertHost(snapshot, userId);
    return transferHosting(transaction, snapshot);
  });
}
