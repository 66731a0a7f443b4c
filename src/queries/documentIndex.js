// An index holds every document that a filter's listing or search has returned,
// newest first. It is what the list shows and searches without a connection.

import {minBy, sortBy, uniqBy} from 'es-toolkit';

import {filterByName} from '../search';

const MAX_INDEXED_DOCUMENT_COUNT = 2500;
// What a name can spell differently: punctuation, and the x and unit of a size.
const WORD_SEPARATOR_PATTERN =
  /(?<=\d)\s*(?:[mc]m\s*)?x(?=\s*\.?\d)|(?<=\d)\s*[mc]m|[\s'"‘’“”′″×*,_–—-]/;

/** Keeps the first of each id: offsets shift when a document is modified. */
export function removeDuplicateDocuments(documents) {
  return uniqBy(documents, document => document.documentId);
}

/** Returns a copy, most recently modified first. */
export function sortDocuments(documents) {
  return [...documents].sort(
    (first, second) => second.modifiedAt - first.modifiedAt,
  );
}

export function mergeSearchResults(index, documents) {
  return sortDocuments(
    removeDuplicateDocuments([...documents, ...index]).slice(
      0,
      MAX_INDEXED_DOCUMENT_COUNT,
    ),
  );
}

/**
 * `documents` is the start of the whole list, newest first. An indexed
 * document that it should contain and does not was deleted or unshared.
 */
export function mergeListing(index, documents, {hasNextPage}) {
  const oldestModifiedAt = documents.at(-1)?.modifiedAt ?? Infinity;
  const olderDocuments = hasNextPage
    ? index.filter(document => document.modifiedAt <= oldestModifiedAt)
    : [];
  return mergeSearchResults(olderDocuments, documents);
}

/** Onshape's documented search: one substring, in any case. `word` is in lower case. */
function isCadMatch({name}, word) {
  return name.toLowerCase().includes(word);
}

/**
 * Returns the word of `searchText` to send to Onshape. Each page of results costs
 * a CAD call, so it is the rarest in `index`, or among those the longest.
 */
export function chooseSearchWord(index, searchText) {
  const words = searchText.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  const rarestWord = minBy(
    sortBy(words, [word => -word.length]),
    word => index.filter(document => isCadMatch(document, word)).length,
  );
  return rarestWord ?? searchText;
}

/**
 * Returns the matches of `searchText` among Onshape's `results` for `searchWord`,
 * and among the indexed documents that Onshape cannot match, as "Café" for "cafe".
 */
export function listSearchResults(results, index, {searchText, searchWord}) {
  const unmatchedDocuments = index.filter(
    document => !isCadMatch(document, searchWord),
  );
  return sortDocuments(
    removeDuplicateDocuments(
      filterByName([...results, ...unmatchedDocuments], searchText),
    ),
  );
}
