import {StyleSheet, View} from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ScrollArea,
  Skeleton,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIsOnline} from '../../../services';
import {radii, spacing} from '../../../theme';

const SKELETON_TEXT_WIDTHS = ['85%', '55%', '70%'];

const EMPTY_LIST_STATES = {
  open: {
    icon: 'check-circle-outline',
    title: 'No open comments',
    message: 'Everything here is resolved.',
  },
  resolved: {
    icon: 'comment-check-outline',
    title: 'No resolved comments',
    message: 'Resolve a comment once it’s settled.',
  },
};

/** Shows why the listed comments may be out of date. */
export function CommentListBanner({query}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message="Offline. Comments will be sent later."
        style={styles.banner}
      />
    );
  }
  return query.isError ? (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      action={{title: 'Reload', onPress: () => query.refetch()}}
      style={styles.banner}
    />
  ) : null;
}

/** Replaces an empty list. `emptyListName` is null if the other list is empty too. */
export function EmptyCommentList({query, emptyListName, refreshControl}) {
  return (
    <ScrollArea
      contentContainerStyle={styles.emptyContent}
      refreshControl={refreshControl}>
      {emptyListName ? (
        <EmptyState isCompact {...EMPTY_LIST_STATES[emptyListName]} />
      ) : (
        <EmptyContent query={query} />
      )}
    </ScrollArea>
  );
}

function EmptyContent({query}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        isCompact
        icon="cloud-off-outline"
        title="You’re offline"
        message="Comments are sent when you reconnect."
      />
    );
  }
  if (query.isPending) {
    return <LoadingRows />;
  }
  if (query.isError) {
    return (
      <EmptyState
        isCompact
        icon="comment-alert-outline"
        title="Comments didn’t load"
        message={getErrorMessage(query.error)}>
        <Button
          title="Reload"
          variant="secondary"
          isCompact
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isCompact
      icon="comment-text-outline"
      title="No comments yet"
      message="Comments are saved to Onshape."
    />
  );
}

function LoadingRows() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading comments"
      style={styles.loading}>
      {SKELETON_TEXT_WIDTHS.map(width => (
        <View key={width} style={styles.loadingRow}>
          <Skeleton style={styles.avatar} />
          <View style={styles.lines}>
            <Skeleton style={[styles.line, styles.authorLine]} />
            <Skeleton style={[styles.line, {width}]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
  emptyContent: {flexGrow: 1, justifyContent: 'center'},
  loading: {flexGrow: 1, gap: spacing.xl, padding: spacing.lg},
  loadingRow: {flexDirection: 'row', gap: spacing.md},
  avatar: {width: 32, height: 32, borderRadius: radii.pill},
  lines: {flex: 1, gap: spacing.sm},
  line: {height: 12, borderRadius: radii.pill},
  authorLine: {width: 96},
});
