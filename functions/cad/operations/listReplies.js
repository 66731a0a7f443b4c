import {z} from 'zod';
import {fetchCommentsWithRecords} from '../../comments/fetchCommentsWithRecords.js';
import {formatComment} from '../../comments/formatComments.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {opaqueIdSchema} from '../../shared/commentSchemas.js';

export const parametersSchema = z.object({
  documentId: cadIdSchema,
  cadThreadId: opaqueIdSchema,
});

/** Returns `{comments}`: the replies in one thread, oldest first. */
export async function listReplies({onshape, userId, parameters}) {
  const {documentId, cadThreadId} = parameters;
  const context = {onshape, userId, documentId};
  const cadComments = await fetchCommentsWithRecords(context, cadThreadId);
  return {comments: cadComments.map(formatComment)};
}
