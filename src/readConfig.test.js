import {readConfig} from './readConfig';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project-id';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'client-id';
});

test('reads the settings from the environment', () => {
  expect(readConfig()).toEqual({
    firebaseOptions: {apiKey: 'api-key', projectId: 'project-id'},
    googleWebClientId: 'client-id',
  });
});

test('names a missing variable', () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = '';
  expect(readConfig).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_PROJECT_ID.',
  );
});
