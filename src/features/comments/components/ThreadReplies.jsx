import {StyleSheet, View} from 'react-native';

import {AppText, Button, Skeleton} from '../../../components';
import {useIsOnline} from '../../../services';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {formatCount} from '../../preferences';
import {useReplies} from '../hooks/useReplies';
import {CommentRow} from './CommentRow';

/** The replies in `thread`. Other props are CommentRow's. */
export function ThreadReplies({thread, ...rowProps}) {
  const {documentId, isVisible} = rowProps;
  const {replies, missingCount, query} = useReplies(documentId, thread, {
    isVisible,
  });
  return (
    <>
      {missingCount > 0 && (
        <MissingReplies count={missingCount} query={query} />
      )}
      {replies.map(reply => (
        <CommentRow key={reply.id} comment={reply} isReply {...rowProps} />
      ))}
    </>
  );
}

function MissingReplies({count, query}) {
  const isOnline = useIsOnline();
  const subject = formatCount(count, 'reply', 'replies');

  if (!isOnline || (query.isError && !query.isFetching)) {
    return (
      <View style={styles.row}>
        <AppText variant="secondary" color="secondaryLabel" style={styles.note}>
          {subject}{' '}
          {isOnline ? 'didn’t load.' : 'will load when you reconnect.'}
        </AppText>
        {isOnline && (
          <Button
            title="Reload"
            aria-label="Reload replies"
            variant="plain"
            isCompact
            onPress={() => query.refetch()}
          />
        )}
      </View>
    );
  }
  // A reply was deleted after the listing counted it.
  if (query.isSuccess && !query.isFetching) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Loading ${subject}`}
      style={styles.row}>
      <Skeleton style={styles.avatar} />
      <Skeleton style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as a reply of one line, so that the list does not shift when it loads.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: spacing.xs,
  },
  note: {flexShrink: 1},
  avatar: {width: 24, height: 24, borderRadius: radii.pill},
  line: {width: '55%', height: 12, borderRadius: radii.pill},
});
