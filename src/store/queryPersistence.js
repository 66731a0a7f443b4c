import {z} from 'zod';

// Android cannot read an AsyncStorage value over 2 MB, and the total leaves
// room for comments and spaces under the database size in app.config.js.
const MAX_QUERY_CHARACTER_COUNT = 600_000;
const MAX_TOTAL_CHARACTER_COUNT = 4_000_000;

const recordSchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

/**
 * Restores saved queries into `queryClient`, then saves each query that has
 * `meta.isPersisted`, dropping the oldest above the size cap. Resolves to a
 * function that stops saving.
 */
export async function persistQueries({queryClient, storage, onError}) {
  // In order of last update, oldest first.
  const characterCountsByHash = new Map();

  function removeQuery(queryHash) {
    if (characterCountsByHash.delete(queryHash)) {
      storage.removeRecord(queryHash).catch(onError);
    }
  }

  function evictOldestQueries() {
    let totalCharacterCount = 0;
    for (const [queryHash, count] of [...characterCountsByHash].reverse()) {
      totalCharacterCount += count;
      if (totalCharacterCount > MAX_TOTAL_CHARACTER_COUNT) {
        removeQuery(queryHash);
      }
    }
  }

  function saveQuery({queryHash, queryKey, state}) {
    const record = {queryKey, data: state.data, updatedAt: state.dataUpdatedAt};
    const characterCount = JSON.stringify(record).length;
    if (characterCount > MAX_QUERY_CHARACTER_COUNT) {
      return;
    }
    characterCountsByHash.delete(queryHash);
    characterCountsByHash.set(queryHash, characterCount);
    evictOldestQueries();
    storage.writeRecord(queryHash, record).catch(onError);
  }

  const entries = Object.entries(await storage.readRecords(recordSchema));
  entries.sort(([, first], [, second]) => first.updatedAt - second.updatedAt);
  for (const [queryHash, record] of entries) {
    const {queryKey, data, updatedAt} = record;
    queryClient.setQueryData(queryKey, data, {updatedAt});
    characterCountsByHash.set(queryHash, JSON.stringify(record).length);
  }

  return queryClient.getQueryCache().subscribe(({type, action, query}) => {
    const isPersisted =
      query.meta?.isPersisted || characterCountsByHash.has(query.queryHash);
    if (type === 'removed') {
      removeQuery(query.queryHash);
    } else if (isPersisted && type === 'updated' && action.type === 'success') {
      saveQuery(query);
    }
  });
}
