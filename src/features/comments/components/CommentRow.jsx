import {PARTICIPANT_COLORS} from 'dryfit-functions/shared/participantColors';
import {memo} from 'react';
import {View} from 'react-native';

import {AppText, Avatar, Icon, Touchable} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {formatCommentTime} from '../formatCommentTime';
import {FailureActions} from './FailureActions';
import {SyncBadge} from './SyncBadge';

const AVATAR_SIZE = 32;
const REPLY_AVATAR_SIZE = 24;
const TEXT_INDENT = AVATAR_SIZE + spacing.md;
// The first colour is Avatar's default, which the user's own comments have.
const AUTHOR_COLORS = PARTICIPANT_COLORS.slice(1);

function getAuthorColor(authorName) {
  const codeSum = [...authorName].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AUTHOR_COLORS[codeSum % AUTHOR_COLORS.length];
}

export const CommentRow = memo(function CommentRow({
  comment,
  isOwn,
  isFocused,
  canEdit,
  actions,
}) {
  const styles = useStyles();
  const authorName = comment.authorName ?? 'Onshape user';
  const hasPart = comment.partId !== null;
  const content = (
    <>
      <Avatar
        name={authorName}
        color={isOwn ? undefined : getAuthorColor(authorName)}
        size={comment.isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE}
      />
      <View style={styles.body}>
        <CommentHeader comment={comment} authorName={authorName} />
        <AppText>{comment.text}</AppText>
        {hasPart && <PartTag comment={comment} />}
      </View>
    </>
  );

  return (
    <View
      role="listitem"
      style={[
        styles.row,
        comment.isReply && styles.reply,
        isFocused && styles.focused,
      ]}>
      {hasPart ? (
        <Touchable
          accessibilityHint={`Selects ${comment.partName}`}
          onPress={() => actions.showPart(comment)}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {comment.syncState === 'failed' && (
        <FailureActions
          comment={comment}
          canEdit={canEdit}
          actions={actions}
          style={styles.failure}
        />
      )}
    </View>
  );
});

function CommentHeader({comment, authorName}) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.truncated}>
        {authorName}
      </AppText>
      <AppText variant="secondary" color="secondaryLabel" style={styles.time}>
        {formatCommentTime(comment.createdAt)}
      </AppText>
      <SyncBadge syncState={comment.syncState} />
    </View>
  );
}

function PartTag({comment}) {
  const styles = useStyles();
  return (
    <View style={styles.partTag}>
      <Icon name="cube-outline" size={16} color="onComment" />
      <AppText
        variant="secondary"
        color="onComment"
        numberOfLines={1}
        style={[styles.truncated, styles.partName]}>
        {comment.markerNumber} · {comment.partName}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  reply: {marginLeft: spacing.sm + TEXT_INDENT},
  focused: {backgroundColor: colors.inset},
  content: {flexDirection: 'row', gap: spacing.md},
  body: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  truncated: {flexShrink: 1},
  time: {flexGrow: 1, flexShrink: 0, marginHorizontal: spacing.xs},
  partTag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.comment,
  },
  partName: {fontWeight: '600'},
  failure: {marginLeft: TEXT_INDENT},
}));
