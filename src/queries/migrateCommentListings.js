import {convertToListedComment} from 'dryfit-functions/shared/convertToListedComment';

import {COMMENTS_KEY, getRepliesQueryKey, getThreadsQueryKey} from './comments';

function groupIntoThreads(flatComments) {
  const groups = [];
  for (const comment of flatComments) {
    if (comment.isReply) {
      groups.at(-1).replies.push(convertToListedComment(comment));
    } else {
      groups.push({thread: convertToListedComment(comment), replies: []});
    }
  }
  return groups;
}

/**
 * Releases 1.0.0 and 2.0.0 saved one query for a document, in which replies follow
 * their comment. This replaces each with a query for the threads and those for replies.
 */
export function migrateCommentListings(queryClient) {
  const flatListings = queryClient.getQueriesData({
    queryKey: [COMMENTS_KEY],
    predicate: ({queryKey}) => queryKey.length === 2,
  });

  function saveListing(queryKey, comments) {
    queryClient.setQueryDefaults(queryKey.slice(0, 1), {
      meta: {isPersisted: true},
    });
    // Stale, because these releases did not store which threads are resolved.
    queryClient.setQueryData(queryKey, comments, {updatedAt: 0});
  }

  for (const [queryKey, flatComments] of flatListings) {
    const [, documentId] = queryKey;
    const groups = groupIntoThreads(flatComments);
    for (const {thread, replies} of groups) {
      if (replies.length > 0) {
        saveListing(
          getRepliesQueryKey(documentId, thread.cadCommentId),
          replies,
        );
      }
    }
    saveListing(
      getThreadsQueryKey(documentId),
      groups.map(({thread, replies}) => ({
        ...thread,
        replyCount: replies.length,
      })),
    );
    queryClient.removeQueries({queryKey, exact: true});
  }
}
