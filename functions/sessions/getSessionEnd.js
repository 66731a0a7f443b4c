import {parseRequest} from '../parseRequest.js';
import {readEndTime} from './endRecords.js';
import {sessionRequestSchema} from './requestSchemas.js';

/**
 * Returns `{endedAt}` for the summary on a phone that missed the end. It is null for
 * a session that is open, unknown, or has only expired.
 */
export async function getSessionEnd({data}) {
  const {sessionId} = parseRequest(sessionRequestSchema, data);
  return {endedAt: await readEndTime(sessionId)};
}
