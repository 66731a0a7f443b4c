import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {List, SectionLabel, useRefreshControl} from '../../../../components';
import {ALL_DOCUMENTS_FILTER} from '../../../../queries';
import {MAX_SEARCH_LENGTH} from '../../../../search';
import {spacing} from '../../../../theme';
import {selectPinnedDocumentIds} from '../../../pins';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useDocuments} from '../../hooks/useDocuments';
import {LinkSearchField} from '../../links/LinkSearchField';
import {SCROLL_ANCHORING} from '../../listSettings';
import {StaleDataBanner} from '../QueryStates';
import {CARD_MARGIN, DocumentCard} from './DocumentCard';
import {DocumentListFooter} from './DocumentListFooter';
import {FilterChips} from './FilterChips';
import {RecentSpaces} from './RecentSpaces';

const getDocumentId = document => document.documentId;

/**
 * The searchable document grid, for a screen or a sheet. Recent spaces are
 * listed when `onOpenSpace` is given. `isActive` is false under another screen.
 */
export function DocumentBrowser({
  columnCount,
  bottomInset = 0,
  isActive = true,
  canPullToRefresh = false,
  onOpenDocument,
  onOpenSpace,
  onPasteLink,
}) {
  const listRef = useRef(null);
  const [typedText, setTypedText] = useState('');
  const [filterId, setFilterId] = useState(ALL_DOCUMENTS_FILTER.id);
  const listing = useDocuments(typedText, {filterId, isActive});
  const refreshControl = useRefreshControl(listing.refreshDocuments);
  const pinnedDocumentIds = useSelector(selectPinnedDocumentIds);
  const nowMs = useCurrentTime();

  const {documents, hasMore} = listing;
  const searchText = typedText.trim();

  const renderDocument = useCallback(
    ({item: document}) => (
      <DocumentCard
        document={document}
        isPinned={pinnedDocumentIds.includes(document.documentId)}
        nowMs={nowMs}
        onOpen={onOpenDocument}
      />
    ),
    [nowMs, onOpenDocument, pinnedDocumentIds],
  );

  function changeSearchText(text) {
    setTypedText(text);
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <>
      <LinkSearchField
        label="Search documents"
        value={typedText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={changeSearchText}
        onPasteLink={onPasteLink}
        style={styles.search}
      />
      {documents.length > 0 && (
        <StaleDataBanner
          error={listing.error}
          offlineMessage="Showing saved documents."
          onRetry={listing.refreshDocuments}
        />
      )}
      <List
        ref={listRef}
        data={documents}
        numColumns={columnCount}
        keyExtractor={getDocumentId}
        renderItem={renderDocument}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={canPullToRefresh ? refreshControl : undefined}
        onEndReached={listing.loadNextPage}
        onEndReachedThreshold={0.5}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg - CARD_MARGIN,
          paddingBottom: spacing.sm + bottomInset,
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            {onOpenSpace && !searchText && (
              <RecentSpaces nowMs={nowMs} onOpen={onOpenSpace} />
            )}
            <FilterChips
              filters={listing.filters}
              selectedId={listing.filter.id}
              onSelect={setFilterId}
            />
            {searchText !== '' && (documents.length > 0 || hasMore) && (
              <SectionLabel style={styles.resultsLabel}>Results</SectionLabel>
            )}
          </View>
        }
        ListFooterComponent={
          <DocumentListFooter
            listing={listing}
            columnCount={columnCount}
            searchText={searchText}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
  header: {paddingHorizontal: CARD_MARGIN},
  resultsLabel: {marginTop: spacing.xs},
});
