import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';

import {useServices} from '../services';
import {ALL_DOCUMENTS_FILTER} from './documentFilters';
import {
  chooseSearchWord,
  mergeListing,
  mergeSearchResults,
} from './documentIndex';
import {
  applyFirstPage,
  combineListings,
  extendListing,
  fetchPage,
  findListingToExtend,
  replaceDocuments,
} from './documentListings';

const INDEX_QUERY_KEY = ['documentIndex'];
const LISTINGS_QUERY_KEY = ['documentListings'];
const NO_DOCUMENTS = [];
const SEARCH_LIFETIME_MS = 5 * 60_000;

// The keys are part of the stored format.
function getIndexQueryKey(filterId) {
  return filterId === ALL_DOCUMENTS_FILTER.id
    ? INDEX_QUERY_KEY
    : [...INDEX_QUERY_KEY, filterId];
}

/** Returns a document that a listing or a search has returned, or null. */
export function findIndexedDocument(queryClient, documentId) {
  return (
    queryClient
      .getQueriesData({queryKey: INDEX_QUERY_KEY})
      .flatMap(([, index]) => index ?? NO_DOCUMENTS)
      .find(document => document.documentId === documentId) ?? null
  );
}

export function removeListedDocument(queryClient, documentId) {
  const omitDocument = documents =>
    documents?.filter(document => document.documentId !== documentId);

  queryClient.setQueriesData({queryKey: INDEX_QUERY_KEY}, omitDocument);
  queryClient.setQueriesData({queryKey: LISTINGS_QUERY_KEY}, listings =>
    listings?.map(listing =>
      replaceDocuments(listing, omitDocument(listing.documents)),
    ),
  );
}

/** Extends `listing` in the data of `queryKey`. The state returned is that of this listing. */
function useNextPage(queryKey, listing) {
  const {cad, queryClient} = useServices();
  const {mutate, variables, isPending, error, reset} = useMutation({
    mutationFn: target => extendListing(cad, target.listing),
    onSuccess(extendedListing, target) {
      queryClient.setQueryData(
        target.queryKey,
        listings =>
          listings?.map(other =>
            other === target.listing ? extendedListing : other,
          ),
        // A later page makes the first one no fresher.
        {updatedAt: queryClient.getQueryState(target.queryKey)?.dataUpdatedAt},
      );
    },
  });
  const isCurrent = variables?.listing === listing;
  return {
    fetchNextPage: useCallback(
      () => mutate({queryKey, listing}),
      [listing, mutate, queryKey],
    ),
    isFetchingNextPage: isCurrent && isPending,
    nextPageError: isCurrent ? error : null,
    resetNextPage: reset,
  };
}

/**
 * Queries the documents of `filter` whose names contain `searchWord`, one word
 * of `searchText`, and adds them to the filter's index. This is not an infinite
 * query, whose refetch would spend a CAD call on every loaded page.
 */
export function useDocumentPages(filter, searchText, {isEnabled}) {
  const {cad, queryClient} = useServices();
  const queryKey = useMemo(
    () => [...LISTINGS_QUERY_KEY, filter.id, searchText],
    [filter.id, searchText],
  );

  async function fetchListings() {
    const index = queryClient.getQueryData(getIndexQueryKey(filter.id));
    const searchWord =
      queryClient.getQueryData(queryKey)?.[0].request.searchText ??
      chooseSearchWord(index ?? NO_DOCUMENTS, searchText);
    const pages = await Promise.all(
      filter.requests.map(request =>
        fetchPage(cad, {...request, searchText: searchWord}, 0),
      ),
    );
    const {data, isInvalidated} = queryClient.getQueryState(queryKey) ?? {};
    return data && !isInvalidated
      ? pages.map((page, pageIndex) => applyFirstPage(data[pageIndex], page))
      : pages;
  }

  const {
    data: listings,
    error,
    isFetching,
  } = useQuery({
    queryKey,
    queryFn: fetchListings,
    enabled: isEnabled,
    gcTime: searchText ? SEARCH_LIFETIME_MS : Infinity,
  });
  const documents = useMemo(
    () => listings && combineListings(listings),
    [listings],
  );
  const listingToExtend = listings && findListingToExtend(listings);
  const hasNextPage = Boolean(listingToExtend);
  const {fetchNextPage, isFetchingNextPage, nextPageError, resetNextPage} =
    useNextPage(queryKey, listingToExtend);

  useEffect(() => {
    if (documents) {
      queryClient.setQueryData(
        getIndexQueryKey(filter.id),
        (index = NO_DOCUMENTS) =>
          searchText
            ? mergeSearchResults(index, documents)
            : mergeListing(index, documents, {hasNextPage}),
      );
    }
  }, [documents, filter.id, hasNextPage, queryClient, searchText]);

  /** Unlike an automatic refetch, this discards the later pages. */
  function reloadListings() {
    resetNextPage();
    return queryClient.invalidateQueries({queryKey});
  }

  return {
    documents,
    searchWord: listings?.[0].request.searchText,
    error,
    nextPageError,
    hasNextPage,
    isFetching: isFetching || isFetchingNextPage,
    fetchNextPage,
    reloadListings,
  };
}

/** Returns every document that a listing or a search of `filter` has returned, offline too. */
export function useDocumentIndex(filter) {
  const {data = NO_DOCUMENTS} = useQuery({
    queryKey: getIndexQueryKey(filter.id),
    queryFn: skipToken,
    meta: {isPersisted: true},
  });
  return data;
}
