import {useEffect, useState} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {Icon} from '../../../../components';
import {getEdgeArrow} from '../../../../engine/scene';
import {createThemedStyles, radii} from '../../../../theme';

const ARROW_SIZE = 44;
const EDGE_MARGIN = 34;

/** Points at the framed part while it is outside the uncovered area, given in viewport points. */
export function EdgeArrow({scene, left, top, right, bottom}) {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  const arrow = useSharedValue({x: 0, y: 0, angleRadians: 0});

  useEffect(() => {
    const area = {
      left: left + EDGE_MARGIN,
      top: top + EDGE_MARGIN,
      right: right - EDGE_MARGIN,
      bottom: bottom - EDGE_MARGIN,
    };
    scene.requestFrame();
    return scene.subscribeToFrames(() => {
      const sphere = scene.sceneSelection.getFramedSphere();
      const nextArrow =
        sphere && getEdgeArrow(scene.projectPoint(sphere.center), area);
      if (nextArrow) arrow.set(nextArrow);
      setIsVisible(Boolean(nextArrow));
    });
  }, [arrow, bottom, left, right, scene, top]);

  const positionStyle = useAnimatedStyle(() => {
    const {x, y, angleRadians} = arrow.get();
    return {
      transform: [
        {translateX: x},
        {translateY: y},
        {rotate: `${angleRadians.toFixed(3)}rad`},
      ],
    };
  });

  return (
    isVisible && (
      <Animated.View
        accessible
        role="img"
        aria-label="The selected part is off screen"
        style={[styles.arrow, positionStyle]}>
        <Icon name="arrow-right-thick" size={26} color="onPrimary" />
      </Animated.View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  arrow: {
    position: 'absolute',
    left: -ARROW_SIZE / 2,
    top: -ARROW_SIZE / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 2px 10px rgba(0,0,0,0.35)',
    pointerEvents: 'none',
  },
}));
