/**
 * Returns a document's saved comments followed by its unsent ones, each with
 * `syncState` and, if a part is attached, the `markerNumber` shown on the model.
 */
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
