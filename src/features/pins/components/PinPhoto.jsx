import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';

export function PinPhoto({uri, size, style}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="Photo of the pinned spot"
      style={[styles.frame, {width: size, height: size}, style]}>
      {uri === null ? (
        <Icon name="image-off-outline" size={28} color="secondaryLabel" />
      ) : (
        // A cached copy would outlive the pin.
        <Image
          source={uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.badge}>
        <Icon name="pin" size={14} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
