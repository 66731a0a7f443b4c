import {useCallback} from 'react';

import {useServices} from '../../../services';

/**
 * Returns the handler for failed background reads and writes of a session.
 * Its end refuses them all, and useSessionLifecycle reports that once.
 */
export function useSessionErrorHandler() {
  const {crashLog} = useServices();
  return useCallback(
    error => {
      if (error.code !== 'session/not-found') {
        crashLog.recordError(error);
      }
    },
    [crashLog],
  );
}
