import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Button, FloatingPanel, Icon} from '../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {useIsPaused} from '../hooks/useIsPaused';
import {
  selectAwaitedModelLabel,
  selectIsShowingSession,
} from '../state/layoutSelectors';
import {
  followedUserChanged,
  selectFollowedUserId,
  selectIsSecondHostPhone,
  selectParticipants,
} from '../state/sessionSlice';
import {LookAtThisButton} from './LookAtThisButton';

/**
 * Shows over the scene that the session is paused, or who is being followed. Otherwise
 * it offers "Look at this", if `hasView`: a model is placed and on screen.
 */
export function SessionStatus({hasView}) {
  const dispatch = useDispatch();
  const isShowingSession = useSelector(selectIsShowingSession);
  const isPaused = useIsPaused();
  const followedUserId = useSelector(selectFollowedUserId);
  const participants = useSelector(selectParticipants);
  const followed = participants.find(({userId}) => userId === followedUserId);
  const isSecondHostPhone = useSelector(selectIsSecondHostPhone);
  const awaitedLabel = useSelector(selectAwaitedModelLabel);
  const canInvite =
    hasView &&
    isShowingSession &&
    !isPaused &&
    !isSecondHostPhone &&
    participants.length > 1;

  return (
    <>
      {isShowingSession && isPaused && (
        <StatusPill
          icon="pause-circle-outline"
          color="warning"
          text="Session paused"
        />
      )}
      {canInvite && !followed && <LookAtThisButton />}
      {hasView && awaitedLabel && (
        <StatusPill
          icon="account-clock-outline"
          color="secondaryLabel"
          text={`The host is placing ${awaitedLabel}`}
        />
      )}
      {followed && (
        <StatusPill
          icon="eye-outline"
          color={followed.color}
          text={`Following ${followed.displayName}`}>
          <Button
            title="Stop"
            aria-label="Stop following"
            variant="plain"
            isCompact
            onPress={() => dispatch(followedUserChanged(null))}
            style={styles.action}
          />
        </StatusPill>
      )}
    </>
  );
}

function StatusPill({icon, color, text, children}) {
  return (
    <FloatingPanel aria-live="polite" style={styles.pill}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      {children}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  text: {flexShrink: 1},
  action: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
