import {EMPTY_SHARED_LAYOUT} from 'dryfit-functions/shared/layoutSchema';

import {AppError} from '../../../errors';
import {selectOutbox} from '../../comments';
import {
  applySharedLayout,
  leaveSharedLayout,
  openSavedSpace,
  selectCurrentSpaceId,
  selectSharedLayout,
} from '../../models';
import {saveSignedOutEnd} from '../signedOutEnds';
import {createSummary} from '../summary/sessionSummary';
import {selectIsShowingSession, selectOpenDocumentIds} from './layoutSelectors';
import {
  accessVerified,
  exitAcknowledged,
  getSessionRole,
  selectMembership,
  selectPendingEnds,
  selectPendingExits,
  selectSessionRole,
  sessionEntered,
  sessionExited,
  sessionReceived,
  sharedSpaceChanged,
  summarySaved,
} from './sessionSlice';

const EXIT_TIMEOUT_MS = 10_000;

// The outbox and a thunk that awaits an exit share one request, because a
// second one could reach the server after the user has joined again.
const exitRequestsByMembership = new WeakMap();

// Both taps of a double tap arrive before the button is disabled.
const startRequestsByCadClient = new WeakMap();

function enterSession({remainingMs, ...membership}) {
  return sessionEntered({...membership, expiresAt: Date.now() + remainingMs});
}

function createSession() {
  return async (dispatch, getState, {cad}) => {
    const sharedSpaceId = selectCurrentSpaceId(getState());
    const documentIds = selectOpenDocumentIds(getState());
    // The server would otherwise return a session that the user has just ended.
    await dispatch(sendPendingExits());
    const response = await cad.callWithToken('createSession', {documentIds});
    if (selectMembership(getState())?.sessionId !== response.sessionId) {
      dispatch(exitSession());
    }
    dispatch(enterSession({...response, sharedSpaceId}));
  };
}

/** Starts a session that shares the open models. Concurrent calls share one request. */
export function startSession() {
  return (dispatch, _getState, {cad}) => {
    if (!startRequestsByCadClient.has(cad)) {
      const request = dispatch(createSession()).finally(() =>
        startRequestsByCadClient.delete(cad),
      );
      startRequestsByCadClient.set(cad, request);
    }
    return startRequestsByCadClient.get(cad);
  };
}

function getActiveMembership(state) {
  const membership = selectMembership(state);
  if (!membership || membership.expiresAt <= Date.now()) {
    throw new AppError(
      'session/not-found',
      `No active session: expiresAt is ${membership?.expiresAt}.`,
    );
  }
  return membership;
}

/** Opens the models of the current session, if they are not open. */
export function resumeSession() {
  return async (dispatch, getState, {sessionRepository}) => {
    const {sessionId, sharedSpaceId} = getActiveMembership(getState());
    if (selectIsShowingSession(getState())) {
      return;
    }
    if (selectSessionRole(getState()) === 'host') {
      dispatch(openSavedSpace(sharedSpaceId));
      return;
    }
    const layout = await sessionRepository.fetchLayout(sessionId);
    // The session can end, or be replaced, during the fetch.
    if (getActiveMembership(getState()).sessionId === sessionId) {
      dispatch(applySharedLayout(layout));
    }
  };
}

/**
 * Joins the session with `code` and opens its models. The current session, if
 * any, is left only once the new one has admitted the user.
 */
export function joinSession(code) {
  return async (dispatch, getState, {cad, sessionRepository}) => {
    if (selectMembership(getState())?.code === code) {
      return dispatch(resumeSession());
    }
    // An exit from this same session must not arrive after the join.
    await dispatch(sendPendingExits());
    const response = await cad.callWithToken('joinSession', {code});
    // The user is a participant now, and the listener supplies a missed layout.
    const layout = await sessionRepository
      .fetchLayout(response.sessionId)
      .catch(() => EMPTY_SHARED_LAYOUT);
    dispatch(exitSession());
    dispatch(applySharedLayout(layout));
    dispatch(enterSession({...response, sharedSpaceId: null}));
  };
}

