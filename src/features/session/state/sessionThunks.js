import {EMPTY_SHARED_LAYOUT} from 'dryfit-functions/shared/layoutSchema';

import {AppError} from '../../../errors';
import {
  applySharedLayout,
  leaveSharedLayout,
  openSavedSpace,
  selectCurrentSpaceId,
} from '../../models';
import {selectIsShowingSession, selectOpenDocumentIds} from './layoutSelectors';
import {
  exitAcknowledged,
  getSessionRole,
  selectMembership,
  selectPendingExits,
  selectSessionRole,
  sessionEntered,
  sessionExited,
} from './sessionSlice';

const EXIT_TIMEOUT_MS = 10_000;

// The outbox and a thunk that awaits an exit share one request, because a
// second one could reach the server after the user has joined again.
const exitRequestsByMembership = new WeakMap();

function enterSession({remainingMs, ...membership}) {
  return sessionEntered({...membership, expiresAt: Date.now() + remainingMs});
}

/** Starts a session that shares the open models. */
export function startSession() {
  return async (dispatch, getState, {cad}) => {
    const spaceId = selectCurrentSpaceId(getState());
    const documentIds = selectOpenDocumentIds(getState());
    const response = await cad.callWithToken('createSession', {documentIds});
    dispatch(exitSession());
    dispatch(
      enterSession({
        ...response,
        sharedSpaceId: spaceId,
        verifiedDocumentIds: documentIds,
      }),
    );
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
    dispatch(
      enterSession({...response, sharedSpaceId: null, verifiedDocumentIds: []}),
    );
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
 * promise resolves when the server has answered or timed out, and never rejects.
 */
export function exitSession() {
  return async (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (membership) {
      dispatch(sessionExited(membership.sessionId));
      dispatch(leaveSharedLayout());
      await dispatch(sendPendingExits());
    }
  };
}
