import {
  applyFirstPage,
  combineListings,
  extendListing,
  fetchPage,
  findListingToExtend,
} from './documentListings';

/** Documents modified at `newestTime`, `newestTime - step` and so on. */
function createDocuments(count, newestTime, step = 1) {
  return Array.from({length: count}, (_, index) => {
    const modifiedAt = newestTime - index * step;
    return {documentId: `d${modifiedAt}`, modifiedAt};
  });
}

/** Serves the current contents of each array in pages of 20. */
function createCad(documentsBySource) {
  return {
    callOperation: jest.fn(async (_name, {source, offset}) => {
      const documents = documentsBySource[source];
      return {
        documents: documents.slice(offset, offset + 20),
        nextOffset: offset + 20 < documents.length ? offset + 20 : null,
      };
    }),
  };
}

function fetchFirstPage(cad, source = 'mine') {
  return fetchPage(cad, {source}, 0);
}

/** Returns the combined documents before and after each further page. */
async function loadRemainingPages(cad, firstListings) {
  const listings = [...firstListings];
  const results = [combineListings(listings)];
  while (findListingToExtend(listings)) {
    const index = listings.indexOf(findListingToExtend(listings));
    listings[index] = await extendListing(cad, listings[index]);
    results.push(combineListings(listings));
  }
  return results;
}

async function loadBothSources(cad) {
  return loadRemainingPages(cad, [
    await fetchFirstPage(cad, 'mine'),
    await fetchFirstPage(cad, 'shared'),
  ]);
}

describe('two sources', () => {
  test('yield a prefix of the merged order after every page', async () => {
    const documents = createDocuments(150, 1000);
    const cad = createCad({
      mine: documents.filter((_, index) => index % 3 !== 0),
      shared: documents.filter((_, index) => index % 3 === 0),
    });

    const results = await loadBothSources(cad);

    expect(results).toEqual(
      results.map(({length}) => documents.slice(0, length)),
    );
    expect(results.at(-1)).toHaveLength(150);
  });

  test('yield a document that is in both once', async () => {
    const documents = createDocuments(50, 1000);
    const cad = createCad({mine: documents, shared: documents.slice(10, 40)});
    expect((await loadBothSources(cad)).at(-1)).toEqual(documents);
  });

  test('extend only the source whose next page is newer', async () => {
    const cad = createCad({
      mine: createDocuments(50, 100),
      shared: createDocuments(50, 1000),
    });
    const listings = [
      await fetchFirstPage(cad, 'mine'),
      await fetchFirstPage(cad, 'shared'),
    ];
    expect(findListingToExtend(listings).request).toEqual({source: 'shared'});
  });
});

test.each([1, 5, 30])(
  'skips no document after %i loaded ones are deleted',
  async deletedCount => {
    const documents = createDocuments(100, 1000);
    const unloadedDocuments = documents.slice(39);
    const cad = createCad({mine: documents});
    const listing = await extendListing(cad, await fetchFirstPage(cad));
    documents.splice(0, deletedCount);

    const results = await loadRemainingPages(cad, [listing]);

    expect(results.at(-1).slice(39)).toEqual(unloadedDocuments);
  },
);

describe('a refreshed first page', () => {
  const moveToFront = index => documents => {
    const [document] = documents.splice(index, 1);
    documents.unshift({...document, modifiedAt: 2000});
  };

  test.each([
    ['an edit in the first page', moveToFront(5)],
    ['an edit in the second page', moveToFront(30)],
    ['an edit in an unloaded page', moveToFront(70)],
    ['a deletion', documents => documents.splice(3, 1)],
    [
      '25 new documents',
      documents => documents.unshift(...createDocuments(25, 2000)),
    ],
  ])('continues to the server’s list after %s', async (_, changeDocuments) => {
    const documents = createDocuments(100, 1000);
    const cad = createCad({mine: documents});
    const listing = await extendListing(cad, await fetchFirstPage(cad));
    changeDocuments(documents);

    const results = await loadRemainingPages(cad, [
      applyFirstPage(listing, await fetchFirstPage(cad)),
    ]);

    expect(results.at(-1)).toEqual(documents);
  });
});
