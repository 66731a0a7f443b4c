import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {
  applySharedLayout,
  selectCanEditLayout,
  selectModel,
} from '../../models';
import {useSessionErrorHandler} from './useSessionErrorHandler';

/** An open model keeps the name that it loaded, since the host's may be redacted. */
function updateSharedLayout(layout) {
  return (dispatch, getState) => {
    const models = layout.models.map(model => {
      const {elementRef} = selectModel(getState(), model.id) ?? model;
      return {...model, elementRef};
    });
    dispatch(applySharedLayout({models}));
  };
}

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
        dispatch(updateSharedLayout(layout));
      } catch (error) {
        // The last valid layout stays on screen.
        handleError(error);
      }
    }
    return sessionRepository.watchLayout(sessionId, applyLayout, handleError);
  }, [dispatch, handleError, isShowingOwnLayout, sessionId, sessionRepository]);
}
