import {
  filterDocuments,
  mergeListing,
  mergeSearchResults,
  normalizeSearchText,
} from './documentIndex';

/** `{Gear: 9}` is a document named Gear, modified at time 9. */
function createDocuments(modifiedAtByName) {
  return Object.entries(modifiedAtByName).map(([name, modifiedAt]) => ({
    documentId: name,
    name,
    modifiedAt,
  }));
}

const INDEX = createDocuments({Gear: 9, Bench: 7, Bracket: 5, Conveyor: 1});

function listNames(documents) {
  return documents.map(({name}) => name);
}

test('a partial listing keeps the documents that are older than its last', () => {
  const listing = createDocuments({Gear: 9, Bench: 7});
  expect(mergeListing(INDEX, listing, {hasNextPage: true})).toEqual(INDEX);
});

test('a partial listing removes a document that it should have contained', () => {
  const listing = createDocuments({Gear: 9, Bracket: 5});
  expect(listNames(mergeListing(INDEX, listing, {hasNextPage: true}))).toEqual([
    'Gear',
    'Bracket',
    'Conveyor',
  ]);
});

test('a complete listing replaces the index', () => {
  const listing = createDocuments({Gear: 9});
  expect(mergeListing(INDEX, listing, {hasNextPage: false})).toEqual(listing);
});

test('search results are merged by modification time, each document once', () => {
  const results = createDocuments({Conveyor: 10, Cart: 6});
  expect(listNames(mergeSearchResults(INDEX, results))).toEqual([
    'Conveyor',
    'Gear',
    'Bench',
    'Cart',
    'Bracket',
  ]);
});

test.each([
  ['  GEAR   dr ', 'Gear drive'],
  ['кронш', 'Кронштейн'],
  ['1/4-20 (', '1/4-20 (SHCS)'],
])('a search for "%s" finds only %s', (typedText, name) => {
  const index = createDocuments({
    'Gear drive': 3,
    Кронштейн: 2,
    '1/4-20 (SHCS)': 1,
  });
  expect(
    listNames(filterDocuments(index, normalizeSearchText(typedText))),
  ).toEqual([name]);
});
