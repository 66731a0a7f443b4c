import {z} from 'zod';
import {fetchCommentsWithRecords} from '../../comments/fetchCommentsWithRecords.js';
import {formatThread} from '../../comments/formatComments.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';

export const parametersSchema = z.object({documentId: cadIdSchema});

/**
 * Returns `{comments}`: the first comment of each thread, open or resolved, oldest
 * first. Replies cost a CAD call for each thread, so `listReplies` returns them.
 */
export async function listComments({onshape, userId, parameters}) {
  const context = {onshape, userId, documentId: parameters.documentId};
  const cadComments = await fetchCommentsWithRecords(context, null);
  return {comments: cadComments.map(formatThread)};
}
