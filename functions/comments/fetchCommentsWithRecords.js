import {fetchCadUserId, fetchTopLevelComments} from './cadComments.js';
import {listDeliveryRecords} from './deliveryRecords.js';
import {matchDeliveryRecords} from './matchDeliveryRecords.js';

/**
 * Returns a document's top-level CAD comments, each with its delivery `record`
 * if the app posted it. Onshape authorizes the listing before any record is read.
 */
export async function fetchCommentsWithRecords({onshape, userId, documentId}) {
  const cadComments = await fetchTopLevelComments(onshape, documentId);
  const recordsByCadId = await matchDeliveryRecords({
    cadComments,
    records: await listDeliveryRecords(documentId),
    userId,
    getCadUserId: () => fetchCadUserId(onshape),
  });
  return cadComments.map(comment => ({
    ...comment,
    record: recordsByCadId.get(comment.id),
  }));
}
