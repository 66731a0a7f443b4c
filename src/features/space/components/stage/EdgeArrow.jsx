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
const TOOL_RAIL_WIDTH = 54;
const PART_CARD_HEIGHT = 70;

function getArrowArea({left, top, right, bottom}, isSheetOpen) {
  return {
    left: left + EDGE_MARGIN,
    top: top + EDGE_MARGIN,
    right: right - EDGE_MARGIN - (isSheetOpen ? 0 : TOOL_RAIL_WIDTH),
    bottom: bottom - EDGE_MARGIN - (isSheetOpen ? 0 : PART_CARD_HEIGHT),
  };
}

/** Points at the framed part while it is off screen or under the controls. */
export function EdgeArrow({scene, isSheetOpen}) {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  const arrow = useSharedValue({x: 0, y: 0, angleRadians: 0});

  useEffect(() => {
    scene.requestFrame();
    return scene.subscribeToFrames(() => {
      const sphere = scene.getFramedSphere();
      const area = getArrowArea(scene.getUncoveredArea(), isSheetOpen);
      const nextArrow =
        sphere && getEdgeArrow(scene.projectPoint(sphere.center), area);
      if (nextArrow) {
        arrow.set(nextArrow);
      }
      setIsVisible(Boolean(nextArrow));
    });
  }, [arrow, isSheetOpen, scene]);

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
