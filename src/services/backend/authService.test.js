import * as firebaseAuthSdk from 'firebase/auth';
import {setDoc} from 'firebase/firestore';

import {createTestStorage} from '../../store/__fixtures__/testStorage';
import {createAuthService} from './authService';

// The end-to-end tests use the Auth emulator. These control the SDK's timing.
jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(),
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

function createFirebaseUser(displayName = null) {
  const metadata = {creationTime: 'Fri, 08 Jan 2027 10:00:00 GMT'};
  return {uid: 'user-1', displayName, email: ACCOUNT.email, metadata};
}

function listSentNames() {
  return firebaseAuthSdk.updateProfile.mock.calls.map(
    ([, {displayName}]) => displayName,
  );
}

/** Firebase stays silent until `notifyAuthState` is called. */
function startService(keyValueStorage) {
  jest.resetAllMocks();
  const firebaseAuth = {currentUser: null};
  const auth = createAuthService({
    firebaseAuth,
    firestore: {},
    keyValueStorage,
    network: {isOnline: () => true, subscribe: () => () => {}},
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
      const user = createFirebaseUser();
      firebaseAuth.currentUser = user;
      notifyAuthState(user);
      return {user};
    },
  );
  return auth;
}

/** Starts the service again, with a Firebase session that has `displayName`. */
async function restartWithSession(keyValueStorage, displayName) {
  const {auth, firebaseAuth, notifyAuthState} = startService(keyValueStorage);
  firebaseAuthSdk.updateProfile.mockReturnValue(NEVER_SETTLES);
  await jest.runAllTimersAsync();
  firebaseAuth.currentUser = createFirebaseUser(displayName);
  notifyAuthState(firebaseAuth.currentUser);
  await jest.runAllTimersAsync();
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

describe('when the profile update fails after sign-up', () => {
  async function createAccountWithoutProfile(keyValueStorage) {
    const auth = createSignedOutService(keyValueStorage);
    firebaseAuthSdk.updateProfile.mockRejectedValueOnce(new Error('Offline'));
    await auth.createAccount(ACCOUNT);
    return auth;
  }

  test('the user has the typed name', async () => {
    const auth = await createAccountWithoutProfile();
    expect(auth.getState().user.displayName).toBe('Ada Byron');
  });

  test('the update is repeated until it succeeds', async () => {
    await createAccountWithoutProfile();
    await jest.runAllTimersAsync();
    expect(listSentNames()).toEqual(['Ada Byron', 'Ada Byron']);
  });

  test('the update is repeated after a restart', async () => {
    const keyValueStorage = createTestStorage();
    await createAccountWithoutProfile(keyValueStorage);
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    await restartWithSession(keyValueStorage, null);
    expect(listSentNames()).toEqual(['Ada Byron']);
  });
});

describe('after a sign-up whose reply is lost', () => {
  /** Resolves to the storage that the failed request leaves. */
  async function failSignUp(account = ACCOUNT) {
    const keyValueStorage = createTestStorage();
    const auth = createSignedOutService(keyValueStorage);
    const error = {code: 'auth/network-request-failed'};
    firebaseAuthSdk.createUserWithEmailAndPassword.mockRejectedValue(error);
    await expect(auth.createAccount(account)).rejects.toBe(error);
    return keyValueStorage;
  }

  test('the first sign-in sends the typed name', async () => {
    await restartWithSession(await failSignUp(), null);
    expect(listSentNames()).toEqual(['Ada Byron']);
  });

  test('an account that has a name keeps it', async () => {
    const auth = await restartWithSession(await failSignUp(), 'Ada King');
    expect(auth.getState().user.displayName).toBe('Ada King');
  });

  test('an account with another email does not get the name', async () => {
    const storage = await failSignUp({...ACCOUNT, email: 'bob@example.com'});
    await restartWithSession(storage, null);
    expect(listSentNames()).toEqual([]);
  });

  test('a sign-in removes the typed email from the phone', async () => {
    const storage = await failSignUp({...ACCOUNT, email: 'bob@example.com'});
    await restartWithSession(storage, 'Ada King');
    expect([...storage.entries.values()].join()).not.toContain('bob@');
  });
});

describe('a changed display name', () => {
  async function createSignedInService(keyValueStorage) {
    const auth = createSignedOutService(keyValueStorage);
    await auth.createAccount(ACCOUNT);
    await jest.runAllTimersAsync();
    return auth;
  }

  test('applies before Firebase responds', async () => {
    const auth = await createSignedInService();
    firebaseAuthSdk.updateProfile.mockReturnValue(NEVER_SETTLES);
    await auth.changeDisplayName('Ada King');
    expect(auth.getState().user.displayName).toBe('Ada King');
  });

  test('is sent to Firebase', async () => {
    const auth = await createSignedInService();
    await auth.changeDisplayName('Ada King');
    expect(listSentNames()).toEqual(['Ada Byron', 'Ada King']);
  });

  test('is rejected when the disk is full', async () => {
    const keyValueStorage = createTestStorage();
    const auth = await createSignedInService(keyValueStorage);
    keyValueStorage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await expect(auth.changeDisplayName('Ada King')).rejects.toMatchObject({
      code: 'storage/full',
    });
  });

  test('from another phone replaces the saved one after a restart', async () => {
    const keyValueStorage = createTestStorage();
    await createSignedInService(keyValueStorage);
    const auth = await restartWithSession(keyValueStorage, 'Ada King');
    expect(auth.getState().user.displayName).toBe('Ada King');
  });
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
