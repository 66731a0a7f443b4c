import * as Linking from 'expo-linking';

import {appState} from './appState';
import {links} from './links';

let mockRecordedUrl = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: () => (mockRecordedUrl = null),
  getLinkingURL: () => mockRecordedUrl,
}));
jest.mock('./appState', () => ({appState: {subscribeToActive: jest.fn()}}));

const JOIN_URL = 'dryfit://join?code=K7M2QX';

/** Subscribes, and records JOIN_URL as the native module does for any link. */
function receiveNativeLink() {
  const listener = jest.fn();
  links.subscribe(listener);
  mockRecordedUrl = JOIN_URL;
  return {
    listener,
    emitUrlEvent: Linking.addEventListener.mock.lastCall[1],
    setActive: appState.subscribeToActive.mock.lastCall[0],
  };
}

test('reports a link without a url event once the app is active', () => {
  const {listener, setActive} = receiveNativeLink();
  [true, false, true].forEach(isActive => setActive(isActive));
  expect(listener.mock.calls).toEqual([[JOIN_URL]]);
});

test('reports a link with a url event once', () => {
  const {listener, emitUrlEvent, setActive} = receiveNativeLink();
  emitUrlEvent({url: JOIN_URL});
  setActive(true);
  expect(listener.mock.calls).toEqual([[JOIN_URL]]);
});

test('does not report the launch URL again', () => {
  const {listener, setActive} = receiveNativeLink();
  expect(links.takeLaunchUrl()).toBe(JOIN_URL);
  setActive(true);
  expect(listener).not.toHaveBeenCalled();
});