/** Makes a host's second phone the hosting one, with the space that `openSpace` opens. */
export function takeOverSession(openSpace) {
  return async (dispatch, getState, {callFunction}) => {
    const {sessionId} = getActiveMembership(getState());
    const response = await callFunction('takeOverSession', {sessionId});
    dispatch(openSpace);
    const sharedSpaceId = selectCurrentSpaceId(getState());
    dispatch(enterSession({...response, sharedSpaceId}));
  };
}

/** Stores a SessionRecord. A hosting phone becomes a guest if another has taken over. */
export function receiveSessionRecord(sessionId, record) {
  return (dispatch, getState) => {
    const membership = selectMembership(getState());
    const hasStoppedHosting =
      membership?.sessionId === sessionId &&
      getSessionRole(membership) === 'host' &&
      membership.hostEpoch < record.hostEpoch;
    if (hasStoppedHosting) {
      dispatch(sharedSpaceChanged({sessionId, spaceId: null}));
      dispatch(applySharedLayout(selectSharedLayout(getState())));
    }
    dispatch(sessionReceived({sessionId, record}));
    return {hasStoppedHosting};
  };
}

/** Has the server check this user's CAD access. Resolves to the denied `documentIds`. */
export function verifyAccess(documentIds) {
  return async (dispatch, getState, {cad}) => {
    const {sessionId} = getActiveMembership(getState());
    const {deniedDocumentIds} = await cad.callWithToken('verifySessionAccess', {
      sessionId,
      documentIds,
    });
    if (getActiveMembership(getState()).sessionId === sessionId) {
      dispatch(accessVerified({documentIds, deniedDocumentIds}));
    }
    return deniedDocumentIds;
  };
}

/** Null for a host's second phone, where either function would end the session. */
function getExitFunctionName(membership) {
  if (getSessionRole(membership) === 'host') {
    return 'endSession';
  }
  return membership.role === 'guest' ? 'leaveSession' : null;
}

/** Reports the exit from `membership` to the server. */
export function sendExit(membership) {
  return async (dispatch, _getState, {callFunction}) => {
    const {sessionId} = membership;
    const functionName = getExitFunctionName(membership);
    if (functionName && !exitRequestsByMembership.has(membership)) {
      const request = callFunction(
        functionName,
        {sessionId},
        {timeoutMs: EXIT_TIMEOUT_MS},
      ).finally(() => exitRequestsByMembership.delete(membership));
      exitRequestsByMembership.set(membership, request);
    }
    await exitRequestsByMembership.get(membership);
    dispatch(exitAcknowledged(sessionId));
  };
}

/** Never rejects: an exit that fails stays in the outbox. */
function sendPendingExits() {
  return (dispatch, getState) =>
    Promise.allSettled(
      selectPendingExits(getState()).map(membership =>
        dispatch(sendExit(membership)),
      ),
    );
}

/**
 * Leaves the current session at once, also offline; a host's exit ends it. The
 * promise resolves to `{isEndPending}` when the server has answered or timed out,
 * and never rejects.
 */
export function exitSession() {
  return async (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (membership) {
      dispatch(
        summarySaved(createSummary(membership, selectOutbox(getState()))),
      );
      dispatch(sessionExited(membership.sessionId));
      dispatch(leaveSharedLayout());
      await dispatch(sendPendingExits());
    }
    return {isEndPending: selectPendingEnds(getState()).length > 0};
  };
}

/** As `exitSession`, and a pending end is delivered although nobody is signed in. */
export function exitSessionForSignOut() {
  return async (dispatch, getState, {keyValueStorage}) => {
    const result = await dispatch(exitSession());
    await Promise.all(
      selectPendingEnds(getState())
        .filter(({endToken}) => endToken)
        .map(membership => saveSignedOutEnd(keyValueStorage, membership)),
    );
    return result;
  };
}
