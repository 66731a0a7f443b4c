import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsOnline} from '../../../services';
import {selectPendingWrites} from '../pinsSlice';
import {sendPendingWrite} from '../pinThunks';

/**
 * Mirrors pin metadata to Firestore in the background. A refused write is sent
 * again after the next change, reconnection or restart.
 */
export function usePinSync() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const pendingWrites = useSelector(selectPendingWrites);
  const [sentWrites] = useState(() => new WeakSet());

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    for (const write of Object.values(pendingWrites)) {
      if (sentWrites.has(write)) {
        continue;
      }
      sentWrites.add(write);
      dispatch(sendPendingWrite(write)).catch(() => sentWrites.delete(write));
    }
  }, [dispatch, isOnline, pendingWrites, sentWrites]);
}
