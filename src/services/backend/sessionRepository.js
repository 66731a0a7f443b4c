import {AppError} from 'dryfit-functions/shared/AppError';
import {EMPTY_SHARED_LAYOUT} from 'dryfit-functions/shared/layoutSchema';
import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {decodeLayout, encodeLayout} from './layoutEncoding';

// The rules refuse everything once a session has ended or expired.
const APP_CODES_BY_SDK_CODE = {
  'permission-denied': 'session/not-found',
  unavailable: 'network/unreachable',
};

function convertError({code, message}) {
  return new AppError(APP_CODES_BY_SDK_CODE[code] ?? code, message);
}

function throwAppError(error) {
  throw convertError(error);
}

function watchSnapshots(reference, onNext, onError) {
  return onSnapshot(reference, onNext, error => onError(convertError(error)));
}

function convertParticipant(snapshot) {
  const {userId, displayName, color, role} = snapshot.data();
  return {userId, displayName, color, role};
}

/**
 * Reads and writes a session as `userId`. Each `watch` function returns its
 * unsubscribe function. A write does not settle while Firestore is unreachable.
 */
export function createSessionRepository({firestore, userId}) {
  const getDocument = (...path) => doc(firestore, 'sessions', ...path);
  const getCollection = (...path) => collection(firestore, 'sessions', ...path);
  const getLayoutDocument = id => getDocument(id, 'layout', 'current');

  function watchDocument(reference, onData, onError) {
    return watchSnapshots(
      reference,
      // Offline, a document that is not cached appears not to exist.
      snapshot => snapshot.exists() && onData(snapshot.data()),
      onError,
    );
  }

  return {
    watchSession: (sessionId, onSession, onError) =>
      watchDocument(
        getDocument(sessionId),
        ({documentIds, commentEventCount = 0}) =>
          onSession({documentIds, commentEventCount}),
        onError,
      ),

    watchParticipants: (sessionId, onParticipants, onError) =>
      watchSnapshots(
        query(getCollection(sessionId, 'participants'), orderBy('joinedAt')),
        snapshot => onParticipants(snapshot.docs.map(convertParticipant)),
        onError,
      ),

    /** Calls `onPoseMessage` with each pose message of another participant. */
    watchPoseMessages: (sessionId, onPoseMessage, onError) =>
      watchSnapshots(
        getCollection(sessionId, 'poses'),
        snapshot => {
          for (const change of snapshot.docChanges()) {
            if (change.type !== 'removed' && change.doc.id !== userId) {
              onPoseMessage(change.doc.data());
            }
          }
        },
        onError,
      ),

    watchLayout: (sessionId, onLayout, onError) =>
      watchDocument(
        getLayoutDocument(sessionId),
        data => onLayout(decodeLayout(data)),
        onError,
      ),

    async fetchLayout(sessionId) {
      const snapshot = await getDocFromServer(
        getLayoutDocument(sessionId),
      ).catch(throwAppError);
      return decodeLayout(snapshot.data() ?? EMPTY_SHARED_LAYOUT);
    },

    saveLayout: (sessionId, layout) =>
      setDoc(getLayoutDocument(sessionId), encodeLayout(layout)).catch(
        throwAppError,
      ),

    savePoseMessage: (sessionId, poseMessage) =>
      setDoc(getDocument(sessionId, 'poses', userId), {
        ...poseMessage,
        sessionId,
        userId,
      }).catch(throwAppError),

    updateLastSeen: sessionId =>
      updateDoc(getDocument(sessionId, 'participants', userId), {
        lastSeen: serverTimestamp(),
      }).catch(throwAppError),
  };
}
