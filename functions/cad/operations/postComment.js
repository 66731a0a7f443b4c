import {createCadComment} from '../../comments/cadComments.js';
import {formatCadMessage, hashCadMessage} from '../../comments/cadMessage.js';
import {finishAttempt, startAttempt} from '../../comments/deliveryRecords.js';
import {fetchCommentsWithRecords} from '../../comments/fetchCommentsWithRecords.js';
import {notifyCommentPosted} from '../../sessions/notifyCommentPosted.js';

export {newCommentSchema as parametersSchema} from '../../shared/commentSchemas.js';

/** Returns the CAD id of `comment` if an attempt arrived and lost its reply. */
async function findEarlierDelivery({onshape, userId, comment}) {
  const {id, documentId} = comment;
  const comments = await fetchCommentsWithRecords({
    onshape,
    userId,
    documentId,
  });
  return comments.find(({record}) => record?.id === id)?.id ?? null;
}

async function deliverComment({onshape, userId, comment}) {
  const message = formatCadMessage(comment);
  const messageHash = hashCadMessage(message);
  const attempt = await startAttempt({userId, comment, messageHash});
  if (attempt.cadCommentId) {
    return attempt.cadCommentId;
  }
  let cadCommentId = null;
  try {
    if (attempt.isRetry) {
      cadCommentId = await findEarlierDelivery({onshape, userId, comment});
    }
    cadCommentId ??= await createCadComment(onshape, comment, message);
    return cadCommentId;
  } finally {
    await finishAttempt(comment.id, cadCommentId);
  }
}

/**
 * Posts a comment to its CAD document and returns `{cadCommentId}`. Repeating
 * the call with the same `id` after any failure does not post it again.
 */
export async function postComment({onshape, userId, parameters: comment}) {
  const cadCommentId = await deliverComment({onshape, userId, comment});
  await notifyCommentPosted(comment.documentId);
  return {cadCommentId};
}
