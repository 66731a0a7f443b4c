import {z} from 'zod';
import {firestore} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {sessionIdSchema} from '../shared/sessionSchemas.js';
import {
  assertHost,
  assertSessionActive,
  sessions,
  transferHosting,
} from './sessionRecords.js';

const requestSchema = z.object({sessionId: sessionIdSchema});

/** Makes the calling phone the one, among the host's, that shares its layout. */
export async function takeOverSession({userId, data}) {
  const {sessionId} = parseRequest(requestSchema, data);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(sessions.doc(sessionId));
    assertSessionActive(snapshot.data(), sessionId);
    assertHost(snapshot, userId);
    return transferHosting(transaction, snapshot);
  });
}
