import {View} from 'react-native';

import {AppText, Icon, Touchable} from '../../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../theme';

/** Names a thread's part, with the number of its marker while it has one. */
export function PartChip({thread, onPress}) {
  const styles = useStyles();
  const {markerNumber, partName, resolution} = thread;
  return (
    <Touchable
      aria-label={`Show ${partName}`}
      onPress={onPress}
      style={styles.chip}>
      {resolution ? (
        <Icon name="cube-outline" size={18} color="secondaryLabel" />
      ) : (
        <View style={styles.marker}>
          <AppText
            variant="label"
            color="onComment"
            allowFontScaling={false}
            style={styles.number}>
            {markerNumber}
          </AppText>
        </View>
      )}
      <AppText variant="secondary" numberOfLines={1} style={styles.partName}>
        {partName}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.onComment,
    backgroundColor: colors.comment,
  },
  number: {fontWeight: '700'},
  partName: {flexShrink: 1, fontWeight: '600'},
}));
