import {signInAsync} from 'expo-apple-authentication';

import {revokeAppleAuthorization} from './revokeAppleAuthorization';

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(async () => ({authorizationCode: 'apple-code'})),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {ios: {bundleIdentifier: 'com.example.dryfit'}},
}));

function createFirebaseAuth(providerId = 'apple.com') {
  return {
    config: {apiKey: 'api-key'},
    currentUser: {
      providerData: [{providerId}],
      getIdToken: async () => 'id-token',
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ok: true}));
});

test('sends the authorization code to Identity Toolkit', async () => {
  await revokeAppleAuthorization(createFirebaseAuth());
  const [url, {method, headers, body}] = fetch.mock.lastCall;
  expect({url, method, headers, body: JSON.parse(body)}).toEqual({
    url: 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=api-key',
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': 'com.example.dryfit',
    },
    body: {
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'id-token',
    },
  });
});

test('does not prompt a user without an Apple identity', async () => {
  await revokeAppleAuthorization(createFirebaseAuth('password'));
  expect(signInAsync).not.toHaveBeenCalled();
});

test('rejects with the status of a refused request', async () => {
  fetch.mockResolvedValue({ok: false, status: 400});
  await expect(revokeAppleAuthorization(createFirebaseAuth())).rejects.toThrow(
    'status 400',
  );
});

test('aborts a request after 10 s', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  revokeAppleAuthorization(createFirebaseAuth());
  await jest.advanceTimersByTimeAsync(10_000);
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
