import {AppState} from 'react-native';

function isForeground() {
  return AppState.currentState !== 'background';
}

export const appState = {
  isForeground,

  // iOS also reports 'inactive', under a system alert or Control Center.
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(isForeground());
      }
    });
    return () => subscription.remove();
  },
};
