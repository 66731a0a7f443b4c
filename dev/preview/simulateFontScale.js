import {useSyncExternalStore} from 'react';
import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

import {getSetting, subscribeToSetting} from './previewSettings';

const getFontScale = () => getSetting('fontScale');
const subscribeToFontScale = listener =>
  subscribeToSetting('fontScale', listener);

function scaleTextProps(props, fontScale) {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(
    fontScale,
    props.maxFontSizeMultiplier ?? Infinity,
  );
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return {...props, style: [props.style, scaledStyle]};
}

function scaleTextOf(component) {
  const renderText = component.render;
  component.render = function ScaledText(props, ref) {
    const fontScale = useSyncExternalStore(subscribeToFontScale, getFontScale);
    return renderText(scaleTextProps(props, fontScale), ref);
  };
}

/**
 * Applies the `fontScale` setting as a phone applies its text size. In
 * react-native-web the scale is always 1 and the props that limit it are
 * ignored. Call it before the first render, so that its Dimensions listener
 * runs before those of the app.
 */
export function simulateFontScale() {
  scaleTextOf(Text);
  scaleTextOf(TextInput);
  Dimensions.get('window').fontScale = getFontScale();
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = getFontScale();
  });
  subscribeToFontScale(() => visualViewport.dispatchEvent(new Event('resize')));
}
