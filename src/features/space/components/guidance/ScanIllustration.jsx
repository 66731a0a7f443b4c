import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {createThemedStyles, radii, useTheme} from '../../../../theme';

const SWEEP_DURATION_MS = 3200;

// A grid of dots on a floor in perspective, far row first.
const DOTS = [0, 1, 2, 3].flatMap(row =>
  [-2, -1, 0, 1, 2].map(column => ({
    cx: 100 + column * (17 + row * 3.6),
    cy: 72 + row * 10 + row * row,
    r: 1.3 + row * 0.35,
  })),
);

/** A phone that sweeps over a surface, shown until one is detected. */
export function ScanIllustration() {
  const styles = useStyles();
  const {colors} = useTheme();
  const phaseRadians = useSharedValue(0);

  useEffect(() => {
    const timing = {duration: SWEEP_DURATION_MS, easing: Easing.linear};
    phaseRadians.set(withRepeat(withTiming(2 * Math.PI, timing), -1));
  }, [phaseRadians]);

  const sweepStyle = useAnimatedStyle(() => {
    const sweep = Math.sin(phaseRadians.get());
    return {
      transform: [
        {translateX: 34 * sweep},
        {translateY: 5 * Math.cos(phaseRadians.get())},
        {rotate: `${(8 * sweep).toFixed(2)}deg`},
      ],
    };
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.disc}>
        <Svg width={200} height={200}>
          <Path
            d="M58 62H142L174 124H26Z"
            fill={colors.fill}
            stroke={colors.secondaryLabel}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {DOTS.map(dot => (
            <Circle key={`${dot.cx},${dot.cy}`} fill={colors.label} {...dot} />
          ))}
        </Svg>
        <Animated.View style={[styles.phone, sweepStyle]}>
          <Svg width={44} height={76}>
            <Rect
              x={2}
              y={2}
              width={40}
              height={72}
              rx={9}
              fill={colors.card}
              stroke={colors.label}
              strokeWidth={2.5}
            />
            <Path
              d="M22 26L33 32V44L22 50L11 44V32ZM11 32L22 38L33 32M22 38V50"
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 56,
    pointerEvents: 'none',
  },
  disc: {borderRadius: radii.pill, backgroundColor: colors.scrim},
  phone: {position: 'absolute', left: 78, top: 88},
}));
