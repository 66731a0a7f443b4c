import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIsOnline} from '../../../services';
import {invalidateComments} from '../../comments';
import {selectModels} from '../../models';
import {
  selectCommentRevision,
  selectMembership,
  selectPendingExits,
} from '../state/sessionSlice';
import {sendPendingExits} from '../state/sessionThunks';
import {useLayoutPublisher} from './useLayoutPublisher';
import {useLayoutSubscriber} from './useLayoutSubscriber';
import {useSessionLifecycle} from './useSessionLifecycle';

const EXIT_RETRY_INTERVAL_MS = 30_000;
const NO_ACCESS_CODE = 'session/no-cad-access';

function useExitRetries() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const hasPendingExit = useSelector(selectPendingExits).length > 0;

  useEffect(() => {
    if (isOnline) {
      dispatch(sendPendingExits());
    }
  }, [dispatch, isOnline]);

  useEffect(() => {
    if (isOnline && hasPendingExit) {
      const intervalId = setInterval(
        () => dispatch(sendPendingExits()),
        EXIT_RETRY_INTERVAL_MS,
      );
      return () => clearInterval(intervalId);
    }
  }, [dispatch, hasPendingExit, isOnline]);
}

function useCommentRefresh() {
  const queryClient = useQueryClient();
  const commentRevision = useSelector(selectCommentRevision);

  useEffect(() => {
    if (commentRevision > 0) {
      invalidateComments(queryClient);
    }
  }, [commentRevision, queryClient]);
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
  const {
    sessionId = null,
    sharedSpaceId,
    expiresAt,
  } = useSelector(selectMembership) ?? {};

  useSessionLifecycle({sessionId, expiresAt});
  useLayoutPublisher(sharedSpaceId ? sessionId : null);
  useLayoutSubscriber(sharedSpaceId ? null : sessionId);
  useAccessWarning();
  useCommentRefresh();
  useExitRetries();
}
