import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {viewMeasurementsChanged} from '../../inspection';
import {useSceneRestoration} from '../../snapshots';
import {listDesignChanges} from '../designChanges';
import {selectOpenViews} from '../viewSelectors';

/**
 * Returns `{shownView, showView, closeView}`. While a view is shown, its measurements
 * are drawn in place of the user's own. Opening the tools closes the view, and the
 * reverse, because they act on the user's own.
 */
export function useViewNavigation({
  scene,
  setViewMode,
  isInspecting,
  closePanel,
}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {restoredId, restoreScene, endRestoration} = useSceneRestoration(
    scene,
    setViewMode,
  );
  const shownView = useSelector(
    state => selectOpenViews(state).find(({id}) => id === restoredId) ?? null,
  );
  const measurements = shownView?.measurements ?? null;
  if (isInspecting && restoredId) {
    endRestoration();
  }

  useEffect(() => {
    dispatch(viewMeasurementsChanged(measurements));
  }, [dispatch, measurements]);

  function showView(view) {
    closePanel();
    const undoRestoration = restoreScene(view.id, view);
    const changes = dispatch(listDesignChanges(view));
    const action = {title: 'Undo', onPress: undoRestoration};
    showToast(
      changes.length > 0
        ? {tone: 'warning', message: changes.join(' '), action}
        : {icon: 'camera-outline', message: 'View restored.', action},
    );
  }

  return {shownView, showView, closeView: endRestoration};
}
