import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createThemedStyles, radii, TOUCH_TARGET_SIZE} from '../theme';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 18;

export function Toggle({label, value, onValueChange, disabled}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE},
  track: {
    width: 46,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: {backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
  },
}));
