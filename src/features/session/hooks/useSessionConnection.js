import {useQueryClient} from '@tanstack/react-query';
import {keyBy} from 'es-toolkit';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {getBackoffDelayMs, startOutbox} from '../../../outbox';
import {invalidateComments} from '../../../queries';
import {useServices} from '../../../services';
import {selectModels} from '../../models';
import {
  selectCommentEventCount,
  selectMembership,
  selectPendingExits,
  selectSessionRole,
} from '../state/sessionSlice';
import {sendExit} from '../state/sessionThunks';
import {useLayoutPublisher} from './useLayoutPublisher';
import {useLayoutSubscriber} from './useLayoutSubscriber';
import {useSessionLifecycle} from './useSessionLifecycle';

const NO_ACCESS_CODE = 'session/no-cad-access';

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

/** Space shows only the active model's error, and an added model is not active. */
function useAccessWarning() {
  const showToast = useToast();
  const deniedModelId = useSelector(
    state =>
      selectModels(state).findLast(
        ({errorCode}) => errorCode === NO_ACCESS_CODE,
      )?.id,
  );

  useEffect(() => {
    if (deniedModelId) {
      showToast({
        tone: 'warning',
        message: `A shared model can’t be shown. ${getErrorMessage({code: NO_ACCESS_CODE})}`,
      });
    }
  }, [deniedModelId, showToast]);
}

/** Keeps the user's session running on every screen. Mount it once. */
export function useSessionConnection() {
  const {sessionId = null, expiresAt} = useSelector(selectMembership) ?? {};
  const role = useSelector(selectSessionRole);

  useSessionLifecycle({sessionId, expiresAt});
  useLayoutPublisher(role === 'host' ? sessionId : null);
  useLayoutSubscriber(role === 'guest' ? sessionId : null);
  useAccessWarning();
  useCommentRefresh();
  useExitOutbox();
}
