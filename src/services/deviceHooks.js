import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';

import {useServices} from './ServicesContext';

export function useIsOnline() {
  const {network} = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsForeground() {
  const {appState} = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}

export function useIsActive() {
  const {appState} = useServices();
  return useSyncExternalStore(appState.subscribeToActive, appState.isActive);
}

/** Takes Android's back button while `onBack` is not null. The latest wins. */
export function useBackButton(onBack) {
  const {backButton} = useServices();
  const handleBack = useEffectEvent(() => onBack());
  const isEnabled = Boolean(onBack);
  useEffect(() => {
    if (isEnabled) {
      return backButton.subscribe(() => handleBack());
    }
  }, [backButton, isEnabled]);
}

/** Calls `onLink` once with the query parameters of each link to `path`. */
export function useIncomingLink(path, onLink) {
  const {linkQueue} = useServices();
  const handleLink = useEffectEvent(onLink);
  useEffect(
    () => linkQueue.subscribe(path, queryParams => handleLink(queryParams)),
    [linkQueue, path],
  );
}
