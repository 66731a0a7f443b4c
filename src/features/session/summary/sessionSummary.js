import {SESSION_LIFETIME_MS} from 'dryfit-functions/shared/sessionSchemas';
import {z} from 'zod';

import {membershipSchema} from '../state/membershipSchema';

/**
 * What this phone keeps of a session after leaving it. The comments are read from CAD
 * when it is shown. Times are epoch milliseconds on the server's clock.
 *
 * @typedef {object} SessionSummary
 * @property {string} sessionId
 * @property {number} startedAt
 * @property {number} exitedAt When this phone left, or detected the end.
 * @property {object[]} attendees As in the Membership.
 * @property {string[]} reviewedDocumentIds
 * @property {string[]} unsentCommentIds Written during the session and undelivered at
 *   the exit, so that Onshape dates them after it.
 * @property {string[]} unsentResolvedThreadIds The same for resolutions.
 * @property {boolean} isDismissed Whether the user has closed the summary.
 */
export const summarySchema = membershipSchema
  .pick({sessionId: true, attendees: true, reviewedDocumentIds: true})
  .extend({
    startedAt: z.number(),
    exitedAt: z.number(),
    unsentCommentIds: z.array(z.string()),
    unsentResolvedThreadIds: z.array(z.string()),
    isDismissed: z.boolean(),
  });

/** Returns the SessionSummary of a Membership that ends now, with the comments' `outbox`. */
export function createSummary(membership, outbox) {
  const {sessionId, attendees, reviewedDocumentIds} = membership;
  const phoneStartedAt = membership.expiresAt - SESSION_LIFETIME_MS;
  const startedAt = membership.startedAt ?? phoneStartedAt;
  const entries = outbox.filter(({createdAt}) => createdAt >= phoneStartedAt);
  return {
    sessionId,
    startedAt,
    exitedAt: startedAt + Date.now() - phoneStartedAt,
    attendees,
    reviewedDocumentIds,
    unsentCommentIds: entries
      .filter(({type}) => type === 'comment')
      .map(({id}) => id),
    unsentResolvedThreadIds: entries
      .filter(({isResolved}) => isResolved)
      .map(({threadId}) => threadId),
    isDismissed: false,
  };
}

/** Returns the end of the time that `summary` covers. `serverEndedAt` can be unknown. */
export function getEndTime({startedAt, exitedAt}, serverEndedAt) {
  return Math.min(serverEndedAt ?? exitedAt, startedAt + SESSION_LIFETIME_MS);
}

/** Returns the `opened` and the `resolved` of `threads`, up to `endedAt`. One can be both. */
export function filterSessionThreads(threads, summary, endedAt) {
  const {startedAt, unsentCommentIds, unsentResolvedThreadIds} = summary;
  const isInSession = time => time >= startedAt && time <= endedAt;
  return {
    opened: threads.filter(
      ({id, createdAt}) =>
        isInSession(createdAt) || unsentCommentIds.includes(id),
    ),
    resolved: threads.filter(
      ({id, cadCommentId, resolution}) =>
        resolution &&
        (isInSession(resolution.resolvedAt) ||
          unsentResolvedThreadIds.includes(id) ||
          unsentResolvedThreadIds.includes(cadCommentId)),
    ),
  };
}
