import {GrpcStatus} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {getModelDocumentId} from '../shared/getModelDocumentId.js';

const DOCUMENT_ID_READERS = {
  annotations: ({documentIds}) => documentIds,
  layout: ({models = []}) => models.map(entry => entry.elementRef.documentId),
  poses: ({modelId}) => (modelId ? [getModelDocumentId(modelId)] : []),
};

/** A record that its owner has replaced since `snapshot` is kept. */
async function deleteIfUnchanged(snapshot) {
  try {
    await snapshot.ref.delete({lastUpdateTime: snapshot.updateTime});
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
  }
}

/**
 * Deletes what a session holds about CAD documents other than its present
 * `documentIds`. A later guest needs no access to them, and an owner who is offline
 * cannot remove their records. It can be repeated.
 */
export async function deleteOutdatedContent(reference, documentIds) {
  const isOutdated = id => !documentIds.includes(id);
  for (const [name, listIds] of Object.entries(DOCUMENT_ID_READERS)) {
    const {docs} = await reference.collection(name).get();
    const outdatedSnapshots = docs.filter(snapshot =>
      listIds(snapshot.data()).some(isOutdated),
    );
    await Promise.all(outdatedSnapshots.map(deleteIfUnchanged));
  }
  const channels = await reference.collection('documents').listDocuments();
  for (const channel of channels.filter(({id}) => isOutdated(id))) {
    await firestore.recursiveDelete(channel);
  }
}
