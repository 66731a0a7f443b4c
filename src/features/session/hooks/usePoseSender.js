import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useIsForeground, useIsOnline, useServices} from '../../../services';
import {selectOrigin} from '../../models';
import {createPoseSender} from '../poses/createPoseSender';
import {readScenePose} from '../poses/readScenePose';
import {selectFollowedUserId, stallChanged} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

/** Sends this user's pointer and viewpoint while online and in the foreground. */
export function usePoseSender(scene, sessionId) {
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
    const sender = createPoseSender({
      readPose: () =>
        readScenePose(scene, {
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
      sender.stop();
    };
  }, [canSend, handleError, scene, sessionId, sessionRepository, store]);
}
