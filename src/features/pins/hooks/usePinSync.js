import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {getBackoffDelayMs, startOutbox} from '../../../outbox';
import {useServices} from '../../../services';
import {selectPendingWrites} from '../pinSelectors';
import {sendPendingWrite} from '../pinThunks';

/** While mounted, mirrors pin metadata to Firestore. */
export function usePinSync() {
  const store = useStore();
  const {network} = useServices();
  useEffect(
    () =>
      startOutbox({
        store,
        connection: network,
        selectEntries: selectPendingWrites,
        sendEntry: write => store.dispatch(sendPendingWrite(write)),
        getRetryDelayMs: getBackoffDelayMs,
      }),
    [network, store],
  );
}
