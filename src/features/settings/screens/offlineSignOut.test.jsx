import {act, screen, waitFor} from '@testing-library/react-native';

import {createTestStorage} from '../../../store/__fixtures__/testStorage';
import {createObservableValue} from '../../models/__fixtures__/testStore';
import {sessionReducer} from '../../session';
import {startSignedOutEnds} from '../../session/signedOutEnds';
import {sessionEntered} from '../../session/state/sessionSlice';
import {confirmAction, renderSettings} from '../__fixtures__/testSettings';
import {SettingsScreen} from './SettingsScreen';

const END_REQUEST = {sessionId: 'session-1', endToken: 'token'};

async function signOutHostOffline() {
  const connection = createObservableValue(false);
  const services = {
    callFunction: jest
      .fn()
      .mockRejectedValueOnce({code: 'network/unreachable'}),
    keyValueStorage: createTestStorage(),
    network: {isOnline: connection.getValue, subscribe: connection.subscribe},
  };
  const session = sessionReducer(
    undefined,
    sessionEntered({...END_REQUEST, role: 'host', sharedSpaceId: 'space-1'}),
  );
  const {auth} = await renderSettings(SettingsScreen, {
    preloadedState: {session},
    services,
  });
  await screen.findByText('48 MB');
  await confirmAction('Sign out');
  await waitFor(() => expect(auth.signOut).toHaveBeenCalled());
  return {connection, services};
}

test('a host who signs out offline is notified that the session ends later', async () => {
  await signOutHostOffline();

  expect(
    screen.getByText(
      'The session ends for everyone when this phone is back online.',
    ),
  ).toBeOnTheScreen();
});

test('their session ends on reconnecting, without their store', async () => {
  const {connection, services} = await signOutHostOffline();
  await startSignedOutEnds(services);

  await act(async () => connection.setValue(true));

  await waitFor(() => expect(services.keyValueStorage.entries.size).toBe(0));
  expect(services.callFunction).toHaveBeenLastCalledWith(
    'endSessionByToken',
    END_REQUEST,
  );
});
