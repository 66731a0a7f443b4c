import {fetchCadComment} from '../../comments/cadComments.js';
import {updateCadResolution} from '../../comments/cadCommentWrites.js';
import {
  readCadThreadId,
  recordInitialState,
} from '../../comments/deliveryRecords.js';
import {formatResolution} from '../../comments/formatComments.js';
import {notifyCommentPosted} from '../../sessions/notifyCommentPosted.js';
import {AppError} from '../../shared/AppError.js';

export {resolutionChangeSchema as parametersSchema} from '../../shared/commentSchemas.js';

/**
 * A thread has two states, so one that has changed since the first attempt has been
 * in the requested state. A retry must then not undo a colleague's later change.
 */
async function isChangeApplied(context, thread, isResolved) {
  const changedAt = Math.max(thread.resolvedAt ?? 0, thread.reopenedAt ?? 0);
  const initialChangedAt = await recordInitialState(context, changedAt);
  return thread.isResolved === isResolved || changedAt !== initialChangedAt;
}

function assertCanResolve({id, canResolveOrReopen}) {
  if (canResolveOrReopen === false) {
    throw new AppError(
      'comment/resolve-not-permitted',
      `canResolveOrReopen is false for comment ${id}.`,
    );
  }
}

/**
 * Resolves or reopens a thread, and returns `{cadThreadId, resolution}` as Onshape
 * now has it. Repeating the call with the same `id` changes nothing more.
 */
export async function setThreadResolution({onshape, userId, parameters}) {
  const {id, documentId, threadId, isResolved} = parameters;
  const context = {onshape, userId, documentId, recordId: `${userId}.${id}`};
  const cadThreadId = await readCadThreadId(context, threadId);
  let thread = await fetchCadComment(context, cadThreadId);
  if (!(await isChangeApplied(context, thread, isResolved))) {
    assertCanResolve(thread);
    thread = await updateCadResolution(context, cadThreadId, isResolved);
  }
  await notifyCommentPosted(documentId);
  return {cadThreadId, resolution: formatResolution(thread)};
}
