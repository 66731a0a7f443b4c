import {AppError} from 'dryfit-functions/shared/AppError';
import {LAYOUT_SCHEMA_VERSION} from 'dryfit-functions/shared/layoutSchema';
import {pick} from 'es-toolkit/object';
import {strToU8} from 'fflate';
import {
  Timestamp,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import {decodeLayout, encodeLayout} from './layoutEncoding';
import {reconnectFirestore} from './reconnectFirestore';

const STORED_FIELD_NAMES = [
  'id',
  'documentKey',
  'name',
  'anchorId',
  'arrangementId',
  'writeCount',
  'models',
];

function convertSnapshot(snapshot) {
  return {
    id: snapshot.id,
    ...decodeLayout(snapshot.data()),
    updatedAt: Math.round(snapshot.get('updatedAt').toMillis()),
  };
}

// Firestore answers a document above 1 MiB with INVALID_ARGUMENT.
function throwWriteError(error) {
  throw error.code === 'invalid-argument'
    ? new AppError('space/too-large', error.message)
    : error;
}

/** The user's `spaces` documents. Times are epoch milliseconds on this side. */
export function createSpaceRepository({firestore, userId, computeChecksum}) {
  const spaces = collection(firestore, 'spaces');

  // Every phone derives the same id, so a set of models has one document.
  async function getSetReference(setKey) {
    return doc(spaces, `${userId}_${await computeChecksum(strToU8(setKey))}`);
  }

  return {
    /**
     * In a transaction, replaces the document of a set with the Space
     * `getNextSpace(document)`, and resolves to the new document. `document` is
     * null if there is none. A Space without `updatedAt` gets the server's time.
     */
    async updateSpace(setKey, getNextSpace) {
      const reference = await getSetReference(setKey);
      return runTransaction(firestore, async transaction => {
        const snapshot = await transaction.get(reference);
        const space = getNextSpace(
          snapshot.exists() ? convertSnapshot(snapshot) : null,
        );
        const document = {
          ...pick(space, STORED_FIELD_NAMES),
          schemaVersion: LAYOUT_SCHEMA_VERSION,
          ownerId: userId,
          pinned: space.anchorId !== null,
        };
        transaction.set(reference, {
          ...encodeLayout(document),
          updatedAt: space.updatedAt
            ? Timestamp.fromMillis(space.updatedAt)
            : serverTimestamp(),
        });
        return document;
      }).catch(throwWriteError);
    },

    deleteDocument: documentId => deleteDoc(doc(spaces, documentId)),

    /** Calls `onDocuments` with every document, then with those that change. Returns a function that stops. */
    watchSpaces: (onDocuments, onError) =>
      onSnapshot(
        query(spaces, where('ownerId', '==', userId)),
        snapshot =>
          onDocuments(
            snapshot
              .docChanges()
              .filter(change => change.type !== 'removed')
              .map(change => convertSnapshot(change.doc)),
          ),
        onError,
      ),

    /** Makes one round trip to Firestore. */
    async probeConnection() {
      await getDocFromServer(doc(firestore, 'users', userId));
    },

    resetConnection: () => reconnectFirestore(firestore),
  };
}
