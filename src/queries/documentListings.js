// A listing is the loaded start of one of Onshape's paged lists, newest first:
// `{request, documents, nextOffset}`. `request` holds the parameters of
// `listDocuments`, and `nextOffset` is null once the last page has loaded.

import {maxBy} from 'es-toolkit';

import {removeDuplicateDocuments, sortDocuments} from './documentIndex';

export const DOCUMENT_PAGE_SIZE = 20;

/** Resolves to a listing of the one page at `offset`. */
export async function fetchPage(cad, request, offset) {
  const page = await cad.callOperation('listDocuments', {...request, offset});
  // Thumbnails come through cadProxy, and their URLs would take a full index
  // over the size limit of a saved query.
  const documents = page.documents.map(({thumbnailUrl, ...fields}) => fields);
  return {request, documents, nextOffset: page.nextOffset};
}

/** Replaces the documents, and moves `nextOffset` by the change in their count. */
export function replaceDocuments(listing, documents) {
  const countChange = documents.length - listing.documents.length;
  const nextOffset =
    listing.nextOffset === null ? null : listing.nextOffset + countChange;
  return {...listing, documents, nextOffset};
}

/**
 * Refreshes a listing of any length from its first page alone. An edit moves a
 * document to the front, so those behind an unedited document are unedited too.
 */
export function applyFirstPage(listing, page) {
  const lastDocument = page.documents.at(-1);
  const overlapIndex = listing.documents.findIndex(
    ({documentId, modifiedAt}) =>
      documentId === lastDocument?.documentId &&
      modifiedAt === lastDocument.modifiedAt,
  );
  if (page.nextOffset === null || overlapIndex === -1) {
    return page;
  }
  const documents = removeDuplicateDocuments([
    ...page.documents,
    ...listing.documents.slice(overlapIndex + 1),
  ]);
  return documents.length > page.documents.length
    ? replaceDocuments(listing, documents)
    : page;
}

/**
 * Resolves to `listing` with its next page. A deletion lowers all later offsets,
 * so the page starts one item early, and earlier pages are read until they overlap.
 */
export async function extendListing(cad, listing) {
  const {request, documents, nextOffset} = listing;
  const loadedIds = new Set(documents.map(({documentId}) => documentId));
  const isLoaded = ({documentId}) => loadedIds.has(documentId);

  let offset = Math.max(0, nextOffset - 1);
  const page = await fetchPage(cad, request, offset);
  const nextDocuments = [...page.documents];
  while (offset > 0 && loadedIds.size > 0 && !nextDocuments.some(isLoaded)) {
    offset = Math.max(0, offset - DOCUMENT_PAGE_SIZE);
    const earlierPage = await fetchPage(cad, request, offset);
    nextDocuments.unshift(...earlierPage.documents);
  }
  return {
    request,
    documents: removeDuplicateDocuments([...documents, ...nextDocuments]),
    // A page of only the overlapping item must still advance the offset.
    nextOffset: page.nextOffset && Math.max(page.nextOffset, nextOffset + 1),
  };
}

function getOldestTime({documents}) {
  return documents.at(-1)?.modifiedAt ?? Infinity;
}

/** Returns the incomplete listing whose next page can hold the newest document, if any. */
export function findListingToExtend(listings) {
  return maxBy(
    listings.filter(({nextOffset}) => nextOffset !== null),
    getOldestTime,
  );
}

/** Merges listings, up to the first position that an unloaded page could fill. */
export function combineListings(listings) {
  if (listings.length === 1) {
    return listings[0].documents;
  }
  const limitingListing = findListingToExtend(listings);
  const minModifiedAt = limitingListing
    ? getOldestTime(limitingListing)
    : -Infinity;
  return removeDuplicateDocuments(
    sortDocuments(listings.flatMap(({documents}) => documents)),
  ).filter(({modifiedAt}) => modifiedAt >= minModifiedAt);
}
