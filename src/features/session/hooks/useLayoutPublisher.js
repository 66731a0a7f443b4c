import {createSelector} from '@reduxjs/toolkit';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector, useStore} from 'react-redux';

import {useToast} from '../../../components';
import {useServices} from '../../../services';
import {
  saveDisplayedLayout,
  selectFoundAnchor,
  selectSharedLayout,
  spaceShared,
} from '../../models';
import {selectChannels} from '../channels/channelSelectors';
import {createChannelPublisher} from '../channels/createChannelPublisher';
import {createLayoutMessage} from '../layout/layoutMessages';
import {shouldRetryCall} from '../shouldRetryCall';
import {
  selectOpenDocumentIds,
  selectShareableSpaceId,
} from '../state/layoutSelectors';
import {
  selectMembership,
  selectRelocationCount,
  selectSessionRecord,
  selectSessionRole,
  sharedSpaceChanged,
} from '../state/sessionSlice';

const MIN_LAYOUT_INTERVAL_MS = 200;

const FAILURE_TOAST = {
  tone: 'error',
  message: 'Your last change couldn’t be shared with the session.',
};

const selectLayoutUpdate = createSelector(
  [
    selectSharedLayout,
    state => selectMembership(state).hostEpoch,
    selectRelocationCount,
  ],
  (layout, hostEpoch, relocationCount) => ({
    layout,
    hostEpoch,
    relocationCount,
  }),
);

function useLayoutSender(sessionId) {
  const store = useStore();
  const showToast = useToast();
  const {sessionRepository} = useServices();
  const channels = useSelector(selectChannels);

  useEffect(() => {
    if (!sessionId) {
      return;
    }
    let hasPublished = false;
    const publisher = createChannelPublisher({
      channels,
      createMessage: createLayoutMessage,
      saveMessage: sessionRepository.saveLayout,
      minIntervalMs: MIN_LAYOUT_INTERVAL_MS,
      onError: () => showToast(FAILURE_TOAST),
    });

    function publishLayout() {
      const state = store.getState();
      // A restarted host has no models either, but has not removed them.
      const hasRemovedAllModels =
        hasPublished && selectSharedLayout(state).models.length === 0;
      const canShare =
        hasRemovedAllModels || selectShareableSpaceId(state) !== null;
      if (canShare && selectSessionRole(state) === 'host') {
        hasPublished = true;
        publisher.publishValue(selectLayoutUpdate(state));
      }
    }

    publishLayout();
    const unsubscribe = store.subscribe(publishLayout);
    return () => {
      unsubscribe();
      publisher.stopPublishing();
    };
  }, [channels, sessionId, sessionRepository, showToast, store]);
}

function useDocumentSync(sessionId) {
  const showToast = useToast();
  const {cad} = useServices();
  const openDocumentIds = useSelector(selectOpenDocumentIds, shallowEqual);
  const sessionDocumentIds = useSelector(selectSessionRecord)?.documentIds;
  const {mutate: setDocuments} = useMutation({
    mutationFn: request => cad.callWithToken('setSessionDocuments', request),
    // Mutations of one scope run in order, so the last list wins.
    scope: {id: 'sessionDocuments'},
    retry: shouldRetryCall,
    onError({code}) {
      // useSessionLifecycle reports that the session has ended.
      if (code !== 'session/not-found') {
        showToast(FAILURE_TOAST);
      }
    },
  });

  useEffect(() => {
    const canCompare =
      sessionId && sessionDocumentIds && openDocumentIds.length > 0;
    if (canCompare && !shallowEqual(openDocumentIds, sessionDocumentIds)) {
      setDocuments({sessionId, documentIds: openDocumentIds});
    }
  }, [openDocumentIds, sessionId, sessionDocumentIds, setDocuments]);
}

/** Shares the open models with the session, unless `sessionId` is null. */
export function useLayoutPublisher(sessionId) {
  const dispatch = useDispatch();
  const spaceId = useSelector(selectShareableSpaceId);
  const foundAnchor = useSelector(selectFoundAnchor);

  useLayoutSender(sessionId);
  useDocumentSync(sessionId);

  useEffect(() => {
    if (sessionId && spaceId) {
      dispatch(spaceShared());
      dispatch(sharedSpaceChanged({sessionId, spaceId}));
    }
  }, [dispatch, sessionId, spaceId]);

  // The guests' models must not move when the host's tracking loses the pin.
  useEffect(() => {
    if (sessionId && foundAnchor) {
      dispatch(saveDisplayedLayout());
    }
  }, [dispatch, foundAnchor, sessionId]);
}
