import {AppError} from 'dryfit-functions/shared/AppError';
import {
  createUserWithEmailAndPassword,
  getIdToken,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import {doc, setDoc, waitForPendingWrites} from 'firebase/firestore';

import {readSavedUser, writeSavedUser} from './savedUser';

const AUTH_TIMEOUT_MS = 15_000;
const DEFAULT_DISPLAY_NAME = 'Designer';
// The limit in firestore.rules, which an Apple or Google name can exceed.
const MAX_SAVED_NAME_LENGTH = 100;

function applyTimeout(request) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    const message = `Firebase did not respond in ${AUTH_TIMEOUT_MS} ms`;
    timerId = setTimeout(
      () => reject(new AppError('auth/timeout', message)),
      AUTH_TIMEOUT_MS,
    );
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timerId));
}

function convertUser({uid, displayName, email}) {
  return {
    id: uid,
    displayName: displayName || email?.split('@')[0] || DEFAULT_DISPLAY_NAME,
    email,
  };
}

/**
 * Wraps Firebase Auth. Requests reject with Firebase's `auth/*` errors, or with
 * `auth/timeout`. A sign-in that succeeds after its timeout still takes effect.
 */
export function createAuthService({firebaseAuth, firestore, keyValueStorage}) {
  const listeners = new Set();
  let state = {user: null, isRestoring: true};
  // Firebase reports a new account before its display name is saved.
  let pendingProfileCount = 0;

  function publishUser(user) {
    if (state.isRestoring || user?.id !== state.user?.id) {
      state = {user, isRestoring: false};
      listeners.forEach(listener => listener(user));
    }
  }

  function saveUserDocument({id, displayName}, {creationTime}) {
    const fields = {
      displayName: displayName.slice(0, MAX_SAVED_NAME_LENGTH),
      createdAt: new Date(creationTime),
    };
    return setDoc(doc(firestore, 'users', id), fields);
  }

  function publishCurrentUser() {
    const {currentUser} = firebaseAuth;
    const user = currentUser && convertUser(currentUser);
    // Not awaited, because an offline Firestore write never settles. A failed
    // write is repeated at the next start.
    Promise.allSettled([
      writeSavedUser(keyValueStorage, user),
      user && saveUserDocument(user, currentUser.metadata),
    ]);
    publishUser(user);
  }

  async function signInWithProfile(requestSignIn, displayName) {
    pendingProfileCount += 1;
    try {
      const {user} = await requestSignIn();
      if (displayName && !user.displayName) {
        await updateProfile(user, {displayName});
        // The server reads the name from the ID token.
        await getIdToken(user, true);
      }
    } finally {
      pendingProfileCount -= 1;
      publishCurrentUser();
    }
  }

  // Firebase reports its saved session only after a request, which takes up to
  // 60 s to fail on a dead connection.
  readSavedUser(keyValueStorage).then(user => {
    if (user && state.isRestoring) {
      publishUser(user);
    }
  });

  onAuthStateChanged(firebaseAuth, currentUser => {
    if (pendingProfileCount === 0 || currentUser?.displayName) {
      publishCurrentUser();
    }
  });

  return {
    getState: () => state,

    /** Calls `listener` with the user or null once known, then on each change. */
    subscribe(listener) {
      listeners.add(listener);
      if (!state.isRestoring) {
        listener(state.user);
      }
      return () => listeners.delete(listener);
    },

    async signInWithEmail({email, password}) {
      await applyTimeout(
        signInWithEmailAndPassword(firebaseAuth, email, password),
      );
    },

    createAccount: ({displayName, email, password}) =>
      applyTimeout(
        signInWithProfile(
          () => createUserWithEmailAndPassword(firebaseAuth, email, password),
          displayName,
        ),
      ),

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

    /** A deleted user's token can still write, so deletion waits for this. */
    flushPendingWrites: () => applyTimeout(waitForPendingWrites(firestore)),

    signOut: () => signOut(firebaseAuth),
  };
}
