import {StyleSheet} from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {AppText} from '../../../../components';
import {lightColors, studioColors} from '../../../../theme';
import {VIEW_TITLES} from './viewTitles';

export const CUBE_SIDE_POINTS = 48;

// A view cannot be scaled to zero on Android, whose matrix must decompose.
const MIN_VISIBLE_FACING = 0.02;
const SHADE_COLORS = [studioColors.at(-1), lightColors.card];

/** Draws one CubeFace of the shared value `faces`. */
export function CubeFace({faces, viewName, isPressed}) {
  const tiltStyle = useAnimatedStyle(() => {
    const {x, y, facing, tiltRadians} = faces.get()[viewName];
    return {
      opacity: facing > MIN_VISIBLE_FACING ? 1 : 0,
      transform: [
        {translateX: x * CUBE_SIDE_POINTS},
        {translateY: y * CUBE_SIDE_POINTS},
        {rotate: `${tiltRadians.toFixed(4)}rad`},
        {scaleX: Math.max(facing, MIN_VISIBLE_FACING)},
      ],
    };
  });
  const spinStyle = useAnimatedStyle(() => {
    const {x, y, facing, spinRadians} = faces.get()[viewName];
    // The light comes from above, in front and to the left.
    const brightness = 0.8 * facing - 1.5 * y - 0.3 * x;
    return {
      backgroundColor: interpolateColor(brightness, [0, 1], SHADE_COLORS),
      transform: [{rotate: `${spinRadians.toFixed(4)}rad`}],
    };
  });

  return (
    <Animated.View style={[styles.frame, tiltStyle]}>
      <Animated.View style={[styles.face, spinStyle]}>
        <AppText
          variant="label"
          color={lightColors.label}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.title, isPressed && styles.pressed]}>
          {VIEW_TITLES[viewName]}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', pointerEvents: 'none'},
  // The borders of neighbouring faces overlap to form one edge.
  face: {
    width: CUBE_SIDE_POINTS + 1,
    height: CUBE_SIDE_POINTS + 1,
    borderWidth: 1,
    borderRadius: 1,
    borderColor: lightColors.secondaryLabel,
  },
  title: {
    fontSize: 12,
    fontWeight: '600',
    lineHeight: CUBE_SIDE_POINTS - 1,
    textAlign: 'center',
  },
  pressed: {backgroundColor: lightColors.primary},
});
