import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  Button,
  List,
  SectionLabel,
  useRefreshControl,
} from '../../../../components';
import {spacing} from '../../../../theme';
import {selectPinnedDocumentIds} from '../../../pins';
import {formatCount} from '../../../preferences';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useDocuments} from '../../hooks/useDocuments';
import {LinkSearchField} from '../../links/LinkSearchField';
import {
  EmptyListState,
  MissingDataState,
  StaleDataBanner,
} from '../QueryStates';
import {CARD_MARGIN, DocumentCard, DocumentGridSkeleton} from './DocumentCard';
import {RecentSpaces} from './RecentSpaces';

const MAX_SEARCH_LENGTH = 200;
// A document that was just edited must appear at the top, not above it.
const SCROLL_ANCHORING = {disabled: true};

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
  const listing = useDocuments(typedText, {isActive});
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
          onRetry={listing.retryRequest}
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
            {(documents.length > 0 || hasMore) && (
              <SectionLabel>
                {searchText ? 'Results' : 'All documents'}
              </SectionLabel>
            )}
          </View>
        }
        ListFooterComponent={
          <ListFooter
            listing={listing}
            columnCount={columnCount}
            searchText={searchText}
          />
        }
      />
    </>
  );
}

/** Skeletons for the next page, the document count, or an empty state. */
function ListFooter({listing, columnCount, searchText}) {
  const {documents, error, hasMore, isOnline, refreshDocuments} = listing;

  if (hasMore) {
    const rowCount = documents.length > 0 ? 1 : 3;
    return (
      <DocumentGridSkeleton columnCount={columnCount} rowCount={rowCount} />
    );
  }
  if (documents.length > 0) {
    return (
      <View style={styles.summary}>
        <AppText color="secondaryLabel" style={styles.count}>
          {formatCount(documents.length, 'document')}
        </AppText>
        {isOnline && (
          <Button
            title="Refresh"
            variant="plain"
            isCompact
            onPress={refreshDocuments}
            style={styles.refreshButton}
          />
        )}
      </View>
    );
  }
  if (searchText && !error) {
    const scope = isOnline ? 'in your CAD account' : 'saved on this phone';
    return (
      <EmptyListState
        icon="magnify"
        title="No results"
        message={`No document ${scope} matches “${searchText}”.`}
      />
    );
  }
  return (
    <MissingDataState
      subject="your documents"
      error={error}
      onRetry={listing.retryRequest}>
      <EmptyListState
        icon="folder-open-outline"
        title="No documents in your CAD account yet."
        message="Create one in Onshape, or ask a colleague to share one with you.">
        <Button
          title="Refresh"
          variant="secondary"
          onPress={refreshDocuments}
        />
      </EmptyListState>
    </MissingDataState>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
  header: {paddingHorizontal: CARD_MARGIN},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {fontSize: 14},
  refreshButton: {paddingHorizontal: spacing.sm},
});
