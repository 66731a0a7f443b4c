import {AppError} from 'dryfit-functions/shared/AppError';
import {TimeoutError, withTimeout} from 'es-toolkit';
import {EventEmitter} from 'eventemitter3';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import {doc, setDoc} from 'firebase/firestore';

import {getBackoffDelayMs, startOutbox} from '../../outbox';
import {
  readSavedUser,
  readSignUpName,
  readUnsentName,
  removePendingSignUp,
  writePendingSignUp,
  writeSavedUser,
  writeUnsentName,
} from './savedUser';

const AUTH_TIMEOUT_MS = 15_000;
const DEFAULT_DISPLAY_NAME = 'Designer';
// The limit in firestore.rules, which an Apple or Google name can exceed.
const MAX_SAVED_NAME_LENGTH = 100;

async function applyTimeout(request) {
  try {
    return await withTimeout(() => request, AUTH_TIMEOUT_MS);
  } catch (error) {
    const message = `Firebase did not respond in ${AUTH_TIMEOUT_MS} ms`;
    throw error instanceof TimeoutError
      ? new AppError('auth/timeout', message)
      : error;
  }
}

function convertUser({uid, displayName, email}, unsentName) {
  const fallbackName = email?.split('@')[0] || DEFAULT_DISPLAY_NAME;
  return {
    id: uid,
    displayName: unsentName || displayName || fallbackName,
    email,
  };
}

/**
 * Wraps Firebase Auth. Requests reject with Firebase's `auth/*` errors, or with
 * `auth/timeout`. A sign-in that succeeds after its timeout still takes effect.
 */
export function createAuthService({
  firebaseAuth,
  firestore,
  keyValueStorage,
  network,
}) {
  const events = new EventEmitter();
  let state = {user: null, isRestoring: true};
  // Holds the current user's display name until Firebase has confirmed it.
  let unsentNamesByUserId = {};
  // Firebase reports a new account before its sign-in request resolves.
  let pendingProfileCount = 0;

  function subscribeToEvent(eventName, listener) {
    events.on(eventName, listener);
    return () => {
      events.off(eventName, listener);
    };
  }

  function publishUser(user) {
    const hasChanged =
      user?.id !== state.user?.id ||
      user?.displayName !== state.user?.displayName;
    if (state.isRestoring || hasChanged) {
      state = {user, isRestoring: false};
      events.emit('user', user);
    }
  }

  function saveUserDocument({id, displayName}, {creationTime}) {
    const fields = {
      displayName: displayName.slice(0, MAX_SAVED_NAME_LENGTH),
      createdAt: new Date(creationTime),
    };
    return setDoc(doc(firestore, 'users', id), fields);
  }

  function publishCurrentUser(unsentName) {
    const {currentUser} = firebaseAuth;
    const user = currentUser && convertUser(currentUser, unsentName);
    // Not awaited, because an offline Firestore write never settles. A failed
    // write is repeated at the next start.
    Promise.allSettled([
      writeSavedUser(keyValueStorage, user),
      user && writeUnsentName(keyValueStorage, user.id, unsentName),
      user && removePendingSignUp(keyValueStorage),
      user && saveUserDocument(user, currentUser.metadata),
    ]);
    unsentNamesByUserId = unsentName ? {[user.id]: unsentName} : {};
    publishUser(user);
    events.emit('unsentNames');
  }

  async function findUnsentName({uid, displayName, email}) {
    const unsentName = await readUnsentName(keyValueStorage, uid);
    if (unsentName || displayName) {
      return unsentName;
    }
    return readSignUpName(keyValueStorage, email);
  }

  /** `initialName` is for an account that has no display name yet. */
  async function restoreCurrentUser(initialName) {
    const {currentUser} = firebaseAuth;
    const unsentName =
      currentUser && (initialName || (await findUnsentName(currentUser)));
    if (currentUser === firebaseAuth.currentUser) {
      publishCurrentUser(unsentName);
    }
  }

  async function sendDisplayName(displayName) {
    const {currentUser} = firebaseAuth;
    await updateProfile(currentUser, {displayName});
    if (unsentNamesByUserId[currentUser.uid] === displayName) {
      publishCurrentUser(null);
    }
  }

  async function signInWithProfile(requestSignIn, displayName) {
    let initialName = null;
    pendingProfileCount += 1;
    try {
      const {user} = await requestSignIn();
      initialName = user.displayName ? null : displayName;
    } finally {
      pendingProfileCount -= 1;
      await restoreCurrentUser(initialName);
    }
  }

  // Firebase reports its saved session only after a request, which takes up to
  // 60 s to fail on an unresponsive connection.
  readSavedUser(keyValueStorage).then(user => {
    if (user && state.isRestoring) {
      publishUser(user);
    }
  });

  onAuthStateChanged(firebaseAuth, currentUser => {
    if (pendingProfileCount === 0 || currentUser?.displayName) {
      restoreCurrentUser();
    }
  });

  startOutbox({
    store: {
      getState: () => unsentNamesByUserId,
      subscribe: listener => subscribeToEvent('unsentNames', listener),
    },
    connection: network,
    selectEntries: namesByUserId => namesByUserId,
    sendEntry: sendDisplayName,
    getRetryDelayMs: getBackoffDelayMs,
  });

  return {
    getState: () => state,

    /** Calls `listener` with the user or null once known, then on each change. */
    subscribe(listener) {
      if (!state.isRestoring) {
        listener(state.user);
      }
      return subscribeToEvent('user', listener);
    },

    async signInWithEmail({email, password}) {
      await applyTimeout(
        signInWithEmailAndPassword(firebaseAuth, email, password),
      );
    },

    async createAccount({displayName, email, password}) {
      // A full disk must not stop a sign-up.
      await writePendingSignUp(keyValueStorage, {email, displayName}).catch(
        () => {},
      );
      await applyTimeout(
        signInWithProfile(
          () => createUserWithEmailAndPassword(firebaseAuth, email, password),
          displayName,
        ),
      );
    },

    /** Apple supplies `displayName` only once, and outside the credential. */
    signInWithPlatform: ({credential, displayName}) =>
      applyTimeout(
        signInWithProfile(
          () => signInWithCredential(firebaseAuth, credential),
          displayName,
        ),
      ),

    /** Also resolves for an unknown `email`, so it reveals no accounts. */
    async sendPasswordReset({email}) {
      try {
        await applyTimeout(sendPasswordResetEmail(firebaseAuth, email));
      } catch (error) {
        if (error.code !== 'auth/user-not-found') {
          throw error;
        }
      }
    },

    /** Resolves once the name is on the phone. Firebase gets it when reachable. */
    async changeDisplayName(displayName) {
      const user = {...state.user, displayName};
      try {
        await writeUnsentName(keyValueStorage, user.id, displayName);
        await writeSavedUser(keyValueStorage, user);
      } catch (error) {
        throw new AppError(
          'storage/full',
          `displayName write failed: ${error}`,
        );
      }
      // Firebase has no user while it is still restoring its session.
      if (firebaseAuth.currentUser) {
        publishCurrentUser(displayName);
      } else if (state.user) {
        publishUser(user);
      }
    },

    async signOut() {
      await signOut(firebaseAuth);
      // Firebase notifies its listeners asynchronously.
      publishCurrentUser(null);
    },
  };
}
