import {
  chooseSearchWord,
  listSearchResults,
  mergeListing,
  mergeSearchResults,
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
  ['conveyor 12', '12'],
  ['m3 standoff', 'standoff'],
  ['rené’s', 'rené'],
  ['m4x0.7mm', '0.7'],
  ['m4 x 0.7 mm', '0.7'],
  ['ankle_cap', 'ankle'],
  ['"', '"'],
])('a search for %s sends %s to Onshape', (searchText, expectedWord) => {
  expect(chooseSearchWord(INDEX, searchText)).toBe(expectedWord);
});

describe('search results', () => {
  const search = {searchText: 'cafe', searchWord: 'cafe'};

  test('include an indexed name that differs by an accent', () => {
    const results = createDocuments({'Cafe stool': 1});
    const index = createDocuments({'Café table': 2});
    expect(listNames(listSearchResults(results, index, search))).toEqual([
      'Café table',
      'Cafe stool',
    ]);
  });

  test('omit an indexed document that Onshape no longer returns', () => {
    const index = createDocuments({'Cafe stool': 1});
    expect(listSearchResults([], index, search)).toEqual([]);
  });
});
