import {deleteDoc, doc, setDoc, Timestamp} from 'firebase/firestore';

const SCHEMA_VERSION = 1;

/**
 * The user's `pins` documents: metadata only, never `anchorData`. A write does
 * not settle while Firestore is unreachable.
 */
export function createPinRepository({firestore, userId}) {
  return {
    async savePin(pinId, {documentId, spaceId, createdAt}) {
      await setDoc(doc(firestore, 'pins', pinId), {
        schemaVersion: SCHEMA_VERSION,
        ownerId: userId,
        documentId,
        spaceId,
        createdAt: Timestamp.fromMillis(createdAt),
      });
    },

    async deletePin(pinId) {
      await deleteDoc(doc(firestore, 'pins', pinId));
    },
  };
}
