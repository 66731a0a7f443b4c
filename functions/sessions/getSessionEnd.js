import {z} from 'zod';
import {parseRequest} from '../parseRequest.js';
import {sessionIdSchema} from '../shared/sessionSchemas.js';
import {readEndTime} from './endRecords.js';

const requestSchema = z.object({sessionId: sessionIdSchema});

/**
 * Returns `{endedAt}` for the summary on a phone that missed the end. It is null for
 * a session that is open, unknown, or has only expired.
 */
export async function getSessionEnd({data}) {
  const {sessionId} = parseRequest(requestSchema, data);
  return {endedAt: await readEndTime(sessionId)};
}
