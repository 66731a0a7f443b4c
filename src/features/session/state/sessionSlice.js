import {createSelector, createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {replaceEqualDeep} from '@tanstack/react-query';
import {difference, intersection, union, unionBy} from 'es-toolkit';

import {
  anchorFound,
  cadDataPurged,
  modelAdded,
  placedAtPin,
  placementChanged,
  spaceOpened,
} from '../../models';
import {sceneStateApplied} from '../../snapshots';
import {summarySchema} from '../summary/sessionSummary';
import {
  MEMBERSHIP_DEFAULTS,
  membershipSchema,
  migrateMembership,
} from './membershipSchema';

const DISCONNECTED_FIELDS = {
  // The repository's SessionRecord.
  record: null,
  deniedDocumentIds: [],
  participants: [],
  presenceByUserId: {},
  // Each is `{participant, modelId, partIds}`.
  remoteSelections: [],
  followedUserId: null,
  // Identifies this user's latest "Look at this".
  invitationId: null,
  isStalled: false,
};

const initialState = {
  memberships: {},
  // By session id. It holds only the SessionSummary of the last session.
  summaries: {},
  // Counts the changes of placement that are about the room, not about the models.
  relocationCount: 0,
  ...DISCONNECTED_FIELDS,
};

// Placing sets a surface, and moving does not. The other actions can change the space frame.
const isRelocation = isAnyOf(
  anchorFound,
  modelAdded,
  spaceOpened,
  action =>
    isAnyOf(placementChanged, placedAtPin)(action) &&
    'surfaceNormal' in action.payload.placement,
);

function findActiveMembership(state) {
  return Object.values(state.memberships).find(({hasExited}) => !hasExited);
}

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionEntered(state, {payload: membership}) {
      state.memberships[membership.sessionId] = {
        ...MEMBERSHIP_DEFAULTS,
        ...state.memberships[membership.sessionId],
        ...membership,
        hasExited: false,
      };
    },

    sessionExited(state, {payload: sessionId}) {
      state.memberships[sessionId].hasExited = true;
      Object.assign(state, DISCONNECTED_FIELDS);
    },

    summarySaved(state, {payload: summary}) {
      state.summaries = {[summary.sessionId]: summary};
    },

    exitAcknowledged(state, {payload: sessionId}) {
      if (state.memberships[sessionId]?.hasExited) {
        delete state.memberships[sessionId];
      }
    },

    sharedSpaceChanged(state, {payload: {sessionId, spaceId}}) {
      state.memberships[sessionId].sharedSpaceId = spaceId;
    },

    sessionReceived(state, {payload: {sessionId, record}}) {
      const membership = findActiveMembership(state);
      if (membership?.sessionId !== sessionId) {
        return;
      }
      const {documentIds} = record;
      // Unchanged lists keep their identity, so no listener restarts.
      state.record = replaceEqualDeep(original(state).record, record);
      state.deniedDocumentIds = intersection(
        state.deniedDocumentIds,
        documentIds,
      );
      membership.startedAt = record.createdAt;
      membership.reviewedDocumentIds = union(
        membership.reviewedDocumentIds,
        documentIds,
      );
    },

    accessVerified(state, {payload: {documentIds, deniedDocumentIds}}) {
      state.deniedDocumentIds = [
        ...difference(state.deniedDocumentIds, documentIds),
        ...deniedDocumentIds,
      ];
    },

    participantsReceived(state, {payload: participants}) {
      state.participants = participants;
      if (!participants.some(({userId}) => userId === state.followedUserId)) {
        state.followedUserId = null;
      }
      const membership = findActiveMembership(state);
      if (membership) {
        membership.attendees = unionBy(
          membership.attendees,
          participants,
          ({userId}) => userId,
        );
      }
    },

    presenceChanged(state, {payload: presenceByUserId}) {
      state.presenceByUserId = presenceByUserId;
    },

    remoteSelectionsChanged(state, {payload: selections}) {
      state.remoteSelections = selections;
    },

    followedUserChanged(state, {payload: userId}) {
      state.followedUserId = userId;
    },

    invitationSent(state, {payload: invitationId}) {
      state.invitationId = invitationId;
    },

    stallChanged(state, {payload: isStalled}) {
      state.isStalled = isStalled;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cadDataPurged, state => {
        state.summaries = {};
      })
      // The followed viewpoint would override the restored camera.
      .addCase(sceneStateApplied, state => {
        state.followedUserId = null;
      })
      .addMatcher(isRelocation, state => {
        state.relocationCount += 1;
      }),
});

