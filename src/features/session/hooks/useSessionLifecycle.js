import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';

import {useToast} from '../../../components';
import {useIsForeground, useServices} from '../../../services';
import {participantsReceived} from '../state/sessionSlice';
import {exitSession, receiveSessionRecord} from '../state/sessionThunks';
import {useSessionErrorHandler} from './useSessionErrorHandler';

// The server's expiry precedes this phone's by the latency of one response.
const EXPIRY_TOLERANCE_MS = 30_000;

/** Mirrors a session into the store, and exits it when it ends or expires. */
export function useSessionLifecycle({sessionId, expiresAt}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {sessionRepository} = useServices();
  const isForeground = useIsForeground();
  const handleError = useSessionErrorHandler();

  const handleEnd = useEffectEvent(() => {
    const hasExpired = Date.now() > expiresAt - EXPIRY_TOLERANCE_MS;
    dispatch(exitSession());
    showToast({
      icon: 'account-multiple-outline',
      message: hasExpired
        ? 'The session has expired after 8 hours.'
        : 'The session has ended.',
    });
  });

  const handleRecord = useEffectEvent((id, record) => {
    const {hasStoppedHosting} = dispatch(receiveSessionRecord(id, record));
    if (hasStoppedHosting) {
      showToast({
        icon: 'cellphone',
        message: 'Your other phone now hosts the session.',
      });
    }
  });

  useEffect(() => {
    if (sessionId) {
      return sessionRepository.watchSession(
        sessionId,
        record => handleRecord(sessionId, record),
        error =>
          error.code === 'session/not-found' ? handleEnd() : handleError(error),
      );
    }
  }, [dispatch, handleError, sessionId, sessionRepository]);

  useEffect(() => {
    if (sessionId) {
      return sessionRepository.watchParticipants(
        sessionId,
        participants => dispatch(participantsReceived(participants)),
        handleError,
      );
    }
  }, [dispatch, handleError, sessionId, sessionRepository]);

  // Timers stop in the background, so each return sets a new one.
  useEffect(() => {
    if (sessionId && isForeground) {
      sessionRepository.updateLastSeen(sessionId).catch(handleError);
      const timeoutId = setTimeout(() => handleEnd(), expiresAt - Date.now());
      return () => clearTimeout(timeoutId);
    }
  }, [expiresAt, handleError, isForeground, sessionId, sessionRepository]);
}
