import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

// Children are centred in a box of this size, in points.
const BOX_WIDTH = 280;
const BOX_HEIGHT = 120;
const OFF_SCREEN = {x: -BOX_WIDTH, y: -BOX_HEIGHT, isVisible: false};

/**
 * Keeps `children` centred on a world point without React renders.
 * `getWorldPoint` runs every frame, and returns null to hide them.
 */
export function SceneMarker({scene, getWorldPoint, children}) {
  const screenPoint = useSharedValue(OFF_SCREEN);

  useEffect(() => {
    const unsubscribe = scene.subscribeToFrames(() => {
      const worldPoint = getWorldPoint();
      const projection = worldPoint && scene.projectPoint(worldPoint);
      screenPoint.set(projection?.isVisible ? {...projection} : OFF_SCREEN);
    });
    scene.requestFrame();
    return unsubscribe;
  }, [getWorldPoint, scene, screenPoint]);

  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = screenPoint.get();
    return {transform: [{translateX: x}, {translateY: y}]};
  });

  return (
    <Animated.View pointerEvents="box-none" style={[styles.box, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_WIDTH / 2,
    top: -BOX_HEIGHT / 2,
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
