import {useEffect} from 'react';

import {useServices} from '../../../services';
import {startSignedOutEnds} from '../signedOutEnds';

/** Ends the sessions of hosts who signed out offline. It restarts when `userId` changes. */
export function useSignedOutEnds(userId) {
  const services = useServices();
  useEffect(() => {
    const pendingStart = startSignedOutEnds(services);
    return () => {
      pendingStart.then(stopOutbox => stopOutbox());
    };
  }, [services, userId]);
}
