import {useSelector} from 'react-redux';

import {useIsOnline} from '../../../services';
import {selectIsStalled} from '../state/sessionSlice';

/** Tells whether the session is cut off: no network, or no answer to a write. */
export function useIsPaused() {
  const isOnline = useIsOnline();
  const isStalled = useSelector(selectIsStalled);
  return !isOnline || isStalled;
}
