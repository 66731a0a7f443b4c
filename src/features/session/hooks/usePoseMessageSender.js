import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useIsForeground, useIsOnline, useServices} from '../../../services';
import {selectOrigin} from '../../models';
import {selectChannels} from '../channels/channelSelectors';
import {createPoseMessageSender} from '../poseMessages/createPoseMessageSender';
import {listPoseWrites} from '../poseMessages/listPoseWrites';
import {readPoseSample} from '../poseMessages/readPoseSample';
import {
  selectFollowedUserId,
  selectInvitationId,
  selectIsSecondHostPhone,
  stallChanged,
} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

/** Sends this user's pointer and viewpoint while online and in the foreground. */
export function usePoseMessageSender(scene) {
  const store = useStore();
  const {sessionRepository} = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const channels = useSelector(selectChannels);
  const followedUserId = useSelector(selectFollowedUserId);
  const invitationId = useSelector(selectInvitationId);
  // A host's two phones have one document, which the hosting one writes.
  const isSecondHostPhone = useSelector(selectIsSecondHostPhone);
  const canSend =
    isForeground && isOnline && channels.length > 0 && !isSecondHostPhone;
  const handleError = useSessionErrorHandler();

  useEffect(() => {
    if (!canSend) {
      return;
    }
    const sender = createPoseMessageSender({
      readSample: () =>
        readPoseSample(scene, {
          hasOrigin: selectOrigin(store.getState()) !== null,
          followedUserId: selectFollowedUserId(store.getState()),
          invitationId: selectInvitationId(store.getState()),
        }),
      savePoseMessage: poseMessage =>
        sessionRepository.savePoseMessages(
          listPoseWrites(poseMessage, channels),
        ),
      onStallChange: isStalled => store.dispatch(stallChanged(isStalled)),
      onError: handleError,
    });
    const unsubscribe = scene.subscribeToFrames(sender.requestSend);
    return () => {
      unsubscribe();
      sender.stopSending();
    };
  }, [canSend, channels, handleError, scene, sessionRepository, store]);

  // Poses are sampled on frames, and these two change nothing in the scene.
  useEffect(() => {
    scene.requestFrame();
  }, [followedUserId, invitationId, scene]);
}
