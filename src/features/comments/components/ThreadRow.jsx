import {memo} from 'react';
import {View} from 'react-native';

import {AppText, Button, Icon} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {formatCommentTime} from '../formatCommentTime';
import {CommentRow} from './CommentRow';
import {DeliveryNotice} from './DeliveryNotice';
import {SyncBadge} from './SyncBadge';
import {ThreadReplies} from './ThreadReplies';

/** A thread with its replies and actions. Other props are CommentRow's. */
export const ThreadRow = memo(function ThreadRow({
  thread,
  isFocused,
  actions,
  onShowView,
  ...rowProps
}) {
  const styles = useStyles();
  // A reply whose thread is not listed takes no replies or resolution of its own.
  const isOrphanReply = Boolean(thread.outboxEntry?.threadId);
  return (
    <View role="listitem" style={[styles.row, isFocused && styles.focused]}>
      <CommentRow
        comment={thread}
        onShowView={thread.hasView ? () => onShowView(thread) : null}
        onShowPart={
          thread.partId === null ? null : () => actions.showPart(thread)
        }
        {...rowProps}>
        <ThreadReplies thread={thread} {...rowProps} />
        {(thread.resolution || thread.resolutionEntry) && (
          <ResolutionStatus thread={thread} />
        )}
        {rowProps.canCompose && !isOrphanReply && (
          <ThreadButtons thread={thread} actions={actions} />
        )}
      </CommentRow>
    </View>
  );
});

function describeResolution({resolution, resolutionEntry}) {
  if (resolutionEntry?.syncState === 'failed') {
    const verb = resolutionEntry.isResolved ? 'resolved' : 'reopened';
    return {text: `Not ${verb} yet`, icon: 'progress-check'};
  }
  if (!resolution) {
    return {text: 'Reopened', icon: 'restore'};
  }
  const {resolverName, resolvedAt} = resolution;
  const author = resolverName ? ` by ${resolverName}` : '';
  const time = resolvedAt ? ` · ${formatCommentTime(resolvedAt)}` : '';
  return {
    text: `Resolved${author}${time}`,
    icon: 'check-circle',
    color: 'positive',
  };
}

function ResolutionStatus({thread}) {
  const styles = useStyles();
  const {text, icon, color = 'secondaryLabel'} = describeResolution(thread);
  const {resolutionEntry} = thread;
  return (
    <>
      <View accessible style={styles.status}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="secondary" style={styles.statusText}>
          {text}
        </AppText>
        {resolutionEntry && <SyncBadge entry={resolutionEntry} />}
      </View>
      {resolutionEntry && <DeliveryNotice entry={resolutionEntry} />}
    </>
  );
}

function ThreadButtons({thread, actions}) {
  const styles = useStyles();
  const isOpen = thread.resolution === null;
  const canToggle =
    thread.canResolve && thread.resolutionEntry?.syncState !== 'failed';
  return (
    <View style={styles.buttons}>
      <Button
        title="Reply"
        icon="reply"
        variant="secondary"
        isCompact
        onPress={() => actions.startReply(thread)}
      />
      {canToggle && (
        <Button
          title={isOpen ? 'Resolve' : 'Reopen'}
          leading={
            <Icon
              name={isOpen ? 'check' : 'restore'}
              size={18}
              color={isOpen ? 'positive' : 'label'}
            />
          }
          variant="secondary"
          isCompact
          onPress={() => actions.toggleResolution(thread)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  focused: {backgroundColor: colors.inset},
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  statusText: {flex: 1, marginLeft: 2},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: 6,
  },
}));
