import pLimit from 'p-limit';

const CONCURRENT_CAD_CALL_COUNT = 3;

/** Maps `items` a few at a time. After a failure, no further item starts. */
export function mapConcurrently(items, mapItem) {
  const limit = pLimit(CONCURRENT_CAD_CALL_COUNT);
  async function runItem(item) {
    try {
      return await mapItem(item);
    } catch (error) {
      limit.clearQueue();
      throw error;
    }
  }
  return Promise.all(items.map(item => limit(runItem, item)));
}
