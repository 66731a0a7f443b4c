import {StyleSheet, View} from 'react-native';

import {AppText, Banner, Button} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {formatCount} from '../../../preferences';
import {EmptyListState, MissingDataState} from '../QueryStates';
import {CARD_MARGIN, DocumentGridSkeleton} from './DocumentCard';

const EMPTY_STATES_BY_FILTER_KIND = {
  all: {
    icon: 'folder-open-outline',
    title: 'No documents in your CAD account yet.',
    message: 'Create one in Onshape, or ask a colleague to share one with you.',
  },
  recent: {
    icon: 'clock-outline',
    title: 'No recent documents',
    message: 'Documents that you open in Onshape appear here.',
  },
  shared: {
    icon: 'account-multiple-outline',
    title: 'Nothing shared with you yet',
    message: 'Ask a colleague to share a document with you in Onshape.',
  },
  company: {
    icon: 'domain',
    title: 'No company documents',
    message: 'This company has no document that you can open.',
  },
  team: {
    icon: 'account-multiple-outline',
    title: 'No team documents',
    message: 'Documents shared with this team in Onshape appear here.',
  },
};

/** Skeletons for the next page, its error, the document count, or an empty state. */
export function DocumentListFooter({listing, columnCount, searchText}) {
  const {documents, error, filter, nextPageError, refreshDocuments} = listing;

  if (listing.hasMore) {
    const rowCount = documents.length > 0 ? 1 : 3;
    return (
      <DocumentGridSkeleton columnCount={columnCount} rowCount={rowCount} />
    );
  }
  if (nextPageError) {
    return (
      <Banner
        tone="warning"
        message={`Couldn’t load more documents. ${getErrorMessage(nextPageError)}`}
        action={{title: 'Retry', onPress: listing.retryNextPage}}
        style={styles.banner}
      />
    );
  }
  if (documents.length > 0) {
    return <DocumentCount listing={listing} />;
  }
  if (searchText && !error) {
    return (
      <EmptyListState
        icon="magnify"
        title="No results"
        message={`No document ${describeSearchScope(listing)} matches “${searchText}”.`}
      />
    );
  }
  return (
    <MissingDataState
      subject="your documents"
      error={error}
      onRetry={refreshDocuments}>
      <EmptyListState {...EMPTY_STATES_BY_FILTER_KIND[filter.kind]}>
        <Button
          title="Refresh"
          variant="secondary"
          onPress={refreshDocuments}
        />
      </EmptyListState>
    </MissingDataState>
  );
}

function describeSearchScope({filter, isOnline}) {
  if (!isOnline) {
    return 'saved on this phone';
  }
  return filter.kind === 'all'
    ? 'of yours or shared with you'
    : `in ${filter.name}`;
}

function DocumentCount({listing}) {
  const {documents, isOnline, isReachable, refreshDocuments} = listing;
  return (
    <View style={styles.summary}>
      <AppText
        color="secondaryLabel"
        maxFontSizeMultiplier={1.3}
        style={styles.count}>
        {formatCount(
          documents.length,
          isReachable ? 'document' : 'saved document',
        )}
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

const styles = StyleSheet.create({
  banner: {marginHorizontal: CARD_MARGIN},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  count: {fontSize: 14},
  refreshButton: {paddingHorizontal: spacing.sm},
});
