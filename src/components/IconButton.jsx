import {createThemedStyles, radii, TOUCH_TARGET_SIZE} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round button. `label` is what a screen reader says. */
export function IconButton({
  icon,
  iconSize,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'label',
  isActive,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      style={[styles.button, styles[variant], style]}
      {...props}>
      <Icon name={icon} size={iconSize} color={isActive ? 'primary' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
  },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  floating: {
    backgroundColor: colors.floatingPanel,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
  },
  inset: {backgroundColor: colors.inset},
  primary: {backgroundColor: colors.primary},
}));
