import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {createStageGesture} from './createStageGesture';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** Takes every touch on the scene. It must stay mounted: on iOS, Viro strips the recognisers of a removed view. */
export const GestureSurface = memo(function GestureSurface({
  controller,
  label,
}) {
  const gesture = useMemo(() => createStageGesture(controller), [controller]);

  function tapCenter() {
    const {width, height} = controller.scene.getViewport();
    controller.handleTap({x: width / 2, y: height / 2});
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={label}
        accessibilityHint="Places or selects at the centre of the screen"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={tapCenter}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
