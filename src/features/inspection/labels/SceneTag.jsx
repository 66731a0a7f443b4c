import {useEffect, useId, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {listControlBounds} from '../../../components';
import {
  listPrecedingBounds,
  removeLabelBounds,
  setLabelBounds,
} from './labelBounds';
import {layoutLabels} from './layoutLabels';

const OFF_SCREEN = {left: -1000, top: -1000};
// A tag has no leader line, so each slot adjoins its point. Annotations prefer the row above.
const SLOTS = [1, -1].flatMap(row =>
  [0, 0.6, -0.6].map(column => ({row, column})),
);

/**
 * Keeps `children` beside a world point, clear of the controls, the annotations' labels
 * and earlier tags. They are hidden if there is no room or `getWorldPoint` returns null.
 */
export function SceneTag({scene, getWorldPoint, children}) {
  const id = useId();
  const position = useSharedValue(OFF_SCREEN);
  const [{width, height}, setSize] = useState({width: 0, height: 0});

  useEffect(() => () => removeLabelBounds(id), [id]);

  useEffect(() => {
    let layout = [];
    const unsubscribe = scene.subscribeToFrames(() => {
      const worldPoint = getWorldPoint();
      const point = worldPoint && scene.projectPoint(worldPoint);
      const labels = point?.isVisible
        ? [{key: id, x: point.x, y: point.y, width, height}]
        : [];
      layout = layoutLabels(labels, {
        area: scene.getUncoveredArea(),
        obstacles: [...listControlBounds(), ...listPrecedingBounds(id)],
        previousLayout: layout,
        slots: SLOTS,
      });
      setLabelBounds(id, layout);
      const {left, top} = layout[0] ?? OFF_SCREEN;
      position.set({left, top});
    });
    scene.requestFrame();
    return unsubscribe;
  }, [getWorldPoint, height, id, position, scene, width]);

  const positionStyle = useAnimatedStyle(() => {
    const {left, top} = position.get();
    return {transform: [{translateX: left}, {translateY: top}]};
  });

  return (
    <Animated.View
      pointerEvents="none"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.tag, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tag: {position: 'absolute', left: 0, top: 0},
});
