import {useEffect, useImperativeHandle} from 'react';
import {TextInput, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  fonts,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../theme';

const THUMB_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEPS = {increment: 0.1, decrement: -0.1};

// TextInput is the only view whose text can change without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/**
 * A slider from 0 to 1 with a readout. A drag calls `onChange` on every move
 * without rendering, then `onCommit` once. The thumb returns to `value` when
 * `onCommit` resolves to false. `ref.current.showValue(fraction, text)` shows a value
 * that something else is changing, also without rendering.
 */
export function Slider({
  ref,
  label,
  value,
  formatValue,
  onChange,
  onCommit,
  disabled = false,
  readoutWidth = 52,
  style,
}) {
  const styles = useStyles();
  const valueText = formatValue(value);
  const trackWidth = useSharedValue(0);
  const displayed = useSharedValue({fraction: value, text: valueText});

  useEffect(() => {
    displayed.set({fraction: value, text: valueText});
  }, [displayed, value, valueText]);

  useImperativeHandle(ref, () => ({
    showValue: (fraction, text) => displayed.set({fraction, text}),
  }));

  function getFraction(event) {
    return clamp((event.x - THUMB_SIZE / 2) / trackWidth.get(), 0, 1);
  }

  function handleMove(event) {
    const fraction = getFraction(event);
    displayed.set({fraction, text: formatValue(fraction)});
    onChange?.(fraction);
  }

  async function handleRelease(event) {
    if ((await onCommit(getFraction(event))) === false) {
      displayed.set({fraction: value, text: valueText});
    }
  }

  function handleAccessibilityAction({nativeEvent}) {
    if (!disabled) {
      const step = ACCESSIBILITY_STEPS[nativeEvent.actionName];
      onCommit(clamp(value + step, 0, 1));
    }
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .minDistance(0)
    .onBegin(handleMove)
    .onUpdate(handleMove)
    .onFinalize(handleRelease);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: displayed.get().fraction}],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: displayed.get().fraction * trackWidth.get()}],
  }));
  const readoutProps = useAnimatedProps(() => ({text: displayed.get().text}));

  return (
    <View style={[styles.row, disabled && styles.disabled, style]}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(value * 100)}
          aria-valuetext={valueText}
          accessibilityActions={disabled ? [] : ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({nativeEvent}) =>
            trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)
          }
          style={styles.target}>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <AnimatedTextInput
        aria-hidden
        readOnly
        defaultValue={valueText}
        animatedProps={readoutProps}
        maxFontSizeMultiplier={1.2}
        style={[styles.readout, {width: readoutWidth}]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  disabled: {opacity: 0.4},
  target: {flex: 1, justifyContent: 'center', height: TOUCH_TARGET_SIZE},
  track: {
    height: 4,
    marginHorizontal: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: colors.primary},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 4px rgba(0,0,0,0.35)',
  },
  readout: {
    padding: 0,
    fontFamily: fonts.display,
    fontSize: 18,
    textAlign: 'right',
    color: colors.label,
    pointerEvents: 'none',
  },
}));
