const COMMENTS_KEY = 'comments';

export function getCommentsQueryKey(documentId) {
  return [COMMENTS_KEY, documentId];
}

/** Refetches the comments that are on screen, and marks the others stale. */
export function invalidateComments(queryClient) {
  return queryClient.invalidateQueries({queryKey: [COMMENTS_KEY]});
}

/** Adds a delivered comment to the cached listing, which costs no CAD call. */
export function cacheSavedComment(queryClient, comment) {
  const queryKey = getCommentsQueryKey(comment.documentId);
  const queryState = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(
    queryKey,
    (comments = []) =>
      comments.some(({id}) => id === comment.id)
        ? comments
        : [...comments, comment],
    {
      updatedAt: queryState?.isInvalidated
        ? 0
        : (queryState?.dataUpdatedAt ?? 0),
    },
  );
  // A listing that started before the delivery would drop the comment again,
  // and one that failed would now pass for complete.
  if (
    queryState?.fetchStatus === 'fetching' ||
    queryState?.status === 'error'
  ) {
    queryClient.invalidateQueries({queryKey});
  }
}