export const sessionReducer = sessionSlice.reducer;
export const sessionCollections = [
  {
    field: 'memberships',
    schema: membershipSchema,
    schemaVersion: 2,
    migrateRecord: migrateMembership,
  },
  {field: 'summaries', schema: summarySchema},
];

export const {
  accessVerified,
  exitAcknowledged,
  followedUserChanged,
  invitationSent,
  participantsReceived,
  presenceChanged,
  remoteSelectionsChanged,
  sessionEntered,
  sessionExited,
  sessionReceived,
  sharedSpaceChanged,
  stallChanged,
  summarySaved,
} = sessionSlice.actions;

/** The session that the user is in, or null. */
export const selectMembership = state =>
  findActiveMembership(state.session) ?? null;

/**
 * 'host' if this phone shares its layout, 'guest' if it receives one. A host's
 * second phone that joined by code is a guest until it takes over.
 */
export const getSessionRole = ({sharedSpaceId}) =>
  sharedSpaceId === null ? 'guest' : 'host';

/** The `getSessionRole` of the session that the user is in, or null. */
export function selectSessionRole(state) {
  const membership = selectMembership(state);
  return membership && getSessionRole(membership);
}

/** Whether the user hosts the session from another phone. */
export const selectIsSecondHostPhone = state =>
  selectSessionRole(state) === 'guest' &&
  selectMembership(state).role === 'host';

export const selectPendingExits = createSelector(
  [state => state.session.memberships],
  memberships => Object.values(memberships).filter(({hasExited}) => hasExited),
);

/** The pending exits that end a session. */
export const selectPendingEnds = state =>
  selectPendingExits(state).filter(
    membership => getSessionRole(membership) === 'host',
  );

/** The SessionSummary of the last session, or null. There is none during a session. */
export function selectSummary(state) {
  const [summary = null] = Object.values(state.session.summaries);
  return selectMembership(state) ? null : summary;
}

export const selectIsSummaryOpen = state =>
  selectSummary(state)?.isDismissed === false;

export const selectDeniedDocumentIds = state => state.session.deniedDocumentIds;
export const selectFollowedUserId = state => state.session.followedUserId;
export const selectInvitationId = state => state.session.invitationId;
export const selectIsStalled = state => state.session.isStalled;
export const selectParticipants = state => state.session.participants;
export const selectRelocationCount = state => state.session.relocationCount;
export const selectRemoteSelections = state => state.session.remoteSelections;

/** Null until Firestore has delivered it, so also while offline after a restart. */
export const selectSessionRecord = state => state.session.record;

export const selectCommentEventCount = state =>
  selectSessionRecord(state)?.commentEventCount ?? 0;

/** How far the server's clock is ahead of this phone's; 0 without the session record. */
export function selectClockOffsetMs(state) {
  const record = selectSessionRecord(state);
  return record ? record.expiresAt - selectMembership(state).expiresAt : 0;
}

export const selectParticipant = (state, userId) =>
  selectParticipants(state).find(participant => participant.userId === userId);

/** `{isAway, modelId, partId, followedUserId}` of another participant, or undefined. */
export const selectPresence = (state, userId) =>
  state.session.presenceByUserId[userId];

export function selectIsHostAway(state) {
  const host = selectParticipants(state).find(({role}) => role === 'host');
  return selectPresence(state, host?.userId)?.isAway ?? false;
}
