import {z} from 'zod';
import {fetchReplies} from '../../comments/cadComments.js';
import {parseCadMessage} from '../../comments/cadMessage.js';
import {fetchCommentsWithRecords} from '../../comments/fetchCommentsWithRecords.js';
import {mapConcurrently} from '../../geometry/mapConcurrently.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';

export const parametersSchema = z.object({documentId: cadIdSchema});

function formatComment({id, message, user, createdAt, parentId, record = {}}) {
  const {
    elementId = null,
    partId = null,
    partName = null,
    partPoint = null,
  } = record;
  return {
    id: record.id ?? id,
    cadCommentId: id,
    authorName: user?.name ?? null,
    text: parseCadMessage(message, partName),
    createdAt,
    isReply: Boolean(parentId),
    elementId,
    partId,
    partName,
    partPoint,
  };
}

/**
 * Returns `{comments}`: oldest first, each followed by its replies. A comment
 * that the app posted has the id that its author's phone gave it.
 */
export async function listComments({onshape, userId, parameters}) {
  const listing = {onshape, userId, documentId: parameters.documentId};
  const threads = await mapConcurrently(
    await fetchCommentsWithRecords(listing),
    async parent => [parent, ...(await fetchReplies(listing, parent))],
  );
  return {comments: threads.flat().map(formatComment)};
}
