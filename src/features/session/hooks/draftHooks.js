import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {useIsForeground, useIsOnline, useServices} from '../../../services';
import {selectChannels} from '../channels/channelSelectors';
import {createChannelPublisher} from '../channels/createChannelPublisher';
import {watchChannels} from '../channels/watchChannels';
import {createDraftPlayer} from '../drafts/createDraftPlayer';
import {
  createDraftMessage,
  DRAFT_INTERVAL_MS,
  parseDraftMessage,
} from '../drafts/draftMessages';
import {selectIsHostAway} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

/** Shares the host's running gestures and sliders. */
export function useDraftPublisher(scene, {isEnabled}) {
  const {sessionRepository} = useServices();
  const channels = useSelector(selectChannels);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const canSend = isEnabled && isForeground && isOnline;
  const handleError = useSessionErrorHandler();

  useEffect(() => {
    if (!canSend) {
      return;
    }
    const publisher = createChannelPublisher({
      channels,
      createMessage: createDraftMessage,
      saveMessage: sessionRepository.saveDrafts,
      minIntervalMs: DRAFT_INTERVAL_MS,
      onError: handleError,
    });
    const unsubscribe = scene.subscribeToFrames(() =>
      publisher.publishValue(scene.getDrafts()),
    );
    scene.requestFrame();
    return () => {
      unsubscribe();
      publisher.stopPublishing();
      // The host can leave the screen while holding a model.
      for (const channel of channels) {
        sessionRepository
          .saveDrafts(channel, createDraftMessage({}, channel))
          .catch(handleError);
      }
    };
  }, [canSend, channels, handleError, scene, sessionRepository]);
}

/** Shows them to a guest. A draft ends when its host is away, who may never end it. */
export function useDraftSubscriber(scene, {isEnabled}) {
  const {sessionRepository} = useServices();
  const channels = useSelector(selectChannels);
  const isHostAway = useSelector(selectIsHostAway);
  const handleError = useSessionErrorHandler();

  useEffect(() => {
    if (!isEnabled || isHostAway) {
      return;
    }
    const player = createDraftPlayer(scene);
    function playMessages(messages) {
      try {
        player.setDrafts(Object.assign({}, ...messages.map(parseDraftMessage)));
      } catch (error) {
        handleError(error);
      }
    }
    const unsubscribe = watchChannels(
      channels,
      (channel, onMessage) =>
        sessionRepository.watchDrafts(channel, onMessage, handleError),
      playMessages,
    );
    return () => {
      unsubscribe();
      player.stopPlaying();
    };
  }, [channels, handleError, isEnabled, isHostAway, scene, sessionRepository]);
}
