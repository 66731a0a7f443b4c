import {useQueries, useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';

export const COMMENTS_KEY = 'comments';
// Outside COMMENTS_KEY, because refetching replies costs a CAD call for each thread.
const REPLIES_KEY = 'commentReplies';
// Only an edit takes this long to show: a listing reveals a new reply by its count.
const REPLIES_STALE_TIME_MS = 10 * 60_000;

// After one of these, the user still has access to what is cached.
const OUTAGE_CODES = [
  'cad/quota-exceeded',
  'cad/rate-limited',
  'cad/unavailable',
  'network/unreachable',
];

export function getThreadsQueryKey(documentId) {
  return [COMMENTS_KEY, documentId, 'threads'];
}

export function getRepliesQueryKey(documentId, cadThreadId) {
  return [REPLIES_KEY, documentId, cadThreadId];
}

function invalidateChangedReplies(queryClient, documentId, threads) {
  const replyCountsById = new Map(
    threads.map(thread => [thread.cadCommentId, thread.replyCount]),
  );
  queryClient.invalidateQueries({
    queryKey: [REPLIES_KEY, documentId],
    predicate: ({queryKey, state: {data: replies}}) =>
      replies !== undefined &&
      replies.length !== replyCountsById.get(queryKey.at(-1)),
  });
}

/** Resolves to a document's threads in Onshape, open and resolved, oldest first. */
async function fetchSavedThreads({cad, queryClient}, documentId) {
  const {comments} = await cad.callOperation('listComments', {documentId});
  invalidateChangedReplies(queryClient, documentId, comments);
  return comments;
}

async function fetchSavedReplies(cad, documentId, cadThreadId) {
  const parameters = {documentId, cadThreadId};
  return (await cad.callOperation('listReplies', parameters)).comments;
}

/**
 * Resolves to `{savedThreads, cachedAt}`. `cachedAt` is null for a new listing. During an
 * outage, the threads are the cached ones, and it is their time in epoch milliseconds.
 */
export async function fetchLatestThreads(services, documentId) {
  try {
    const savedThreads = await fetchSavedThreads(services, documentId);
    return {savedThreads, cachedAt: null};
  } catch (error) {
    const cache = services.queryClient.getQueryState(
      getThreadsQueryKey(documentId),
    );
    if (!cache?.data || !OUTAGE_CODES.includes(error.code)) {
      throw error;
    }
    return {savedThreads: cache.data, cachedAt: cache.dataUpdatedAt};
  }
}

export function getCachedReplies(
  queryClient,
  documentId,
  {cadCommentId, replyCount},
) {
  const replies = queryClient.getQueryData(
    getRepliesQueryKey(documentId, cadCommentId),
  );
  return replyCount > 0 && replies ? replies : [];
}

/** Resolves to the replies in a newly listed `thread`, without a request if the cache has all. */
export async function fetchLatestReplies(
  {cad, queryClient},
  documentId,
  thread,
) {
  const cachedReplies = getCachedReplies(queryClient, documentId, thread);
  return cachedReplies.length === thread.replyCount
    ? cachedReplies
    : fetchSavedReplies(cad, documentId, thread.cadCommentId);
}

function createThreadsQuery(services, documentId, {staleTimeMs, onListed}) {
  return {
    queryKey: getThreadsQueryKey(documentId),
    async queryFn() {
      const threads = await fetchSavedThreads(services, documentId);
      onListed(threads);
      return threads;
    },
    staleTime: staleTimeMs,
    meta: {isPersisted: true},
  };
}

/**
 * Queries the threads of each document, without replies, and returns the memoized
 * `combine(queries)`. `onListed` gets each new listing.
 */
export function useSavedThreads(documentIds, {combine, ...options}) {
  const services = useServices();
  return useQueries({
    queries: documentIds.map(documentId =>
      createThreadsQuery(services, documentId, options),
    ),
    combine,
  });
}

/** Resolves to the `encodedView` that a listing left out. It is downloaded once. */
export async function fetchCommentView({cad, queryClient}, documentId, id) {
  const {encodedView} = await queryClient.fetchQuery({
    ...createQueryOptions(cad, 'getCommentView', {documentId, id}),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
  return encodedView;
}

/** Queries the replies in a thread. It sends no request until `isEnabled`. */
export function useSavedReplies(
  documentId,
  cadThreadId,
  {isEnabled, onListed},
) {
  const {cad} = useServices();
  return useQuery({
    queryKey: getRepliesQueryKey(documentId, cadThreadId),
    async queryFn() {
      const replies = await fetchSavedReplies(cad, documentId, cadThreadId);
      onListed(replies);
      return replies;
    },
    enabled: isEnabled,
    staleTime: REPLIES_STALE_TIME_MS,
    meta: {isPersisted: true},
  });
}

export function getCachedThreads(queryClient, documentId) {
  return queryClient.getQueryData(getThreadsQueryKey(documentId)) ?? [];
}

/** Refetches the threads that are on screen, and marks the others stale. */
export function invalidateComments(queryClient) {
  return queryClient.invalidateQueries({queryKey: [COMMENTS_KEY]});
}

/** Refetches a document's threads and the replies that are on screen. */
export function refreshComments(queryClient, documentId) {
  return Promise.all(
    [COMMENTS_KEY, REPLIES_KEY].map(key =>
      queryClient.invalidateQueries({queryKey: [key, documentId]}),
    ),
  );
}
