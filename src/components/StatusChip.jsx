import {StyleSheet, View} from 'react-native';

import {spacing, TOUCH_TARGET_SIZE} from '../theme';
import {AppText} from './AppText';
import {FloatingPanel} from './FloatingPanel';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 36;

/**
 * Names a state of the model over the camera image. With `onPress` it is a
 * button, whose effect `actionTitle` or `actionIcon` shows.
 */
export function StatusChip({
  title,
  icon,
  iconColor = 'label',
  actionTitle,
  actionIcon,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container accessible aria-label={title} style={styles.target} {...props}>
      <FloatingPanel style={styles.chip}>
        <Icon name={icon} size={18} color={iconColor} />
        <ChipText numberOfLines={2} style={styles.title}>
          {title}
        </ChipText>
        {actionTitle && <ChipText color="link">{actionTitle}</ChipText>}
        {actionIcon && (
          <Icon name={actionIcon} size={16} color="secondaryLabel" />
        )}
      </FloatingPanel>
    </Container>
  );
}

function ChipText({style, ...props}) {
  return (
    <AppText variant="bodyStrong" style={[styles.text, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: {flexShrink: 0, fontSize: 14, lineHeight: 18},
  title: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
