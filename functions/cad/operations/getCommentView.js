import {z} from 'zod';
import {fetchCadComment} from '../../comments/cadComments.js';
import {readDeliveryRecord} from '../../comments/deliveryRecords.js';
import {AppError} from '../../shared/AppError.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';

export const parametersSchema = z.object({
  documentId: cadIdSchema,
  id: z.uuid(),
});

/** Returns `{encodedView}` of a comment that Onshape lets the caller read. */
export async function getCommentView({onshape, parameters: {documentId, id}}) {
  const record = await readDeliveryRecord(id);
  if (record?.documentId !== documentId || !record.cadCommentId) {
    throw new AppError(
      'comment/view-unavailable',
      `Document ${documentId} has no delivered comment ${id}.`,
    );
  }
  await fetchCadComment({onshape, documentId}, record.cadCommentId);
  return {encodedView: record.encodedView ?? null};
}
