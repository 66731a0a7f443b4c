import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIsOnline} from '../../../services';
import {selectSessionRecord} from '../state/sessionSlice';
import {resumeSession} from '../state/sessionThunks';
import {useSessionCommand} from './useSessionCommand';

const OFFLINE_CODE = 'network/unreachable';

/**
 * `rejoinSession()` opens the current session's models and calls `onJoined`. Without a
 * connection it is repeated once the session is reachable, while `isActive`.
 */
export function useRejoin({isActive, onJoined}) {
  const showToast = useToast();
  const command = useSessionCommand(resumeSession);
  const isOnline = useIsOnline();
  const hasRecord = useSelector(selectSessionRecord) !== null;

  function reportError(error) {
    if (error.code === OFFLINE_CODE) {
      showToast({
        icon: 'cloud-off-outline',
        message: 'You’ll rejoin the session when you’re back online.',
      });
    } else if (error.code !== 'session/not-found') {
      // useSessionConnection reports that the session has ended or expired.
      showToast({tone: 'error', message: getErrorMessage(error)});
    }
  }

  function rejoinSession() {
    command.mutate(undefined, {
      onSuccess: () => onJoined(),
      onError: reportError,
    });
  }

  const repeatFailedRejoin = useEffectEvent(() => {
    if (command.error?.code === OFFLINE_CODE) {
      rejoinSession();
    }
  });
  useEffect(() => {
    if (isActive && isOnline && hasRecord) {
      repeatFailedRejoin();
    }
  }, [hasRecord, isActive, isOnline]);

  return {rejoinSession, isRejoining: command.isPending};
}
