import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useServices} from '../../../services';
import {selectChannels} from '../channels/channelSelectors';
import {createPoseMessageCache} from '../poseMessages/createPoseMessageCache';
import {
  presenceChanged,
  selectClockOffsetMs,
  selectParticipants,
} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

const PRESENCE_INTERVAL_MS = 500;

/**
 * Receives the other participants' pose messages. Each redraws the scene without a
 * React render; only a change of presence or pointed part reaches the store.
 * `onInvitation` receives the id of a user who has just tapped "Look at this".
 */
export function usePoseMessageCache(scene, onInvitation) {
  const store = useStore();
  const {sessionRepository, user} = useServices();
  const channels = useSelector(selectChannels);
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const handleError = useSessionErrorHandler();
  const [poseMessageCache] = useState(createPoseMessageCache);

  const receiveMessage = useEffectEvent(poseMessage => {
    const {userId} = poseMessage;
    const previous = poseMessageCache.getMessage(userId);
    poseMessageCache.receiveMessage(poseMessage, clockOffsetMs);
    scene.requestFrame();
    const {invitationId} = poseMessageCache.getMessage(userId);
    const isNewInvitation =
      previous && invitationId && invitationId !== previous.invitationId;
    if (isNewInvitation && !poseMessageCache.getPresence(userId).isAway) {
      onInvitation(userId);
    }
  });

  useEffect(() => {
    const unsubscribers = channels.map(channel =>
      sessionRepository.watchPoseMessages(
        channel,
        poseMessage => receiveMessage(poseMessage),
        handleError,
      ),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [channels, handleError, sessionRepository]);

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
