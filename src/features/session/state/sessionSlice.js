import {createSelector, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

/**
 * This phone's participation in one session.
 *
 * @typedef {object} Membership
 * @property {string} sessionId
 * @property {string} code
 * @property {'host'|'guest'} role The account's role on the server, which only
 *   `sendExit` reads. This phone's role is `selectSessionRole`.
 * @property {number} expiresAt Epoch milliseconds on this phone's clock.
 * @property {?string} sharedSpaceId The space that this phone shares; null on a
 *   phone that joined by code.
 * @property {string[]} verifiedDocumentIds The documents that the session has held
 *   since this phone started it. The server has checked every guest's access to them.
 * @property {boolean} hasExited True from the exit until the server acknowledges it.
 */
const membershipSchema = z.object({
  sessionId: z.string(),
  code: z.string(),
  role: z.enum(['host', 'guest']),
  expiresAt: z.number(),
  sharedSpaceId: z.string().nullable(),
  verifiedDocumentIds: z.array(z.string()),
  hasExited: z.boolean(),
});

const DISCONNECTED_FIELDS = {
  documentIds: null,
  commentEventCount: 0,
  participants: [],
  presenceByUserId: {},
  followedUserId: null,
  isStalled: false,
};

function findActiveMembership(state) {
  return Object.values(state.memberships).find(({hasExited}) => !hasExited);
}

const sessionSlice = createSlice({
  name: 'session',
  initialState: {memberships: {}, ...DISCONNECTED_FIELDS},
  reducers: {
    sessionEntered(state, {payload: membership}) {
      state.memberships[membership.sessionId] = {
        ...membership,
        hasExited: false,
      };
    },

    sessionExited(state, {payload: sessionId}) {
      state.memberships[sessionId].hasExited = true;
      Object.assign(state, DISCONNECTED_FIELDS);
    },

    exitAcknowledged(state, {payload: sessionId}) {
      if (state.memberships[sessionId]?.hasExited) {
        delete state.memberships[sessionId];
      }
    },

    sharedSpaceChanged(state, {payload: {sessionId, spaceId}}) {
      state.memberships[sessionId].sharedSpaceId = spaceId;
    },

    sessionReceived(state, {payload: {documentIds, commentEventCount}}) {
      Object.assign(state, {documentIds, commentEventCount});
      const membership = findActiveMembership(state);
      if (membership) {
        membership.verifiedDocumentIds = membership.verifiedDocumentIds.filter(
          documentId => documentIds.includes(documentId),
        );
      }
    },

    participantsReceived(state, {payload: participants}) {
      state.participants = participants;
      if (!participants.some(({userId}) => userId === state.followedUserId)) {
        state.followedUserId = null;
      }
    },

    presenceChanged(state, {payload: presenceByUserId}) {
      state.presenceByUserId = presenceByUserId;
    },

    followedUserChanged(state, {payload: userId}) {
      state.followedUserId = userId;
    },

    stallChanged(state, {payload: isStalled}) {
      state.isStalled = isStalled;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const sessionCollections = [
  {field: 'memberships', schema: membershipSchema},
];

export const {
  exitAcknowledged,
  followedUserChanged,
  participantsReceived,
  presenceChanged,
  sessionEntered,
  sessionExited,
  sessionReceived,
  sharedSpaceChanged,
  stallChanged,
} = sessionSlice.actions;

/** The session that the user is in, or null. */
export const selectMembership = state =>
  findActiveMembership(state.session) ?? null;

/**
 * 'host' if this phone shares its layout, 'guest' if it receives one. A host's
 * second phone that joined by code is a guest.
 */
export const getSessionRole = ({sharedSpaceId}) =>
  sharedSpaceId === null ? 'guest' : 'host';

/** The `getSessionRole` of the session that the user is in, or null. */
export function selectSessionRole(state) {
  const membership = selectMembership(state);
  return membership && getSessionRole(membership);
}

export const selectPendingExits = createSelector(
  [state => state.session.memberships],
  memberships => Object.values(memberships).filter(({hasExited}) => hasExited),
);

export const selectVerifiedDocumentIds = state =>
  selectMembership(state)?.verifiedDocumentIds;

export const selectCommentEventCount = state => state.session.commentEventCount;
export const selectFollowedUserId = state => state.session.followedUserId;
export const selectIsStalled = state => state.session.isStalled;
export const selectParticipants = state => state.session.participants;
export const selectSessionDocumentIds = state => state.session.documentIds;

/** `{isAway, modelId, partId}` of another participant, or undefined. */
export const selectPresence = (state, userId) =>
  state.session.presenceByUserId[userId];
