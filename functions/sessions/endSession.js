import {z} from 'zod';
import {parseRequest} from '../parseRequest.js';
import {sessionIdSchema} from '../shared/sessionSchemas.js';
import {assertHost, closeSession, sessions} from './sessionRecords.js';

const requestSchema = z.object({sessionId: sessionIdSchema});

/** Ends the caller's session for everyone. It can be repeated. */
export async function endSession({userId, data}) {
  const {sessionId} = parseRequest(requestSchema, data);
  const snapshot = await sessions.doc(sessionId).get();
  if (snapshot.exists) {
    assertHost(snapshot, userId);
    await closeSession(snapshot.ref);
  }
}
