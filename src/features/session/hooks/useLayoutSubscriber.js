import {useEffect, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useServices} from '../../../services';
import {
  applySharedLayout,
  originChanged,
  selectCanEditLayout,
  selectOrigin,
  selectSharedLayout,
} from '../../models';
import {selectReadableDocumentIds} from '../channels/channelSelectors';
import {createOriginTracker} from '../layout/createOriginTracker';
import {mergeLayoutMessages} from '../layout/layoutMessages';
import {getUnraisedOrigin} from '../layout/surfaceContact';
import {useSessionErrorHandler} from './useSessionErrorHandler';

function applyMessages(messages, getNextOrigin) {
  return (dispatch, getState) => {
    const openEntries = selectSharedLayout(getState()).models;
    const {layout, getRelocationKey} = mergeLayoutMessages({
      ...messages,
      openEntries,
    });
    dispatch(applySharedLayout(layout));
    const origin = getUnraisedOrigin(selectOrigin(getState()));
    const nextOrigin = getNextOrigin({
      origin,
      previousEntries: openEntries,
      entries: selectSharedLayout(getState()).models,
      getRelocationKey,
    });
    if (nextOrigin !== origin) {
      dispatch(originChanged(nextOrigin));
    }
  };
}

/**
 * Applies the host's layout changes while the shared layout is on screen,
 * unless `sessionId` is null. A guest who opens a model of their own stays in
 * the session, and receives nothing until they return to it.
 */
export function useLayoutSubscriber(sessionId) {
  const store = useStore();
  const {modelRegistry, sessionRepository} = useServices();
  const isShowingOwnLayout = useSelector(selectCanEditLayout);
  const readableIds = useSelector(selectReadableDocumentIds);
  const handleError = useSessionErrorHandler();
  const [getNextOrigin] = useState(() =>
    createOriginTracker(
      modelId => modelRegistry.getAssets(modelId)?.batchedModel.restBounds,
    ),
  );

  useEffect(() => {
    if (!sessionId || isShowingOwnLayout) {
      return;
    }
    let commonMessage = null;
    const restrictedMessages = new Map(readableIds.map(id => [id, null]));

    function receiveMessage(restrictedDocumentId, message) {
      if (restrictedDocumentId) {
        restrictedMessages.set(restrictedDocumentId, message);
      } else {
        commonMessage = message;
      }
      try {
        if (commonMessage) {
          store.dispatch(
            applyMessages({commonMessage, restrictedMessages}, getNextOrigin),
          );
        }
      } catch (error) {
        // The last valid layout stays on screen.
        handleError(error);
      }
    }

    // A model stays in its restricted channel until the host has moved it.
    const unsubscribers = [...readableIds, null].map(restrictedDocumentId =>
      sessionRepository.watchLayout(
        {sessionId, restrictedDocumentId},
        message => receiveMessage(restrictedDocumentId, message),
        handleError,
      ),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [
    getNextOrigin,
    handleError,
    isShowingOwnLayout,
    readableIds,
    sessionId,
    sessionRepository,
    store,
  ]);
}
