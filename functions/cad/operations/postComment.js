import {fetchCadComment} from '../../comments/cadComments.js';
import {
  createCadComment,
  updateCadMessage,
} from '../../comments/cadCommentWrites.js';
import {formatCadMessage, hashCadMessage} from '../../comments/cadMessage.js';
import {
  finishAttempt,
  readCadThreadId,
  startAttempt,
} from '../../comments/deliveryRecords.js';
import {fetchCommentsWithRecords} from '../../comments/fetchCommentsWithRecords.js';
import {notifyCommentPosted} from '../../sessions/notifyCommentPosted.js';

export {newCommentSchema as parametersSchema} from '../../shared/commentSchemas.js';

/** Throws `comment/deleted` for a deleted thread, where a reply would be invisible. */
async function fetchCadThreadId(context, threadId) {
  const cadThreadId = await readCadThreadId(context, threadId);
  return (await fetchCadComment(context, cadThreadId)).id;
}

/** Returns the CAD id of `comment` if an attempt arrived and lost its response. */
async function findEarlierDelivery(context, {comment, cadThreadId}) {
  const comments = await fetchCommentsWithRecords(context, cadThreadId);
  return comments.find(({record}) => record?.id === comment.id)?.id ?? null;
}

async function applyEdit(context, cadCommentId, {message, messageHash}) {
  const cadComment = await fetchCadComment(context, cadCommentId);
  if (hashCadMessage(cadComment.message) !== messageHash) {
    await updateCadMessage(context, cadCommentId, message);
  }
}

async function deliverComment(context, comment, cadThreadId) {
  const message = formatCadMessage(comment);
  const messageHash = hashCadMessage(message);
  const delivery = {comment, cadThreadId, message, messageHash};
  const attempt = await startAttempt(context, delivery);
  let {cadCommentId} = attempt;
  if (attempt.isComplete) {
    return cadCommentId;
  }
  try {
    if (attempt.isRetry) {
      cadCommentId ??= await findEarlierDelivery(context, delivery);
    }
    if (!cadCommentId) {
      cadCommentId = await createCadComment(context, delivery);
    } else if (attempt.isEdited) {
      await applyEdit(context, cadCommentId, delivery);
    }
    return cadCommentId;
  } finally {
    // Every listing reads the view, so only a comment that Onshape accepted stores one.
    const {id, encodedView} = comment;
    await finishAttempt(id, cadCommentId ? {cadCommentId, encodedView} : {});
  }
}

/**
 * Posts a comment or a reply and returns `{cadCommentId, cadThreadId}`. Repeating the
 * call with the same `id` does not post it again; a different `text` edits it.
 */
export async function postComment({onshape, userId, parameters: comment}) {
  const {id, documentId, threadId} = comment;
  const context = {onshape, userId, documentId, recordId: id};
  const cadThreadId = threadId && (await fetchCadThreadId(context, threadId));
  const cadCommentId = await deliverComment(context, comment, cadThreadId);
  await notifyCommentPosted(documentId);
  return {cadCommentId, cadThreadId};
}
