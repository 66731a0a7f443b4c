import {parseRequest} from '../parseRequest.js';
import {sessionRequestSchema} from './requestSchemas.js';
import {assertHost, closeSession, sessions} from './sessionRecords.js';

/** Ends the caller's session for everyone. It can be repeated. */
export async function endSession({userId, data}) {
  const {sessionId} = parseRequest(sessionRequestSchema, data);
  const snapshot = await sessions.doc(sessionId).get();
  if (snapshot.exists) {
    assertHost(snapshot, userId);
    await closeSession(snapshot.ref);
  }
}
