import {useEffect, useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectionChanged, selectSelection} from '../../models';
import {
  fitCheckEnded,
  fitScopeChanged,
  selectFitScope,
} from '../inspectionSlice';
import {selectIsAnyModelRearranged} from './fitSelectors';

/**
 * Shows the models assembled while the caller is mounted, until `setScope('shown')`.
 * `isRearranged` is false when both scopes mean the same.
 */
export function useFitScope() {
  const dispatch = useDispatch();
  const scope = useSelector(selectFitScope);
  const isRearranged = useSelector(selectIsAnyModelRearranged);
  const hasSelection = useSelector(selectSelection) !== null;

  useLayoutEffect(() => {
    dispatch(fitScopeChanged('whole'));
    return () => {
      dispatch(fitCheckEnded());
    };
  }, [dispatch]);

  // Dragging a selected part would save the assembled poses over the user's own moves.
  useEffect(() => {
    if (hasSelection && isRearranged && scope === 'whole') {
      dispatch(selectionChanged(null));
    }
  }, [dispatch, hasSelection, isRearranged, scope]);

  return {
    scope,
    isRearranged,
    setScope: nextScope => dispatch(fitScopeChanged(nextScope)),
  };
}
