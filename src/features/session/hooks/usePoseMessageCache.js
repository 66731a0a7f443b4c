import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../services';
import {createPoseMessageCache} from '../poseMessages/createPoseMessageCache';
import {presenceChanged, selectParticipants} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

const PRESENCE_INTERVAL_MS = 500;

/**
 * Receives the other participants' pose messages. Each redraws the scene without a
 * React render; only a change of presence or pointed part reaches the store.
 */
export function usePoseMessageCache(scene, sessionId) {
  const store = useStore();
  const {sessionRepository, user} = useServices();
  const handleError = useSessionErrorHandler();
  const [poseMessageCache] = useState(createPoseMessageCache);

  useEffect(
    () =>
      sessionRepository.watchPoseMessages(
        sessionId,
        poseMessage => {
          poseMessageCache.receiveMessage(poseMessage);
          scene.requestFrame();
        },
        handleError,
      ),
    [handleError, poseMessageCache, scene, sessionId, sessionRepository],
  );

  useEffect(() => {
    let presenceByUserId = null;
    const intervalId = setInterval(() => {
      const entries = selectParticipants(store.getState())
        .filter(({userId}) => userId !== user.id)
        .map(({userId}) => [userId, poseMessageCache.getPresence(userId)]);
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
  }, [poseMessageCache, store, user.id]);

  return poseMessageCache;
}
