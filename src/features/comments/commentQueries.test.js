import {QueryClient} from '@tanstack/react-query';

import {cacheSavedComment, getCommentsQueryKey} from './commentQueries';

const queryKey = getCommentsQueryKey('document-1');

/** Returns the state of a listing made by `queryFn`, after one delivery. */
async function deliverAfterListing(queryFn) {
  const queryClient = new QueryClient();
  await queryClient.prefetchQuery({queryKey, queryFn, gcTime: Infinity});
  cacheSavedComment(queryClient, {id: 'comment-1', documentId: 'document-1'});
  return queryClient.getQueryState(queryKey);
}

test('a delivery extends a complete listing without a refetch', async () => {
  const queryState = await deliverAfterListing(async () => [{id: 'cad-1'}]);

  expect(queryState).toMatchObject({
    data: [{id: 'cad-1'}, {id: 'comment-1'}],
    isInvalidated: false,
  });
});

test('a delivery invalidates a listing that failed', async () => {
  const queryState = await deliverAfterListing(() =>
    Promise.reject(new Error('HTTP 503')),
  );

  expect(queryState.isInvalidated).toBe(true);
});
