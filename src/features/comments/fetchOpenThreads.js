import {
  fetchLatestReplies,
  fetchLatestThreads,
  getCachedReplies,
} from '../../queries';
import {selectOutbox} from './commentsSlice';
import {mergeComments, mergeThreads} from './mergeThreads';

/**
 * Resolves to `threads`, which each have a `documentId`, with their `replies` and the
 * outbox applied. With `isCacheOnly` it makes no request, and a thread's
 * `missingReplyCount` counts the replies that are not on the phone.
 */
export function fetchThreadReplies(threads, {isCacheOnly}) {
  return async (_dispatch, _getState, services) => {
    const results = [];
    // In series, because Onshape limits the request rate.
    for (const thread of threads) {
      const savedReplies = isCacheOnly
        ? getCachedReplies(services.queryClient, thread.documentId, thread)
        : await fetchLatestReplies(services, thread.documentId, thread);
      results.push({
        ...thread,
        replies: mergeComments(savedReplies, thread.replyEntries),
        missingReplyCount: Math.max(0, thread.replyCount - savedReplies.length),
      });
    }
    return results;
  };
}

/**
 * Resolves to `{threads, cachedAt}`: a document's open Threads as of fetchThreadReplies.
 * See fetchLatestThreads for `cachedAt`.
 */
export function fetchOpenThreads(documentId) {
  return async (dispatch, getState, services) => {
    const {savedThreads, cachedAt} = await fetchLatestThreads(
      services,
      documentId,
    );
    const outbox = selectOutbox(getState());
    const openThreads = mergeThreads({documentId, savedThreads, outbox})
      .filter(thread => !thread.resolution)
      .map(thread => ({...thread, documentId}));
    const threads = await dispatch(
      fetchThreadReplies(openThreads, {isCacheOnly: cachedAt !== null}),
    );
    return {threads, cachedAt};
  };
}
