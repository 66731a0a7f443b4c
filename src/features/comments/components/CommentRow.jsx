import {PARTICIPANT_COLORS} from 'dryfit-functions/shared/participantColors';
import {StyleSheet, View} from 'react-native';

import {AppText, Avatar, Touchable} from '../../../components';
import {spacing} from '../../../theme';
import {useCadLink} from '../../cadLink';
import {formatCommentTime} from '../formatCommentTime';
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
 * A comment or a reply, with `children` indented under it. `onPress` is for a comment
 * with an attached part.
 */
export function CommentRow({
  documentId,
  comment,
  isReply = false,
  isVisible,
  canCompose,
  onPress,
  children,
}) {
  const isOwn = useCadLink()?.accountName === comment.authorName;
  const authorName = comment.authorName ?? 'Onshape user';
  const {text, outboxEntry, partName} = comment;
  const hasPicture = Boolean(comment.picturePath ?? comment.attachment);
  const isInEdit = typeof outboxEntry?.editDraftText === 'string';
  const message = (
    <>
      <View style={styles.header}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.author}>
          {authorName}
        </AppText>
        <AppText variant="secondary" color="secondaryLabel" style={styles.time}>
          {formatCommentTime(comment.createdAt)}
        </AppText>
        {(!isReply || outboxEntry) && <SyncBadge entry={outboxEntry} />}
      </View>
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
        {onPress ? (
          <Touchable
            accessibilityHint={`Selects ${partName}`}
            onPress={onPress}>
            {message}
          </Touchable>
        ) : (
          <View accessible>{message}</View>
        )}
        {(hasPicture || onPress) && (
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
            {onPress && <PartChip thread={comment} onPress={onPress} />}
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
  author: {flexShrink: 1},
  time: {flexGrow: 1, flexShrink: 0, marginHorizontal: spacing.xs},
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: 6,
  },
});
