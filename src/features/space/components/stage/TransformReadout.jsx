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

function formatTransform(scene) {
  const scale = scene.getPinchScale();
  const angleDegrees = scene.getTwistDegrees();
  return [
    scale && formatScale(snapScale(scale)),
    angleDegrees !== null && `${Math.round(angleDegrees)}°`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Shows the scale during a pinch and the angle during a twist, without React renders. */
export function TransformReadout({scene}) {
  const styles = useStyles();
  const text = useSharedValue('');

  useEffect(
    () => scene.subscribeToFrames(() => text.set(formatTransform(scene))),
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
    width: 144,
    height: 48,
    padding: 0,
    fontFamily: fonts.display,
    fontSize: 22,
    textAlign: 'center',
    color: colors.label,
  },
}));
