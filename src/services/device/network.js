import NetInfo from '@react-native-community/netinfo';
import {EventEmitter} from 'eventemitter3';

export function createNetwork() {
  const events = new EventEmitter();
  let isOnline = true;

  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    // isConnected is null while the state is unknown.
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      events.emit('change', isOnline);
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
  };
}
