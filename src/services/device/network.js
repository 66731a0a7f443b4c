import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  const listeners = new Set();
  let isOnline = true;

  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    // isConnected is null while the state is unknown.
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
