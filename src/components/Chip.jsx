import {StyleSheet} from 'react-native';

import {radii, spacing, TOUCH_TARGET_SIZE, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_TOKENS = {
  choice: {
    plain: {background: 'fill', foreground: 'label'},
    filled: {background: 'primary', foreground: 'onPrimary'},
  },
  filter: {
    plain: {background: 'field', foreground: 'label'},
    filled: {background: 'label', foreground: 'card'},
  },
};

/** `isPrimary` gives a main action the colours of a selected chip. */
export function Chip({
  title,
  icon,
  variant = 'choice',
  isSelected = false,
  isPrimary = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const isFilled = isSelected || isPrimary;
  const {background, foreground: color} =
    VARIANT_TOKENS[variant][isFilled ? 'filled' : 'plain'];
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      style={[styles.chip, {backgroundColor: colors[background]}, style]}
      {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  title: {flexShrink: 1, fontSize: 14},
});
