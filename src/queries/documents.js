import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../services';
import {
  mergeListing,
  mergeSearchResults,
  removeDuplicateDocuments,
} from './documentIndex';

const INDEX_QUERY_KEY = ['documentIndex'];
const PAGES_QUERY_KEY = ['documents'];
const NO_DOCUMENTS = [];
const FIRST_PAGE_STALE_TIME_MS = 60_000;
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

/** Queries the documents that match `searchText`, and adds them to the index. */
export function useDocumentPages(searchText, {isEnabled}) {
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
    return query.refetch();
  }

  return {query, refetchFirstPage};
}

/** Returns every document that a listing or a search has returned, offline too. */
export function useDocumentIndex() {
  const {data = NO_DOCUMENTS} = useQuery({
    queryKey: INDEX_QUERY_KEY,
    queryFn: skipToken,
    meta: {isPersisted: true},
  });
  return data;
}
