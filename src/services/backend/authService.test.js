import * as firebaseAuthSdk from 'firebase/auth';
import {setDoc} from 'firebase/firestore';

import {createTestStorage} from '../../store/__fixtures__/testStorage';
import {createAuthService} from './authService';

// The end-to-end tests use the Auth emulator. These control the SDK's timing.
jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(),
  getIdToken: jest.fn(),
  onAuthStateChanged: jest.fn(),
  sendPasswordResetEmail: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
  updateProfile: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({
  doc: (_firestore, ...segments) => segments.join('/'),
  setDoc: jest.fn(),
}));

const NEVER_SETTLES = new Promise(() => {});
const ACCOUNT = {
  displayName: 'Ada Byron',
  email: 'ada@example.com',
  password: 'correct horse',
};

/** Firebase stays silent until `notifyAuthState` is called. */
function startService(keyValueStorage) {
  jest.resetAllMocks();
  const firebaseAuth = {currentUser: null};
  const auth = createAuthService({
    firebaseAuth,
    firestore: {},
    keyValueStorage,
  });
  const [, notifyAuthState] = firebaseAuthSdk.onAuthStateChanged.mock.lastCall;
  return {auth, firebaseAuth, notifyAuthState};
}

function createSignedOutService(keyValueStorage = createTestStorage()) {
  const {auth, firebaseAuth, notifyAuthState} = startService(keyValueStorage);
  notifyAuthState(null);

  setDoc.mockReturnValue(NEVER_SETTLES);
  firebaseAuthSdk.updateProfile.mockImplementation(async (user, profile) =>
    Object.assign(user, profile),
  );
  firebaseAuthSdk.createUserWithEmailAndPassword.mockImplementation(
    async () => {
      const metadata = {creationTime: 'Fri, 08 Jan 2027 10:00:00 GMT'};
      const user = {
        uid: 'user-1',
        displayName: null,
        email: ACCOUNT.email,
        metadata,
      };
      firebaseAuth.currentUser = user;
      notifyAuthState(user);
      return {user};
    },
  );
  return auth;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is restoring on a first start until Firebase reports', async () => {
  const {auth} = startService(createTestStorage());
  await jest.runAllTimersAsync();
  expect(auth.getState()).toEqual({user: null, isRestoring: true});
});

describe('after a restart', () => {
  async function restartSignedInService() {
    const keyValueStorage = createTestStorage();
    await createSignedOutService(keyValueStorage).createAccount(ACCOUNT);
    const service = startService(keyValueStorage);
    await jest.runAllTimersAsync();
    return service;
  }

  test('reports the saved user before Firebase responds', async () => {
    const {auth} = await restartSignedInService();
    expect(auth.getState().user.displayName).toBe('Ada Byron');
  });

  test('signs the saved user out when Firebase rejects the session', async () => {
    const {auth, notifyAuthState} = await restartSignedInService();
    notifyAuthState(null);
    expect(auth.getState().user).toBeNull();
  });
});

test('times a sign-in out after 15 s', async () => {
  const auth = createSignedOutService();
  const handleError = jest.fn();
  firebaseAuthSdk.signInWithEmailAndPassword.mockReturnValue(NEVER_SETTLES);
  auth.signInWithEmail(ACCOUNT).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError.mock.lastCall[0].code).toBe('auth/timeout');
});

test('reports a new account only once it has its display name', async () => {
  const auth = createSignedOutService();
  const users = [];
  auth.subscribe(user => users.push(user));

  await auth.createAccount(ACCOUNT);

  expect(users).toEqual([
    null,
    {id: 'user-1', displayName: 'Ada Byron', email: ACCOUNT.email},
  ]);
});

test('signs a new account in although its display name was not saved', async () => {
  const auth = createSignedOutService();
  firebaseAuthSdk.updateProfile.mockRejectedValue(new Error('Offline'));

  await expect(auth.createAccount(ACCOUNT)).rejects.toThrow('Offline');

  expect(auth.getState().user.displayName).toBe('ada');
});

test('writes the users document without waiting for Firestore', async () => {
  await createSignedOutService().createAccount(ACCOUNT);

  expect(setDoc).toHaveBeenCalledWith('users/user-1', {
    displayName: 'Ada Byron',
    createdAt: new Date('2027-01-08T10:00:00Z'),
  });
});

test('does not reveal that a password reset address has no account', async () => {
  const auth = createSignedOutService();
  firebaseAuthSdk.sendPasswordResetEmail.mockRejectedValue({
    code: 'auth/user-not-found',
  });

  await expect(auth.sendPasswordReset(ACCOUNT)).resolves.toBeUndefined();
});

test('truncates the saved name to the 100 characters that the rules accept', async () => {
  const displayName = 'a'.repeat(101);
  await createSignedOutService().createAccount({...ACCOUNT, displayName});

  expect(setDoc.mock.lastCall[1].displayName).toHaveLength(100);
});
