import {appState} from '../appState';

/**
 * Calls `onTimeout` once the app has been active for `timeoutMs` without a break.
 * Returns the function that cancels it.
 */
export function startActiveTimeout(onTimeout, timeoutMs) {
  let timer = null;
  function restartTimer() {
    clearTimeout(timer);
    if (appState.isActive()) {
      timer = setTimeout(onTimeout, timeoutMs);
    }
  }

  restartTimer();
  const unsubscribe = appState.subscribeToActive(restartTimer);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
