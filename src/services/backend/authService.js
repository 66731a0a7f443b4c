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

const AUTH_TIMEOUT_MS = 15_000;
const DEFAULT_DISPLAY_NAME = 'Designer';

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
export function createAuthService({firebaseAuth, firestore}) {
  const listeners = new Set();
  let state = {user: null, isRestoring: true};
  // Firebase reports a new account before its display name is saved.
  let pendingProfileCount = 0;

  function saveUserDocument({id, displayName}, {creationTime}) {
    const fields = {displayName, createdAt: new Date(creationTime)};
    // Not awaited, because an offline write never settles. A failed write is
    // repeated at the next start.
    setDoc(doc(firestore, 'users', id), fields).catch(() => {});
  }

  function publishCurrentUser() {
    const {currentUser} = firebaseAuth;
    if (!state.isRestoring && currentUser?.uid === state.user?.id) {
      return;
    }
    const user = currentUser && convertUser(currentUser);
    state = {user, isRestoring: false};
    if (user) {
      saveUserDocument(user, currentUser.metadata);
    }
    listeners.forEach(listener => listener(user));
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
