import {ActivityIndicator, StyleSheet} from 'react-native';

import {radii, spacing, TOUCH_TARGET_SIZE, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_TOKENS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'fill', foreground: 'label'},
  tinted: {background: 'primaryTint', foreground: 'link'},
  destructive: {background: 'fill', foreground: 'error'},
  plain: {foreground: 'link'},
};

/** `color` overrides the variant's text colour token. */
export function Button({
  title,
  variant = 'primary',
  color = VARIANT_TOKENS[variant].foreground,
  icon,
  leading,
  trailingIcon,
  isLoading = false,
  isCompact = false,
  disabled = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLoading && styles.loading,
        {backgroundColor: colors[VARIANT_TOKENS[variant].background]},
        style,
      ]}
      {...props}>
      {isLoading ? <ActivityIndicator color={colors[color]} /> : leading}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={isCompact ? 1.3 : 1.5}
        style={[styles.title, isCompact && styles.compactTitle]}>
        {title}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  loading: {opacity: 0.85},
  title: {flexShrink: 1, fontSize: 16, textAlign: 'center'},
  compactTitle: {fontSize: 14},
});
