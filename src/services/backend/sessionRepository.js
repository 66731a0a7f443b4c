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
  writeBatch,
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
 * A session record, as one participant needs it.
 *
 * @typedef {object} SessionRecord
 * @property {string[]} documentIds
 * @property {string[]} readableDocumentIds Those that this user is verified to read.
 * @property {string[]} commonDocumentIds Those that every participant is verified to read.
 * @property {number} hostEpoch
 * @property {number} commentEventCount
 * @property {number} createdAt Epoch milliseconds on the server's clock.
 * @property {number} expiresAt Likewise.
 */
function convertSession(data, userId) {
  const {documentIds, participantIds, readableIdsByUserId = {}} = data;
  const listReadableIds = userIds =>
    documentIds.filter(documentId =>
      userIds.every(id => readableIdsByUserId[id]?.includes(documentId)),
    );
  return {
    documentIds,
    readableDocumentIds: listReadableIds([userId]),
    commonDocumentIds: listReadableIds(participantIds),
    hostEpoch: data.hostEpoch ?? 0,
    commentEventCount: data.commentEventCount ?? 0,
    createdAt: data.createdAt.toMillis(),
    expiresAt: data.expiresAt.toMillis(),
  };
}

function convertPoseMessage(snapshot) {
  const {savedAt, ...poseMessage} = snapshot.data();
  return {...poseMessage, savedAt: savedAt?.toMillis() ?? 0};
}

function getChannelPath({sessionId, restrictedDocumentId}) {
  return restrictedDocumentId
    ? `${sessionId}/documents/${restrictedDocumentId}`
    : sessionId;
}

/**
 * Reads and writes a session as `userId`. Each `watch` function returns its
 * unsubscribe function. A write does not settle while Firestore is unreachable.
 * `channel` is `{sessionId, restrictedDocumentId}`.
 */
export function createSessionRepository({firestore, userId}) {
  const getDocument = (...path) => doc(firestore, 'sessions', ...path);
  const getCollection = (...path) => collection(firestore, 'sessions', ...path);
  const getChannelDocument = (channel, ...path) =>
    getDocument(getChannelPath(channel), ...path);
  const getLayoutDocument = channel =>
    getChannelDocument(channel, 'layout', 'current');
  const getDraftsDocument = channel =>
    getChannelDocument(channel, 'layout', 'drafts');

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
        data => onSession(convertSession(data, userId)),
        onError,
      ),

    watchParticipants: (sessionId, onParticipants, onError) =>
      watchSnapshots(
        query(getCollection(sessionId, 'participants'), orderBy('joinedAt')),
        snapshot => onParticipants(snapshot.docs.map(convertParticipant)),
        onError,
      ),

    /** Calls `onPoseMessage` with each pose message of another participant. */
    watchPoseMessages: (channel, onPoseMessage, onError) =>
      watchSnapshots(
        getCollection(getChannelPath(channel), 'poses'),
        snapshot => {
          for (const change of snapshot.docChanges()) {
            if (change.type !== 'removed' && change.doc.id !== userId) {
              onPoseMessage(convertPoseMessage(change.doc));
            }
          }
        },
        onError,
      ),

    /** Calls `onAnnotations` with the `{userId, data}` of every participant. */
    watchAnnotations: (channel, onAnnotations, onError) =>
      watchSnapshots(
        getCollection(getChannelPath(channel), 'annotations'),
        ({docs}) =>
          onAnnotations(
            docs.map(snapshot => ({
              userId: snapshot.id,
              data: snapshot.data(),
            })),
          ),
        onError,
      ),

    watchLayout: (channel, onLayout, onError) =>
      watchDocument(
        getLayoutDocument(channel),
        data => onLayout(decodeLayout(data)),
        onError,
      ),

    watchDrafts: (channel, onDrafts, onError) =>
      watchDocument(getDraftsDocument(channel), onDrafts, onError),

    /** Resolves to the layout of the common channel. */
    async fetchLayout(sessionId) {
      const snapshot = await getDocFromServer(
        getLayoutDocument({sessionId}),
      ).catch(throwAppError);
      return decodeLayout(snapshot.data() ?? EMPTY_SHARED_LAYOUT);
    },

    saveLayout: (channel, layout) =>
      setDoc(getLayoutDocument(channel), encodeLayout(layout)).catch(
        throwAppError,
      ),

    saveDrafts: (channel, message) =>
      setDoc(getDraftsDocument(channel), message).catch(throwAppError),

    saveAnnotations: (channel, message) =>
      setDoc(getChannelDocument(channel, 'annotations', userId), message).catch(
        throwAppError,
      ),

    /** Saves each `{channel, poseMessage}` in one commit, so with one `savedAt`. */
    savePoseMessages(writes) {
      const batch = writeBatch(firestore);
      for (const {channel, poseMessage} of writes) {
        batch.set(getChannelDocument(channel, 'poses', userId), {
          ...poseMessage,
          sessionId: channel.sessionId,
          userId,
          savedAt: serverTimestamp(),
        });
      }
      return batch.commit().catch(throwAppError);
    },

    updateLastSeen: sessionId =>
      updateDoc(getDocument(sessionId, 'participants', userId), {
        lastSeen: serverTimestamp(),
      }).catch(throwAppError),
  };
}
