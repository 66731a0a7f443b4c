import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {createThemedStyles} from '../theme';

/** A pulsing block that stands in for loading content. `style` sizes it. */
export function Skeleton({style}) {
  const styles = useStyles();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {borderRadius: 6, backgroundColor: colors.inset},
}));
