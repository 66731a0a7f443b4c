import {FieldValue} from 'firebase-admin/firestore';
import {sessions} from './sessionRecords.js';

/** Makes the open sessions that show `documentId` refetch their comments. */
export async function notifyCommentPosted(documentId) {
  const {docs} = await sessions
    .where('documentIds', 'array-contains', documentId)
    .where('state', '==', 'open')
    .get();
  await Promise.all(
    docs.map(({ref}) =>
      ref.update({commentEventCount: FieldValue.increment(1)}),
    ),
  );
}
