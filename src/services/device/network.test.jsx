import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from './network';

function reportConnection(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({isConnected});
}

test('turns off the reachability requests of NetInfo', () => {
  createNetwork();
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('notifies listeners only of known changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  [true, null, false, false, true].forEach(reportConnection);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
