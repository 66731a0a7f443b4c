import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useIsForeground, useIsOnline, useServices} from '../../../services';
import {selectOrigin} from '../../models';
import {createPoseMessageSender} from '../poseMessages/createPoseMessageSender';
import {readPoseMessage} from '../poseMessages/readPoseMessage';
import {selectFollowedUserId, stallChanged} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

/** Sends this user's pointer and viewpoint while online and in the foreground. */
export function usePoseMessageSender(scene, sessionId) {
  const store = useStore();
  const {sessionRepository} = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const canSend = isForeground && isOnline;
  const handleError = useSessionErrorHandler();

  useEffect(() => {
    if (!canSend) {
      return;
    }
    const sender = createPoseMessageSender({
      readMessage: () =>
        readPoseMessage(scene, {
          hasOrigin: selectOrigin(store.getState()) !== null,
          isFollowing: selectFollowedUserId(store.getState()) !== null,
        }),
      savePoseMessage: poseMessage =>
        sessionRepository.savePoseMessage(sessionId, poseMessage),
      onStallChange: isStalled => store.dispatch(stallChanged(isStalled)),
      onError: handleError,
    });
    const unsubscribe = scene.subscribeToFrames(sender.requestSend);
    return () => {
      unsubscribe();
      sender.stopSending();
    };
  }, [canSend, handleError, scene, sessionId, sessionRepository, store]);
}
