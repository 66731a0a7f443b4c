import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {applySharedLayout, selectCanEditLayout} from '../../models';
import {useSessionErrorHandler} from './useSessionErrorHandler';

/**
 * Applies the host's layout changes while the shared layout is on screen,
 * unless `sessionId` is null. A guest who opens a model of their own stays in
 * the session, and receives nothing until they return to it.
 */
export function useLayoutSubscriber(sessionId) {
  const dispatch = useDispatch();
  const {sessionRepository} = useServices();
  const isShowingOwnLayout = useSelector(selectCanEditLayout);
  const handleError = useSessionErrorHandler();

  useEffect(() => {
    if (!sessionId || isShowingOwnLayout) {
      return;
    }
    function applyLayout(layout) {
      try {
        dispatch(applySharedLayout(layout));
      } catch (error) {
        // The last valid layout stays on screen.
        handleError(error);
      }
    }
    return sessionRepository.watchLayout(sessionId, applyLayout, handleError);
  }, [dispatch, handleError, isShowingOwnLayout, sessionId, sessionRepository]);
}
