import {View} from 'react-native';

import {createThemedStyles, radii} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** One tab in the row at the bottom of a FloatingPanel. */
export function PanelTab({
  title,
  icon,
  isSelected,
  hasBadge = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'label';
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      style={[styles.tab, style]}
      {...props}>
      <View>
        <Icon name={icon} color={color} />
        {hasBadge && <View style={styles.badge} />}
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 48,
    minHeight: 60,
  },
  badge: {
    position: 'absolute',
    top: -1,
    right: -6,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
