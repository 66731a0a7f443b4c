import {createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** `isPrimary` gives a main action the colours of a selected chip. */
export function Chip({
  title,
  icon,
  isSelected = false,
  isPrimary = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const isFilled = isSelected || isPrimary;
  const color = isFilled ? 'onPrimary' : 'label';
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      style={[styles.chip, isFilled && styles.filled, style]}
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

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  filled: {backgroundColor: colors.primary},
  title: {flexShrink: 1, fontSize: 14},
}));
