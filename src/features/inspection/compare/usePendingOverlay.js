import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useVersionDates} from '../../../queries';
import {placeBesideOthers, selectModel, useModelAssets} from '../../models';
import {
  comparisonStarted,
  pendingOverlayChanged,
  selectPendingOverlay,
} from '../inspectionSlice';
import {orderPair} from './comparison';

/**
 * Overlays a version that was added from Compare once its first parts arrive. Its own
 * placement, which is what the space saves, is beside the other models.
 */
export function usePendingOverlay() {
  const dispatch = useDispatch();
  const overlay = useSelector(selectPendingOverlay);
  const leader = useSelector(state => selectModel(state, overlay?.leaderId));
  const follower = useSelector(state =>
    selectModel(state, overlay?.followerId),
  );
  const isLoaded = useModelAssets(follower?.id) !== null;
  const {versions, isLoading} = useVersionDates(
    follower ? [follower.elementRef.documentId] : [],
  );
  const isAbandoned = overlay !== null && !(leader && follower);
  const isReady =
    Boolean(leader && follower?.sizeMeters) && isLoaded && !isLoading;

  const showOverlay = useEffectEvent(() => {
    const {previous, next} = orderPair(
      {previous: follower, next: leader},
      versions,
    );
    dispatch(
      comparisonStarted({
        previousModelId: previous.id,
        nextModelId: next.id,
        overlay,
      }),
    );
    if (!follower.placement.offset) {
      dispatch(placeBesideOthers(follower.id));
    }
  });

  useEffect(() => {
    if (isReady) {
      showOverlay();
    }
    if (isReady || isAbandoned) {
      dispatch(pendingOverlayChanged(null));
    }
  }, [dispatch, isAbandoned, isReady]);
}
