import {fetchCadComments, fetchCadUserId} from './cadComments.js';
import {listDeliveryRecords} from './deliveryRecords.js';
import {matchDeliveryRecords} from './matchDeliveryRecords.js';

/**
 * Returns the result of `fetchCadComments`, each comment with its delivery `record`
 * if the app posted it. Onshape authorizes the listing before any record is read.
 */
export async function fetchCommentsWithRecords(context, cadThreadId) {
  const {onshape, userId, documentId} = context;
  const cadComments = await fetchCadComments(context, cadThreadId);
  const recordsByCadId = await matchDeliveryRecords({
    cadComments,
    records: await listDeliveryRecords(documentId, cadThreadId),
    userId,
    getCadUserId: () => fetchCadUserId(onshape),
  });
  return cadComments.map(comment => ({
    ...comment,
    record: recordsByCadId.get(comment.id),
  }));
}
