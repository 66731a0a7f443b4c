import {parseRequest} from '../parseRequest.js';
import {sessionRequestSchema} from './requestSchemas.js';
import {
  closeSession,
  isSessionActive,
  removeGuest,
  sessions,
} from './sessionRecords.js';

/**
 * Removes the caller from a session. It can be repeated. A session that has
 * expired, or whose host leaves, is closed.
 */
export async function leaveSession({userId, data}) {
  const reference = sessions.doc(
    parseRequest(sessionRequestSchema, data).sessionId,
  );
  const session = (await reference.get()).data();
  if (!session?.participantIds.includes(userId)) {
    return;
  }
  if (isSessionActive(session) && session.hostId !== userId) {
    await removeGuest(reference, userId);
  } else {
    await closeSession(reference);
  }
}
