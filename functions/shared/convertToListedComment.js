/** Returns a comment that the phone wrote in the form that `listComments` gives it. */
export function convertToListedComment(comment) {
  const {id, cadCommentId = null, authorName, text, createdAt} = comment;
  const {elementId, partId, partName, partPoint, encodedView = null} = comment;
  return {
    id,
    cadCommentId,
    authorName,
    text,
    createdAt,
    attachment: null,
    elementId,
    partId,
    partName,
    partPoint,
    hasView: encodedView !== null,
    encodedView,
    replyCount: 0,
    resolution: null,
    canResolve: true,
  };
}
