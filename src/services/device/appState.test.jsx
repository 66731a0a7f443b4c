import {AppState} from 'react-native';

import {appState} from './appState';

function reportState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = state;
  listener(state);
}

test('notifies listeners only on entering or leaving the background', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    reportState,
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('is not active under a system alert or in the background', () => {
  const listener = jest.fn();
  appState.subscribeToActive(listener);
  ['inactive', 'active', 'background', 'inactive'].forEach(reportState);
  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});
