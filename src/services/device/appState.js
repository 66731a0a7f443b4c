import {AppState} from 'react-native';

function isForeground() {
  return AppState.currentState !== 'background';
}

export const appState = {
  isForeground,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () =>
      listener(isForeground()),
    );
    return () => subscription.remove();
  },
};
