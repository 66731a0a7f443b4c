import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';

import {useIsOnline, useServices} from '../../../services';
import {
  filterDocuments,
  mergeListing,
  mergeSearchResults,
  normalizeSearchText,
  removeDuplicateDocuments,
} from '../documentIndex';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {retryThumbnails} from '../thumbnails/useThumbnailUri';

const INDEX_QUERY_KEY = ['documentIndex'];
const PAGES_QUERY_KEY = ['documents'];
const NO_DOCUMENTS = [];
const PAGE_SIZE = 20;
const FIRST_PAGE_STALE_TIME_MS = 60_000;
const SEARCH_DELAY_MS = 350;
const SEARCH_LIFETIME_MS = 5 * 60_000;

/** Returns a document that a listing or a search has returned, or null. */
export function findIndexedDocument(queryClient, documentId) {
  const index = queryClient.getQueryData(INDEX_QUERY_KEY) ?? NO_DOCUMENTS;
  return index.find(document => document.documentId === documentId) ?? null;
}

async function fetchPage(cad, parameters) {
  const page = await cad.callOperation('listDocuments', parameters);
  // Thumbnails come through cadProxy, and their URLs would take a full index
  // over the size limit of a saved query.
  const documents = page.documents.map(({thumbnailUrl, ...fields}) => fields);
  return {...page, documents};
}

function flattenPages({pages}) {
  return removeDuplicateDocuments(pages.flatMap(page => page.documents));
}

// A refetch repeats every loaded page, and each page costs a CAD API call.
function getStaleTimeMs(query) {
  return query.state.data?.pages.length > 1
    ? Infinity
    : FIRST_PAGE_STALE_TIME_MS;
}

export function removeListedDocument(queryClient, documentId) {
  const omitDocument = documents =>
    documents?.filter(document => document.documentId !== documentId);
  const omitFromPage = page => ({
    ...page,
    documents: omitDocument(page.documents),
  });

  queryClient.setQueryData(INDEX_QUERY_KEY, omitDocument);
  queryClient.setQueriesData(
    {queryKey: PAGES_QUERY_KEY},
    data => data && {...data, pages: data.pages.map(omitFromPage)},
  );
}

function useDocumentPages(searchText, {isEnabled}) {
  const {cad} = useServices();
  const queryClient = useQueryClient();
  const queryKey = [...PAGES_QUERY_KEY, searchText];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam: offset}) => fetchPage(cad, {searchText, offset}),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: flattenPages,
    enabled: isEnabled,
    gcTime: searchText ? SEARCH_LIFETIME_MS : Infinity,
    staleTime: getStaleTimeMs,
  });

  const {data: documents, hasNextPage} = query;
  useEffect(() => {
    if (documents) {
      queryClient.setQueryData(INDEX_QUERY_KEY, (index = NO_DOCUMENTS) =>
        searchText
          ? mergeSearchResults(index, documents)
          : mergeListing(index, documents, {hasNextPage}),
      );
    }
  }, [documents, hasNextPage, queryClient, searchText]);

  function refetchFirstPage() {
    queryClient.setQueryData(
      queryKey,
      data => data && {pages: data.pages.slice(0, 1), pageParams: [0]},
    );
    retryThumbnails(queryClient);
    return query.refetch();
  }

  return {query, refetchFirstPage};
}

/**
 * The user's documents that match `typedText`. Until the CAD system answers,
 * and whenever it cannot, they come from the index saved on the phone.
 */
export function useDocuments(typedText, {isActive}) {
  const isOnline = useIsOnline();
  const searchText = normalizeSearchText(typedText);
  const isTyping =
    useDebouncedValue(searchText, SEARCH_DELAY_MS) !== searchText;
  const {data: index = NO_DOCUMENTS} = useQuery({
    queryKey: INDEX_QUERY_KEY,
    queryFn: skipToken,
    meta: {isPersisted: true},
  });
  const {query, refetchFirstPage} = useDocumentPages(searchText, {
    isEnabled: isActive && !isTyping,
  });

  const {data, error, fetchNextPage, hasNextPage, isFetching} = query;
  const isReachable = isOnline && !error;
  const documents = useMemo(() => {
    if (!isReachable) {
      return filterDocuments(index, searchText);
    }
    return data ?? filterDocuments(index, searchText).slice(0, PAGE_SIZE);
  }, [data, index, isReachable, searchText]);

  // The list reports its end once, possibly during another request, and a page
  // of folders adds no document. So paging continues until `documents` changes.
  const [documentsAtEnd, setDocumentsAtEnd] = useState(null);
  const isAtEnd = documents.length === 0 || documents === documentsAtEnd;
  const needsNextPage =
    isActive && isAtEnd && isReachable && hasNextPage && !isFetching;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, needsNextPage, query.dataUpdatedAt]);

  return {
    documents,
    error: isOnline ? error : null,
    hasMore: isReachable && (!data || hasNextPage),
    isOnline,
    refreshDocuments: refetchFirstPage,
    retryRequest: () =>
      query.isFetchNextPageError ? fetchNextPage() : refetchFirstPage(),
    loadNextPage: () => setDocumentsAtEnd(documents),
  };
}
