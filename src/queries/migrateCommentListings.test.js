import {QueryClient} from '@tanstack/react-query';

import {createTestStorage} from '../store/__fixtures__/testStorage';
import {persistQueries} from '../store/queryPersistence';
import {createRecordStorage} from '../store/recordStorage';
import {getCachedThreads, getRepliesQueryKey} from './comments';
import {migrateCommentListings} from './migrateCommentListings';

const QUESTION = {
  id: '6aae768d-5b6d-45a7-8cd3-698573dc5234',
  cadCommentId: 'cad-1',
  authorName: 'Supplier',
  text: 'Can this go to 10 mm plate?',
  createdAt: 1799507763919,
  elementId: 'element',
  partId: 'M1',
  partName: 'Bracket L',
  partPoint: [0, 0, 0.02],
};
const ANSWER = {id: 'cad-2', cadCommentId: 'cad-2', text: 'Yes.'};
// Release 2.0.0 appended a delivered comment without `isReply`.
const DELIVERED = {id: 'uuid-3', cadCommentId: 'cad-3', text: 'Thanks.'};

async function startApp(storage) {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  await persistQueries({queryClient, storage});
  migrateCommentListings(queryClient);
  return queryClient;
}

/** Resolves to the cache at the second start after an upgrade. */
async function restartAfterUpgrade() {
  const storage = createRecordStorage(createTestStorage(), '');
  await storage.writeRecord('["comments","gear"]', {
    queryKey: ['comments', 'gear'],
    data: [
      {...QUESTION, isReply: false},
      {...ANSWER, isReply: true},
      DELIVERED,
    ],
    updatedAt: 1799524142006,
  });
  await startApp(storage);
  return startApp(storage);
}

test('a 2.0.0 listing keeps its comments as open threads', async () => {
  expect(getCachedThreads(await restartAfterUpgrade(), 'gear')).toMatchObject([
    {...QUESTION, replyCount: 1, resolution: null},
    {...DELIVERED, replyCount: 0, resolution: null},
  ]);
});

test('a 2.0.0 listing keeps its replies', async () => {
  const queryClient = await restartAfterUpgrade();
  expect(
    queryClient.getQueryData(getRepliesQueryKey('gear', 'cad-1')),
  ).toMatchObject([ANSWER]);
});

test('a 2.0.0 listing is removed', async () => {
  const queryClient = await restartAfterUpgrade();
  expect(queryClient.getQueryData(['comments', 'gear'])).toBeUndefined();
});
