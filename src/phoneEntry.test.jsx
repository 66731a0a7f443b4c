import './services/device/tracking/__fixtures__/testViroNative';

import {render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

// These two throw on import without their native modules.
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  readDir: async () => [],
}));

test('the phone entry point starts on Sign-in with its real services', async () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-entry';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'client-id';
  globalThis.fetch = jest.fn();

  require('../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);

  const name = `Sign in with ${Platform.OS === 'ios' ? 'Apple' : 'Google'}`;
  expect(
    await screen.findByRole('button', {name}, {timeout: 30_000}),
  ).toBeOnTheScreen();
});
