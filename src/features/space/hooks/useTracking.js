import {useCallback, useSyncExternalStore} from 'react';

import {useServices} from '../../../services';

function useTrackingValue(topic, getValue) {
  const {tracking} = useServices();
  const subscribeToTopic = useCallback(
    listener => tracking.subscribe(topic, listener),
    [topic, tracking],
  );
  return useSyncExternalStore(subscribeToTopic, () => getValue(tracking));
}

export function useTrackingStatus() {
  return useTrackingValue('status', tracking => tracking.getStatus());
}

export function useIsArUnavailable() {
  return useTrackingValue(
    'status',
    tracking => tracking.getStatus() === 'unavailable',
  );
}

export function useHasSurface() {
  return useTrackingValue(
    'planes',
    tracking => tracking.getPlanes().length > 0,
  );
}
