import {QueryClient} from '@tanstack/react-query';

import {persistQueries} from './queryPersistence';
import {createRecordStorage} from './recordStorage';
import {createTestStorage} from './__fixtures__/testStorage';

let keyValueStorage;
let queryClient;

async function openQueryClient() {
  const client = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const storage = createRecordStorage(keyValueStorage, 'queries/');
  await persistQueries({queryClient: client, storage});
  return client;
}

function fetchData(name, data, meta = {isPersisted: true}) {
  return queryClient.fetchQuery({queryKey: [name], queryFn: () => data, meta});
}

async function listRestoredNames() {
  const queries = (await openQueryClient()).getQueryCache().getAll();
  return queries.map(query => query.queryKey[0]);
}

beforeEach(async () => {
  keyValueStorage = createTestStorage();
  queryClient = await openQueryClient();
});

test('restores the data of a persisted query', async () => {
  await fetchData('documents', ['Gear drive']);
  const restoredClient = await openQueryClient();
  expect(restoredClient.getQueryData(['documents'])).toEqual(['Gear drive']);
});

test('does not save a query without isPersisted', async () => {
  await fetchData('search', ['Gear drive'], {});
  expect(await listRestoredNames()).toEqual([]);
});

test('drops the oldest queries above 4 million characters', async () => {
  for (const name of 'abcdefghij') {
    await fetchData(name, 'x'.repeat(550_000));
  }
  expect(await listRestoredNames()).toEqual([...'defghij']);
});

test('removes the saved copies when the client is cleared', async () => {
  await fetchData('documents', ['Gear drive']);
  queryClient.clear();
  expect(await listRestoredNames()).toEqual([]);
});
