import {z} from 'zod';
import {parseRequest} from '../parseRequest.js';
import {sessionIdSchema} from '../shared/sessionSchemas.js';
import {
  closeSession,
  isSessionActive,
  removeGuest,
  sessions,
} from './sessionRecords.js';

const requestSchema = z.object({sessionId: sessionIdSchema});

/**
 * Removes the caller from a session. It can be repeated. A session that has
 * expired, or whose host leaves, is closed.
 */
export async function leaveSession({userId, data}) {
  const reference = sessions.doc(parseRequest(requestSchema, data).sessionId);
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
