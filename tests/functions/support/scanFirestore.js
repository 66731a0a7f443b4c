import {firestore} from '../../../functions/admin.js';

const SUBCOLLECTION_NAMES = ['layout', 'participants', 'poses'];

/** Returns the sorted paths of all documents whose path or data has `text`. */
export async function scanFirestore(text) {
  const queries = [
    ...(await firestore.listCollections()),
    ...SUBCOLLECTION_NAMES.map(name => firestore.collectionGroup(name)),
  ];
  const snapshots = await Promise.all(queries.map(query => query.get()));
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document =>
      JSON.stringify([document.ref.path, document.data()]).includes(text),
    )
    .map(document => document.ref.path)
    .sort();
}
