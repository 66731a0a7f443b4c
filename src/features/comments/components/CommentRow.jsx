import {PARTICIPANT_COLORS} from 'dryfit-functions/shared/participantColors';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Avatar,
  FontScaleLimit,
  Icon,
  Touchable,
} from '../../../components';
import {spacing} from '../../../theme';
import {useCadLink} from '../../cadLink';
import {formatCommentTime} from '../formatCommentTime';
import {getAuthorName} from '../getAuthorName';
import {CommentPicture} from './CommentPicture';
import {DeliveryNotice} from './DeliveryNotice';
import {PartChip} from './PartChip';
import {SyncBadge} from './SyncBadge';

const AVATAR_SIZE = 30;
const REPLY_AVATAR_SIZE = 24;
// The first colour is Avatar's default, which the user's own comments have.
const AUTHOR_COLORS = PARTICIPANT_COLORS.slice(1);

function getAuthorColor(authorName) {
  const codeSum = [...authorName].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AUTHOR_COLORS[codeSum % AUTHOR_COLORS.length];
}

/**
 * A comment or a reply, with `children` indented under it. `onShowView` is for a comment
 * with a view, and `onShowPart` for one with an attached part.
 */
export function CommentRow({
  documentId,
  comment,
  isReply = false,
  isVisible,
  canCompose,
  onShowView,
  onShowPart,
  children,
}) {
  const isOwn = useCadLink()?.accountName === comment.authorName;
  const authorName = getAuthorName(comment);
  const {text, outboxEntry, partName} = comment;
  const hasPicture = Boolean(comment.picturePath ?? comment.attachment);
  const isInEdit = typeof outboxEntry?.editDraftText === 'string';
  const message = (
    <>
      <FontScaleLimit surface="panel">
        <View style={styles.header}>
          <View style={styles.byline}>
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              style={styles.author}>
              {authorName}
            </AppText>
            <View style={styles.time}>
              <AppText variant="secondary" color="secondaryLabel">
                {formatCommentTime(comment.createdAt)}
              </AppText>
              {onShowView && <Icon name="cube-scan" size={16} color="link" />}
            </View>
          </View>
          {(!isReply || outboxEntry) && <SyncBadge entry={outboxEntry} />}
        </View>
      </FontScaleLimit>
      {text !== '' && <AppText>{text}</AppText>}
    </>
  );

  return (
    <View style={[styles.row, isReply && styles.reply]}>
      <Avatar
        name={authorName}
        color={isOwn ? undefined : getAuthorColor(authorName)}
        size={isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE}
      />
      <View style={styles.body}>
        {onShowView || onShowPart ? (
          <Touchable
            accessibilityHint={
              onShowView
                ? 'Shows the model as its author saw it'
                : `Selects ${partName}`
            }
            onPress={onShowView ?? onShowPart}>
            {message}
          </Touchable>
        ) : (
          <View accessible>{message}</View>
        )}
        {(hasPicture || onShowPart) && (
          <View style={styles.attachments}>
            {hasPicture && (
              <CommentPicture
                // The list reuses a row for another comment.
                key={comment.id}
                documentId={documentId}
                comment={comment}
                isVisible={isVisible}
              />
            )}
            {onShowPart && <PartChip thread={comment} onPress={onShowPart} />}
          </View>
        )}
        {outboxEntry && !isInEdit && (
          <DeliveryNotice entry={outboxEntry} canEdit={canCompose} />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  reply: {gap: spacing.sm, marginTop: 6},
  body: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  author: {maxWidth: '100%'},
  time: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: 6,
  },
});
