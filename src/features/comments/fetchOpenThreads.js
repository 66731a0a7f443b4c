import {
  fetchLatestReplies,
  fetchLatestThreads,
  getCachedReplies,
} from '../../queries';
import {selectOutbox} from './commentsSlice';
import {mergeComments, mergeThreads} from './mergeThreads';

/**
 * Resolves to `{threads, cachedAt}`: a document's open Threads, each with its `replies`,
 * and the outbox applied. See fetchLatestThreads for `cachedAt`. With it, a thread's
 * `missingReplyCount` counts the replies that are not on the phone.
 */
export function fetchOpenThreads(documentId) {
  return async (_dispatch, getState, services) => {
    const {savedThreads, cachedAt} = await fetchLatestThreads(
      services,
      documentId,
    );
    const outbox = selectOutbox(getState());
    const openThreads = mergeThreads({documentId, savedThreads, outbox}).filter(
      thread => !thread.resolution,
    );
    const threads = [];
    // In series, because Onshape limits the request rate.
    for (const thread of openThreads) {
      const savedReplies = cachedAt
        ? getCachedReplies(services.queryClient, documentId, thread)
        : await fetchLatestReplies(services, documentId, thread);
      threads.push({
        ...thread,
        replies: mergeComments(savedReplies, thread.replyEntries),
        missingReplyCount: Math.max(0, thread.replyCount - savedReplies.length),
      });
    }
    return {threads, cachedAt};
  };
}
