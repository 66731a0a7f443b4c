import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, Button, Card, EmptyState} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';
import {selectOutbox} from '../commentsSlice';
import {formatCommentTime} from '../formatCommentTime';
import {useCommentActions} from '../hooks/useCommentActions';
import {SyncBadge} from './SyncBadge';

/** The whole outbox, including comments on documents that no longer open. */
export function UnsentCommentList() {
  const outbox = useSelector(selectOutbox);
  if (outbox.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title="No unsent comments"
        message="A comment waits here until it reaches Onshape."
      />
    );
  }
  return (
    <View role="list" style={styles.list}>
      <AppText variant="secondary" color="secondaryLabel">
        These stay on this phone until they reach Onshape or you discard them.
      </AppText>
      {outbox.map(comment => (
        <UnsentCommentCard key={comment.id} comment={comment} />
      ))}
    </View>
  );
}

function UnsentCommentCard({comment}) {
  const {copyComment, discardComment, retryComment} = useCommentActions();
  const {createdAt, errorCode, partName, syncState, text} = comment;
  const hasFailed = syncState === 'failed';
  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="secondary"
          color="secondaryLabel"
          numberOfLines={1}
          style={styles.context}>
          {[formatCommentTime(createdAt), partName].filter(Boolean).join(' · ')}
        </AppText>
        <SyncBadge syncState={syncState} />
      </View>
      <AppText selectable>{text}</AppText>
      {hasFailed && (
        <AppText variant="secondary" color="error">
          {getErrorMessage({code: errorCode})}
        </AppText>
      )}
      <View style={styles.buttons}>
        {hasFailed && (
          <Button
            title="Retry"
            variant="tinted"
            isCompact
            onPress={() => retryComment(comment)}
          />
        )}
        <Button
          title="Copy"
          variant="secondary"
          isCompact
          onPress={() => copyComment(comment)}
        />
        <Button
          title="Discard"
          variant="destructive"
          isCompact
          onPress={() => discardComment(comment)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  card: {gap: spacing.sm, padding: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  context: {flex: 1},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
