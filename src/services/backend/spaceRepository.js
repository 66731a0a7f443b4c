import {LAYOUT_SCHEMA_VERSION} from 'dryfit-functions/shared/layoutSchema';
import {
  Timestamp,
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import {reconnectFirestore} from './reconnectFirestore';

/** The user's `spaces` documents. Times are epoch milliseconds on this side. */
export function createSpaceRepository({firestore, userId}) {
  const spaces = collection(firestore, 'spaces');

  return {
    /** Does not settle while Firestore is unreachable. */
    async saveSpace(space) {
      const {documentKey, anchorId, pinned, isListed, models} = space;
      await setDoc(doc(spaces, space.id), {
        schemaVersion: LAYOUT_SCHEMA_VERSION,
        ownerId: userId,
        documentKey,
        anchorId,
        pinned,
        isListed,
        models,
        updatedAt: Timestamp.fromMillis(space.updatedAt),
      });
    },

    async listSpaces() {
      const snapshot = await getDocsFromServer(
        query(spaces, where('ownerId', '==', userId)),
      );
      return snapshot.docs.map(document => ({
        ...document.data(),
        id: document.id,
        updatedAt: Math.round(document.get('updatedAt').toMillis()),
      }));
    },

    /** Makes one round trip to Firestore. */
    async probeConnection() {
      await getDocFromServer(doc(firestore, 'users', userId));
    },

    resetConnection: () => reconnectFirestore(firestore),
  };
}
