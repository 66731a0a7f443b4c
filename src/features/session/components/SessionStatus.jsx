import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Button, FloatingPanel, Icon} from '../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {useIsPaused} from '../hooks/useIsPaused';
import {selectIsShowingSession} from '../state/layoutSelectors';
import {
  followedUserChanged,
  selectFollowedUserId,
  selectParticipants,
} from '../state/sessionSlice';

/** Shows over the scene that the session is paused, or who is being followed. */
export function SessionStatus() {
  const dispatch = useDispatch();
  const isShowingSession = useSelector(selectIsShowingSession);
  const isPaused = useIsPaused();
  const followedUserId = useSelector(selectFollowedUserId);
  const followed = useSelector(selectParticipants).find(
    ({userId}) => userId === followedUserId,
  );

  return (
    <>
      {isShowingSession && isPaused && (
        <StatusPill
          icon="pause-circle-outline"
          color="warning"
          text="Session paused"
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
