import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {recoverOrigin} from '../../../engine/pins';
import {useServices} from '../../../services';
import {originChanged, selectOrigin} from '../../models';
import {selectSpaceAnchor} from '../pinsSlice';
import {restorePinnedPlacement, savePinnedPlacement} from '../placementThunks';
import {usePhotoUri} from './usePhotoUri';

const SEARCH_TIMEOUT_MS = 10_000;
// The first sighting of an image target is the least accurate.
const AVERAGING_DURATION_MS = 600;

function watchAnchor({tracking, anchor, photoUri}, onFound) {
  const sightings = [];
  let timer = null;
  const stopWatching = tracking.watchImageTarget(
    {uri: photoUri, widthMeters: anchor.widthMeters},
    pose => {
      sightings.push(pose);
      timer ??= setTimeout(
        () => onFound(recoverOrigin(anchor.relativeOrigin, sightings)),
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
 * Looks for the open space's pin while the space has no origin, and sets the
 * origin on a match. The search outlasts its timeout: only `chooseManualPlacement`
 * gives it up.
 */
export function usePinSearch({isEnabled}) {
  const {tracking, haptics} = useServices();
  const dispatch = useDispatch();
  const anchor = useSelector(selectSpaceAnchor);
  const hasOrigin = useSelector(selectOrigin) !== null;
  const photoUri = usePhotoUri(anchor);
  const [dismissedAnchorId, setDismissedAnchorId] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isSearching =
    isEnabled &&
    !hasOrigin &&
    anchor !== null &&
    anchor.id !== dismissedAnchorId;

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
    return watchAnchor({tracking, anchor, photoUri}, origin => {
      dispatch(restorePinnedPlacement());
      dispatch(originChanged({...origin, source: 'pin'}));
      haptics.playSuccess();
    });
  }, [isSearching, anchor, photoUri, tracking, haptics, dispatch]);

  return {
    isSearching,
    hasTimedOut,
    photoUri,
    chooseManualPlacement() {
      dispatch(savePinnedPlacement());
      setDismissedAnchorId(anchor.id);
    },
  };
}
