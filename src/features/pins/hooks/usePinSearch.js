import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {estimateAnchorPose} from '../../../engine/pins';
import {useFileUri} from '../../../queries';
import {useServices} from '../../../services';
import {attachToAnchor, selectOrigin} from '../../models';
import {selectSpaceAnchor, selectSpaceAnchorData} from '../pinSelectors';
import {usePinnedSurfaceContact} from './usePinnedSurfaceContact';

const SEARCH_TIMEOUT_MS = 10_000;
// The first detection of an image target is the least accurate.
const AVERAGING_DURATION_MS = 600;

function watchAnchor({tracking, anchor, photoUri}, onFound) {
  const detections = [];
  let timer = null;
  const stopWatching = tracking.watchImageTarget(
    {uri: photoUri, widthMeters: anchor.widthMeters},
    pose => {
      detections.push(pose);
      timer ??= setTimeout(
        () => onFound(estimateAnchorPose(detections)),
        AVERAGING_DURATION_MS,
      );
    },
  );
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/**
 * Looks for the open space's pin while the space has no origin, and positions
 * it on a match. The search outlasts its timeout: only `chooseManualPlacement`
 * cancels it. The camera cannot find a corner pin: while `needsCorners`, the user
 * marks it in CornerSearchPanel.
 */
export function usePinSearch({isEnabled}) {
  const {tracking, haptics} = useServices();
  const dispatch = useDispatch();
  const anchor = useSelector(selectSpaceAnchor);
  const anchorData = useSelector(selectSpaceAnchorData);
  const hasOrigin = useSelector(selectOrigin) !== null;
  const photoUri = useFileUri(anchor?.photoPath);
  const [dismissedAnchorId, setDismissedAnchorId] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isSearching =
    isEnabled &&
    !hasOrigin &&
    anchor !== null &&
    anchor.id !== dismissedAnchorId;
  usePinnedSurfaceContact();

  useEffect(() => {
    if (!isSearching) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isSearching, anchor]);

  useEffect(() => {
    if (!isSearching || !photoUri) {
      return;
    }
    return watchAnchor({tracking, anchor, photoUri}, pose => {
      dispatch(attachToAnchor({anchorData, pose}));
      haptics.playSuccess();
    });
  }, [isSearching, anchor, anchorData, photoUri, tracking, haptics, dispatch]);

  return {
    isSearching,
    needsCorners: isSearching && anchor.cornerPair !== undefined,
    hasTimedOut,
    photoUri,
    chooseManualPlacement: () => setDismissedAnchorId(anchor.id),
  };
}
