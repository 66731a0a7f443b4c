import {useQuery} from '@tanstack/react-query';
import {newCommentSchema} from 'dryfit-functions/shared/commentSchemas';

import {useServices} from '../services';

const COMMENTS_KEY = 'comments';

function getCommentsQueryKey(documentId) {
  return [COMMENTS_KEY, documentId];
}

/** Queries a document's comments in Onshape. `onListed` gets each new listing. */
export function useSavedComments(documentId, {staleTimeMs, onListed}) {
  const {cad} = useServices();
  return useQuery({
    queryKey: getCommentsQueryKey(documentId),
    async queryFn() {
      const {comments} = await cad.callOperation('listComments', {documentId});
      onListed(comments);
      return comments;
    },
    staleTime: staleTimeMs,
    meta: {isPersisted: true},
  });
}

/** Refetches the comments that are on screen, and marks the others stale. */
export function invalidateComments(queryClient) {
  return queryClient.invalidateQueries({queryKey: [COMMENTS_KEY]});
}

/** Adds a delivered comment to the cached listing, which costs no CAD call. */
function cacheSavedComment(queryClient, comment) {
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

/** Posts an outbox entry and caches it. Repeating the call posts nothing more. */
export async function postComment({cad, queryClient}, entry) {
  const comment = newCommentSchema.parse(entry);
  const {cadCommentId} = await cad.callOperation('postComment', comment);
  const {authorName, createdAt} = entry;
  cacheSavedComment(queryClient, {
    ...comment,
    authorName,
    createdAt,
    cadCommentId,
  });
}
