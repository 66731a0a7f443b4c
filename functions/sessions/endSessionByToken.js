import {z} from 'zod';
import {parseRequest} from '../parseRequest.js';
import {sessionIdSchema} from '../shared/sessionSchemas.js';
import {hashEndToken} from './endTokens.js';
import {closeSession, sessions} from './sessionRecords.js';

const requestSchema = z.object({
  sessionId: sessionIdSchema,
  endToken: z.string().length(64),
});

/**
 * Ends a session for a host who signed out offline. It needs no sign-in, so its
 * response is the same for an unknown session and for a wrong or replaced token.
 */
export async function endSessionByToken({data}) {
  const {sessionId, endToken} = parseRequest(requestSchema, data);
  const snapshot = await sessions.doc(sessionId).get();
  if (snapshot.get('endTokenHash') === hashEndToken(endToken)) {
    await closeSession(snapshot.ref);
  }
}
