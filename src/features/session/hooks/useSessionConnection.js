import {useQueryClient} from '@tanstack/react-query';
import {keyBy} from 'es-toolkit';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import {getBackoffDelayMs, startOutbox} from '../../../outbox';
import {invalidateComments} from '../../../queries';
import {useServices} from '../../../services';
import {
  selectCommentEventCount,
  selectMembership,
  selectPendingExits,
  selectSessionRole,
} from '../state/sessionSlice';
import {sendExit} from '../state/sessionThunks';
import {useAnnotationPublisher} from './annotationHooks';
import {useAccessVerification} from './useAccessVerification';
import {useLayoutPublisher} from './useLayoutPublisher';
import {useLayoutSubscriber} from './useLayoutSubscriber';
import {useSessionLifecycle} from './useSessionLifecycle';

function useExitOutbox() {
  const store = useStore();
  const {network} = useServices();

  useEffect(
    () =>
      startOutbox({
        store,
        connection: network,
        selectEntries: state =>
          keyBy(selectPendingExits(state), ({sessionId}) => sessionId),
        sendEntry: membership => store.dispatch(sendExit(membership)),
        getRetryDelayMs: getBackoffDelayMs,
      }),
    [network, store],
  );
}

function useCommentRefresh() {
  const queryClient = useQueryClient();
  const commentEventCount = useSelector(selectCommentEventCount);

  useEffect(() => {
    if (commentEventCount > 0) {
      invalidateComments(queryClient);
    }
  }, [commentEventCount, queryClient]);
}

/** Keeps the user's session running on every screen. Mount it once. */
export function useSessionConnection() {
  const {sessionId = null, expiresAt} = useSelector(selectMembership) ?? {};
  const role = useSelector(selectSessionRole);

  useSessionLifecycle({sessionId, expiresAt});
  useLayoutPublisher(role === 'host' ? sessionId : null);
  useLayoutSubscriber(role === 'guest' ? sessionId : null);
  useAnnotationPublisher();
  useAccessVerification();
  useCommentRefresh();
  useExitOutbox();
}
