import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, Button} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIsOnline} from '../../../services';
import {spacing} from '../../../theme';
import {needsWriteAccess, selectOutbox} from '../commentsSlice';
import {useEntryActions} from '../hooks/useEntryActions';
import {findDelayingEntry, isBlockedByThread} from '../outbox/blockingEntries';
import {isLeaseError} from '../outbox/getRetryDelayMs';

const BLOCKED_TEXT = 'This is sent once its comment has reached Onshape.';
const DELAY_TEXTS_BY_ERROR_CODE = {
  'cad/rate-limited':
    'Onshape has asked Dryfit to wait. This will be sent automatically.',
  'comment/lease-held':
    'Onshape hasn’t confirmed the last send. Dryfit waits up to 5 minutes, so that nothing arrives twice.',
};

function formatReason({type, syncState}, {errorCode}) {
  const reason =
    (syncState === 'pending' && DELAY_TEXTS_BY_ERROR_CODE[errorCode]) ||
    getErrorMessage({code: errorCode});
  return type === 'picture' ? `The picture isn’t sent yet. ${reason}` : reason;
}

function getMainAction(entry, delayingEntry, actions) {
  if (entry.syncState === 'pending') {
    const isLeaseHeld = isLeaseError({code: delayingEntry.errorCode});
    return {
      title: isLeaseHeld ? 'Check now' : 'Send now',
      onPress: actions.skipRetryDelay,
    };
  }
  if (needsWriteAccess(entry)) {
    return {title: 'Allow', onPress: actions.allowWriteAccess};
  }
  if (entry.errorCode === 'comment/deleted') {
    return {title: 'Send as new', onPress: actions.sendAsNewThread};
  }
  return {title: 'Retry', onPress: actions.retryEntry};
}

/**
 * Why an outbox entry is delayed or has failed, and what to do with it. `canEdit`
 * requires a free composer. `isStandalone` offers Copy and Discard in every state.
 */
export function DeliveryNotice({entry, canEdit = false, isStandalone = false}) {
  const actions = useEntryActions(entry);
  const isOnline = useIsOnline();
  const outbox = useSelector(selectOutbox);
  const isBlocked = isBlockedByThread(entry, outbox);
  const hasFailed = entry.syncState === 'failed';
  const delayingEntry =
    isOnline && !isBlocked && findDelayingEntry(entry, outbox);
  const hasReason = hasFailed || Boolean(delayingEntry);
  const hasText = entry.type === 'comment';
  const isError = hasFailed && !needsWriteAccess(entry);

  return (
    <>
      {(hasReason || isBlocked) && (
        <AppText
          variant="secondary"
          color={isError ? 'error' : 'secondaryLabel'}
          style={styles.reason}>
          {isBlocked
            ? BLOCKED_TEXT
            : formatReason(entry, hasFailed ? entry : delayingEntry)}
        </AppText>
      )}
      {(hasReason || isStandalone) && (
        <View style={styles.buttons}>
          {hasReason && (
            <Button
              variant="tinted"
              isCompact
              {...getMainAction(entry, delayingEntry, actions)}
            />
          )}
          {canEdit && hasFailed && hasText && (
            <Button
              title="Edit"
              variant="secondary"
              isCompact
              onPress={actions.editText}
            />
          )}
          {isStandalone && hasText && (
            <Button
              title="Copy"
              variant="secondary"
              isCompact
              onPress={actions.copyText}
            />
          )}
          {(hasFailed || isStandalone) && (
            <Button
              title="Discard"
              variant="destructive"
              isCompact
              onPress={actions.discardEntry}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: {marginTop: spacing.xs},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
