import {useEffect, useState} from 'react';

import {useServices} from '../services';
import {finishPendingDeletions} from './userData';

/** Runs `finishPendingDeletions`. No user scope may open while `isRecovering`. */
export function useDeletionRecovery() {
  const services = useServices();
  const [isRecovering, setIsRecovering] = useState(true);
  useEffect(() => {
    finishPendingDeletions(services)
      .catch(services.crashLog.recordError)
      .finally(() => setIsRecovering(false));
  }, [services]);
  return {isRecovering};
}
