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
import {createCoalescingSender} from '../createCoalescingSender';
import {
  selectOpenDocumentIds,
  selectShareableSpaceId,
} from '../state/layoutSelectors';
import {redactModelNames} from '../state/redactModelNames';
import {
  selectSessionDocumentIds,
  selectVerifiedDocumentIds,
  sharedSpaceChanged,
} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

const MIN_LAYOUT_INTERVAL_MS = 200;
const MAX_RETRY_COUNT = 10;

function useLayoutSender(sessionId) {
  const store = useStore();
  const showToast = useToast();
  const {sessionRepository} = useServices();
  const verifiedDocumentIds = useSelector(
    selectVerifiedDocumentIds,
    shallowEqual,
  );

  useEffect(() => {
    if (!sessionId) {
      return;
    }
    let latestLayout = null;
    const sender = createCoalescingSender({
      sendLatest: async () =>
        sessionRepository.saveLayout(
          sessionId,
          redactModelNames(latestLayout, verifiedDocumentIds),
        ),
      minIntervalMs: MIN_LAYOUT_INTERVAL_MS,
      onError: () =>
        showToast({
          tone: 'error',
          message: 'Your last change couldn’t be shared with the session.',
        }),
    });

    function sendChangedLayout() {
      const state = store.getState();
      const layout = selectSharedLayout(state);
      // A restarted host has no models either, but has not removed them.
      const hasRemovedAllModels =
        latestLayout !== null && layout.models.length === 0;
      const canShare =
        hasRemovedAllModels || selectShareableSpaceId(state) !== null;
      if (canShare && layout !== latestLayout) {
        latestLayout = layout;
        sender.requestSend();
      }
    }

    sendChangedLayout();
    const unsubscribe = store.subscribe(sendChangedLayout);
    return () => {
      unsubscribe();
      sender.stopSending();
    };
  }, [sessionId, sessionRepository, showToast, store, verifiedDocumentIds]);
}

function useDocumentSync(sessionId) {
  const {cad} = useServices();
  const openDocumentIds = useSelector(selectOpenDocumentIds, shallowEqual);
  const sessionDocumentIds = useSelector(
    selectSessionDocumentIds,
    shallowEqual,
  );
  const {mutate: setDocuments} = useMutation({
    mutationFn: request => cad.callWithToken('setSessionDocuments', request),
    // Mutations of one scope run in order, so the last list wins.
    scope: {id: 'sessionDocuments'},
    retry: (failureCount, {code}) =>
      failureCount < MAX_RETRY_COUNT && !code.startsWith('session/'),
    onError: useSessionErrorHandler(),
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
