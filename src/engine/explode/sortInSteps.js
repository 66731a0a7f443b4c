import {processEach} from '../model';

const ITEMS_PER_STEP = 250;

function* sortEntries(entries) {
  if (entries.length <= ITEMS_PER_STEP) {
    return entries.sort((a, b) => a.key - b.key || a.index - b.index);
  }
  const middleIndex = entries.length >> 1;
  const left = yield* sortEntries(entries.slice(0, middleIndex));
  const right = yield* sortEntries(entries.slice(middleIndex));
  let leftIndex = 0;
  yield* processEach(entries.length, ITEMS_PER_STEP, index => {
    const leftEntry = left[leftIndex];
    const rightEntry = right[index - leftIndex];
    const isLeftNext = leftEntry && !(rightEntry?.key < leftEntry.key);
    entries[index] = isLeftNext ? left[leftIndex++] : rightEntry;
  });
  return entries;
}

/**
 * A generator for runInSlices that returns `items` in stable, ascending order of
 * `getKey(item)`. One native sort of thousands of items would block a frame.
 */
export function* sortInSteps(items, getKey) {
  const entries = [];
  yield* processEach(items.length, ITEMS_PER_STEP, index =>
    entries.push({key: getKey(items[index]), index}),
  );
  return (yield* sortEntries(entries)).map(({index}) => items[index]);
}
