import {QueryClient} from '@tanstack/react-query';

import {getThreadsQueryKey} from './comments';
import {postComment} from './commentWrites';

const COMMENT = {
  id: '6aae768d-5b6d-45a7-8cd3-698573dc5234',
  documentId: 'a'.repeat(24),
  workspaceId: 'b'.repeat(24),
  versionId: null,
  elementId: 'c'.repeat(24),
  text: 'Too thin',
  partId: null,
  partName: null,
  partPoint: null,
};
const queryKey = getThreadsQueryKey(COMMENT.documentId);
const cad = {callOperation: async () => ({cadCommentId: 'cad-2'})};

/** Returns the state of a listing made by `queryFn`, after one delivery. */
async function deliverAfterListing(queryFn) {
  const queryClient = new QueryClient();
  await queryClient.prefetchQuery({queryKey, queryFn, gcTime: Infinity});
  await postComment({cad, queryClient}, COMMENT);
  return queryClient.getQueryState(queryKey);
}

test('a delivery extends a complete listing without a refetch', async () => {
  const queryState = await deliverAfterListing(async () => [{id: 'cad-1'}]);

  expect(queryState).toMatchObject({
    data: [{id: 'cad-1'}, {id: COMMENT.id}],
    isInvalidated: false,
  });
});

test('a delivery invalidates a listing that failed', async () => {
  const queryState = await deliverAfterListing(() =>
    Promise.reject(new Error('HTTP 503')),
  );

  expect(queryState.isInvalidated).toBe(true);
});
