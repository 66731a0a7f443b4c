import {useEffect, useMemo, useState} from 'react';

import {
  ALL_DOCUMENTS_FILTER,
  DOCUMENT_PAGE_SIZE,
  listSearchResults,
  retryThumbnails,
  useDocumentFilters,
  useDocumentIndex,
  useDocumentPages,
} from '../../../queries';
import {filterByName} from '../../../search';
import {useIsOnline, useServices} from '../../../services';
import {useDebouncedValue} from './useDebouncedValue';

const SEARCH_DELAY_MS = 350;

/**
 * The documents of filter `filterId` that match `typedText`. While the query is
 * pending, failed or offline, they come from the stored document index.
 */
export function useDocuments(typedText, {filterId, isActive}) {
  const {queryClient} = useServices();
  const isOnline = useIsOnline();
  const searchText = typedText.trim().toLowerCase();
  const isTyping =
    useDebouncedValue(searchText, SEARCH_DELAY_MS) !== searchText;
  const {filters, refreshFilters} = useDocumentFilters({isEnabled: isActive});
  // The user can be removed from the selected team.
  const filter =
    filters.find(({id}) => id === filterId) ?? ALL_DOCUMENTS_FILTER;
  const index = useDocumentIndex(filter);
  const {
    documents: loadedDocuments,
    searchWord,
    error,
    nextPageError,
    hasNextPage,
    isFetching,
    fetchNextPage,
    reloadListings,
  } = useDocumentPages(filter, searchText, {isEnabled: isActive && !isTyping});

  const isReachable = isOnline && !error;
  const documents = useMemo(() => {
    if (!isReachable) {
      return filterByName(index, searchText);
    }
    if (!loadedDocuments) {
      return filterByName(index, searchText).slice(0, DOCUMENT_PAGE_SIZE);
    }
    return searchText
      ? listSearchResults(loadedDocuments, index, {searchText, searchWord})
      : loadedDocuments;
  }, [index, isReachable, loadedDocuments, searchText, searchWord]);

  // The list reports its end once, possibly during another request, and a page
  // can add no document. So paging continues until the list is longer.
  const listKey = JSON.stringify([filter.id, searchText, documents.length]);
  const [listKeyAtEnd, setListKeyAtEnd] = useState(null);
  if (listKeyAtEnd !== null && listKeyAtEnd !== listKey) {
    setListKeyAtEnd(null);
  }
  const isAtEnd = documents.length === 0 || listKey === listKeyAtEnd;
  const canLoadMore = isReachable && hasNextPage && !nextPageError;
  const needsNextPage =
    isActive && !isTyping && isAtEnd && canLoadMore && !isFetching;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, needsNextPage]);

  function refreshDocuments() {
    retryThumbnails(queryClient);
    refreshFilters();
    return reloadListings();
  }

  return {
    documents,
    filter,
    filters,
    error: isOnline ? error : null,
    nextPageError: isReachable ? nextPageError : null,
    hasMore: canLoadMore || (isReachable && !loadedDocuments),
    isOnline,
    isReachable,
    refreshDocuments,
    retryNextPage: fetchNextPage,
    loadNextPage: () => setListKeyAtEnd(listKey),
  };
}
