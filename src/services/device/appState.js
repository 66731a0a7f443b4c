import {AppState} from 'react-native';

function isForeground() {
  return AppState.currentState !== 'background';
}

// iOS is in the foreground but 'inactive' under a system alert or Control Center.
function isActive() {
  return isForeground() && AppState.currentState !== 'inactive';
}

function subscribeToChanges(getValue, listener) {
  let previousValue = getValue();
  const subscription = AppState.addEventListener('change', () => {
    if (getValue() !== previousValue) {
      previousValue = getValue();
      listener(getValue());
    }
  });
  return () => subscription.remove();
}

export const appState = {
  isForeground,
  isActive,
  subscribe: listener => subscribeToChanges(isForeground, listener),
  subscribeToActive: listener => subscribeToChanges(isActive, listener),
};
