import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {signInAsync} from 'expo-apple-authentication';
import {Platform} from 'react-native';

import {createPlatformSignIn} from './platformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isSuccessResponse: response => response.type === 'success',
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {FULL_NAME: 0, EMAIL: 1},
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));

function requestCredentialOn(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  return createPlatformSignIn({
    googleWebClientId: 'client-id',
  }).requestCredential();
}

test('Apple gets the hashed nonce and Firebase the raw one', async () => {
  signInAsync.mockResolvedValue({identityToken: 'apple-token', fullName: null});
  const {credential} = await requestCredentialOn('ios');
  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(raw-nonce)');
  expect(credential.toJSON()).toMatchObject({
    idToken: 'apple-token',
    nonce: 'raw-nonce',
  });
});

test('a cancelled Apple sign-in gives no credential', async () => {
  signInAsync.mockRejectedValue({code: 'ERR_REQUEST_CANCELED'});
  expect(await requestCredentialOn('ios')).toBeNull();
});

test('a Google sign-in gives a credential with the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: 'google-token', user: {name: 'Sam'}},
  });
  const {credential} = await requestCredentialOn('android');
  expect(credential).toMatchObject({
    providerId: 'google.com',
    idToken: 'google-token',
  });
});

test('a cancelled Google sign-in gives no credential', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});
  expect(await requestCredentialOn('android')).toBeNull();
});
