import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Button, FloatingPanel, Icon} from '../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {useIsPaused} from '../hooks/useIsPaused';
import {
  followedUserChanged,
  selectFollowedUserId,
  selectParticipants,
} from '../state/sessionSlice';

// In points: clear of the Space screen's top bar and tool rail.
const TOP_OFFSET = 60;
const RIGHT_OFFSET = 68;

/** Says over the scene that the session is paused, or who is being followed. */
export function SessionStatus() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isPaused = useIsPaused();
  const followedUserId = useSelector(selectFollowedUserId);
  const followed = useSelector(selectParticipants).find(
    ({userId}) => userId === followedUserId,
  );
  const position = {
    top: insets.top + TOP_OFFSET,
    left: insets.left + spacing.md,
    right: insets.right + RIGHT_OFFSET,
  };

  return (
    <View style={[styles.area, position]}>
      {isPaused && (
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
    </View>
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
  area: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  text: {flexShrink: 1},
  action: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
