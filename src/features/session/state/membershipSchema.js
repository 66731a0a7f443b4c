import {z} from 'zod';

const roleSchema = z.enum(['host', 'guest']);

/**
 * This phone's participation in one session.
 *
 * @typedef {object} Membership
 * @property {string} sessionId
 * @property {string} code
 * @property {'host'|'guest'} role The account's role on the server. This phone's
 *   role is `selectSessionRole`.
 * @property {number} expiresAt Epoch milliseconds on this phone's clock.
 * @property {?string} sharedSpaceId The space that this phone shares; null on a
 *   phone that receives the layout.
 * @property {number} hostEpoch A hosting phone stops when the session's exceeds it.
 * @property {?string} endToken Lets a hosting phone end the session after signing out.
 * @property {?number} startedAt Epoch milliseconds on the server's clock.
 * @property {object[]} attendees Every participant that this phone has seen, also
 *   those who have left.
 * @property {string[]} reviewedDocumentIds Every document that the session has held.
 * @property {boolean} hasExited True from the exit until the server acknowledges it.
 */
export const membershipSchema = z.object({
  sessionId: z.string(),
  code: z.string(),
  role: roleSchema,
  expiresAt: z.number(),
  sharedSpaceId: z.string().nullable(),
  hostEpoch: z.number(),
  endToken: z.string().nullable(),
  startedAt: z.number().nullable(),
  attendees: z.array(
    z.object({
      userId: z.string(),
      displayName: z.string(),
      color: z.string(),
      role: roleSchema,
    }),
  ),
  reviewedDocumentIds: z.array(z.string()),
  hasExited: z.boolean(),
});

export const MEMBERSHIP_DEFAULTS = {
  hostEpoch: 0,
  endToken: null,
  startedAt: null,
  attendees: [],
  reviewedDocumentIds: [],
};

/** Converts a version 1 Membership to version 2. */
export function migrateMembership({verifiedDocumentIds, ...membership}) {
  return {
    ...MEMBERSHIP_DEFAULTS,
    ...membership,
    reviewedDocumentIds: verifiedDocumentIds,
  };
}
