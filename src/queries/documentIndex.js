// The index holds every document that a listing or a search has returned,
// newest first. It is what the list shows and searches without a connection.

import {uniqBy} from 'es-toolkit';

const MAX_INDEXED_DOCUMENT_COUNT = 2500;

/** Keeps the first of each id: offsets shift when a document is modified. */
export function removeDuplicateDocuments(documents) {
  return uniqBy(documents, document => document.documentId);
}

export function mergeSearchResults(index, documents) {
  return removeDuplicateDocuments([...documents, ...index])
    .slice(0, MAX_INDEXED_DOCUMENT_COUNT)
    .sort((first, second) => second.modifiedAt - first.modifiedAt);
}

/**
 * `documents` is the start of the unfiltered list, newest first. An indexed
 * document that it should contain and does not was deleted or unshared.
 */
export function mergeListing(index, documents, {hasNextPage}) {
  const oldestModifiedAt = documents.at(-1)?.modifiedAt ?? Infinity;
  const olderDocuments = hasNextPage
    ? index.filter(document => document.modifiedAt <= oldestModifiedAt)
    : [];
  return mergeSearchResults(olderDocuments, documents);
}

export function normalizeSearchText(text) {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** `searchText` is already normalized. */
export function filterDocuments(index, searchText) {
  return searchText
    ? index.filter(({name}) => normalizeSearchText(name).includes(searchText))
    : index;
}
