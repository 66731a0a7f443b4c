import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../services';
import {createRemotePoses} from '../poses/createRemotePoses';
import {presenceChanged, selectParticipants} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

const PRESENCE_INTERVAL_MS = 500;

/**
 * Receives the others' poses. A pose redraws the scene without a React render;
 * only a change of presence or pointed part reaches the store.
 */
export function useRemotePoses(scene, sessionId) {
  const store = useStore();
  const {sessionRepository, user} = useServices();
  const handleError = useSessionErrorHandler();
  const [remotePoses] = useState(createRemotePoses);

  useEffect(
    () =>
      sessionRepository.watchPoseMessages(
        sessionId,
        pose => {
          remotePoses.receivePose(pose);
          scene.requestFrame();
        },
        handleError,
      ),
    [handleError, remotePoses, scene, sessionId, sessionRepository],
  );

  useEffect(() => {
    let presenceByUserId = null;
    const intervalId = setInterval(() => {
      const entries = selectParticipants(store.getState())
        .filter(({userId}) => userId !== user.id)
        .map(({userId}) => [userId, remotePoses.getPresence(userId)]);
      const next = replaceEqualDeep(
        presenceByUserId,
        Object.fromEntries(entries),
      );
      if (next !== presenceByUserId) {
        presenceByUserId = next;
        store.dispatch(presenceChanged(next));
      }
    }, PRESENCE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [remotePoses, store, user.id]);

  return remotePoses;
}
