import {useEffect, useMemo, useState} from 'react';

import {
  filterDocuments,
  normalizeSearchText,
  retryThumbnails,
  useDocumentIndex,
  useDocumentPages,
} from '../../../queries';
import {useIsOnline, useServices} from '../../../services';
import {useDebouncedValue} from './useDebouncedValue';

const PAGE_SIZE = 20;
const SEARCH_DELAY_MS = 350;

/**
 * The user's documents that match `typedText`. While the query is pending,
 * failed or offline, they come from the stored document index.
 */
export function useDocuments(typedText, {isActive}) {
  const {queryClient} = useServices();
  const isOnline = useIsOnline();
  const searchText = normalizeSearchText(typedText);
  const isTyping =
    useDebouncedValue(searchText, SEARCH_DELAY_MS) !== searchText;
  const index = useDocumentIndex();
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

  function refreshDocuments() {
    retryThumbnails(queryClient);
    return refetchFirstPage();
  }

  return {
    documents,
    error: isOnline ? error : null,
    hasMore: isReachable && (!data || hasNextPage),
    isOnline,
    refreshDocuments,
    retryRequest: () =>
      query.isFetchNextPageError ? fetchNextPage() : refreshDocuments(),
    loadNextPage: () => setDocumentsAtEnd(documents),
  };
}
