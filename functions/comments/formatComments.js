import {parseCadMessage} from './cadMessage.js';

/** Returns `{resolvedAt, resolverName}` of a CAD comment, or null while it is open. */
export function formatResolution({isResolved, resolvedAt, resolvedBy}) {
  return isResolved
    ? {resolvedAt: resolvedAt ?? null, resolverName: resolvedBy?.name ?? null}
    : null;
}

/** A comment that the app posted has the id that its author's phone gave it. */
export function formatComment(cadComment) {
  const {id, message, user, createdAt, attachment, record} = cadComment;
  return {
    id: record?.id ?? id,
    cadCommentId: id,
    authorName: user?.name ?? null,
    text: parseCadMessage(message, record?.partName ?? null),
    createdAt,
    attachment,
  };
}

/** Adds the part, the view and the state of its thread to a first comment. */
export function formatThread(cadComment) {
  const {
    elementId = null,
    partId = null,
    partName = null,
    partPoint = null,
    encodedView = null,
  } = cadComment.record ?? {};
  return {
    ...formatComment(cadComment),
    elementId,
    partId,
    partName,
    partPoint,
    hasView: encodedView !== null,
    encodedView,
    replyCount: cadComment.replyCount ?? 0,
    resolution: formatResolution(cadComment),
    canResolve: cadComment.canResolveOrReopen ?? true,
  };
}
