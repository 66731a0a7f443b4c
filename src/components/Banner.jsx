import {View} from 'react-native';

import {createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {useVoiceOverAnnouncement} from './useVoiceOverAnnouncement';

const TONES = {
  info: {icon: 'information-outline', color: 'secondaryLabel'},
  positive: {icon: 'check-circle-outline', color: 'positive'},
  warning: {icon: 'alert-outline', color: 'warning'},
  error: {icon: 'alert-circle-outline', color: 'error'},
};

/**
 * An inline message. `action` is `{title, onPress}`. `isAnnounced` makes
 * VoiceOver speak the message when it appears.
 */
export function Banner({
  message,
  tone = 'info',
  icon,
  action,
  isAnnounced = tone === 'error' || tone === 'warning',
  style,
}) {
  const styles = useStyles();
  useVoiceOverAnnouncement(isAnnounced ? message : null);
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon
        name={icon ?? TONES[tone].icon}
        size={18}
        color={TONES[tone].color}
      />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button variant="plain" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  message: {flex: 1, paddingVertical: 10},
  action: {marginRight: -spacing.md},
}));
