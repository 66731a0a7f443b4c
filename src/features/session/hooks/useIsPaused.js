import {useSelector} from 'react-redux';

import {useIsOnline} from '../../../services';
import {selectIsStalled} from '../state/sessionSlice';

/** Whether the session is disconnected: no network, or an unacknowledged write. */
export function useIsPaused() {
  const isOnline = useIsOnline();
  const isStalled = useSelector(selectIsStalled);
  return !isOnline || isStalled;
}
