/**
 * A comment from Onshape's listing or from the outbox. The `part` fields and
 * `markerNumber` are null without an attached part.
 *
 * @typedef {object} Comment
 * @property {string} id The author's UUID, or Onshape's id for a comment written there.
 * @property {string} text
 * @property {?string} authorName
 * @property {number} createdAt Epoch milliseconds.
 * @property {'pending' | 'failed' | 'saved'} syncState
 * @property {?string} elementId Null for a comment written in Onshape.
 * @property {?string} partId The occurrence path in that element.
 * @property {?string} partName
 * @property {?number[]} partPoint In the part's frame, in metres. Null is its centre.
 * @property {?number} markerNumber The number on its marker, from 1.
 * @property {string} [cadCommentId] Once saved.
 * @property {boolean} [isReply] Once listed by Onshape.
 * @property {?string} [errorCode] Of the latest failed attempt, while unsent.
 */

/** Returns a document's saved Comments followed by its unsent ones. */
export function mergeComments({documentId, savedComments, outbox}) {
  const savedIds = new Set(savedComments.map(comment => comment.id));
  const unsentComments = outbox.filter(
    entry => entry.documentId === documentId && !savedIds.has(entry.id),
  );
  let markerCount = 0;
  return [...savedComments, ...unsentComments].map(comment => ({
    ...comment,
    syncState: savedIds.has(comment.id) ? 'saved' : comment.syncState,
    markerNumber: comment.partId === null ? null : (markerCount += 1),
  }));
}
