import {useEffect} from 'react';
import {TextInput} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {createThemedStyles, fonts, radii} from '../../../../theme';
import {formatScale} from '../../../preferences';
import {snapScale} from '../../scales';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Shows the scale during a pinch, without React renders. */
export function PinchReadout({scene}) {
  const styles = useStyles();
  const text = useSharedValue('');

  useEffect(
    () =>
      scene.subscribeToFrames(() => {
        const scale = scene.getPinchScale();
        text.set(scale ? formatScale(snapScale(scale)) : '');
      }),
    [scene, text],
  );

  const textProps = useAnimatedProps(() => ({text: text.get()}));
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: text.get() ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[styles.pill, visibilityStyle]}>
      <AnimatedTextInput
        readOnly
        allowFontScaling={false}
        animatedProps={textProps}
        style={styles.text}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    top: '20%',
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.floatingPanel,
    pointerEvents: 'none',
  },
  text: {
    width: 96,
    height: 48,
    padding: 0,
    fontFamily: fonts.display,
    fontSize: 22,
    textAlign: 'center',
    color: colors.label,
  },
}));
