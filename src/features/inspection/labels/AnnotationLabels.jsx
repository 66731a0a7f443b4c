import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {AppText, subscribeToControlBounds} from '../../../components';
import {setAnnotationBounds} from './labelBounds';
import {getLeaderEnd} from './layoutLabels';
import {
  getLabelWidth,
  LABEL_STYLE,
  layoutSceneLabels,
} from './layoutSceneLabels';

// A leader is a view of this length in points, which a transform scales.
const LEADER_BASE_LENGTH = 20;
const OFF_SCREEN = {
  left: -1000,
  top: -1000,
  x: -1000,
  y: -1000,
  leaderScale: 1,
  leaderRadians: 0,
};

function getLabelPosition(label) {
  const {x, y, left, top} = label;
  const end = getLeaderEnd(label);
  return {
    left,
    top,
    x,
    y,
    leaderScale: Math.hypot(end.x - x, end.y - y) / LEADER_BASE_LENGTH,
    leaderRadians: Math.atan2(end.y - y, end.x - x),
  };
}

/** The labels of `annotations`. They follow each frame of `scene` without a React render. */
export function AnnotationLabels({scene, annotations}) {
  const positions = useSharedValue([]);

  useEffect(() => {
    if (annotations.length === 0) {
      return;
    }
    let layout = [];
    function updatePositions() {
      layout = layoutSceneLabels(scene, annotations, layout);
      setAnnotationBounds(layout);
      const nextPositions = annotations.map(() => null);
      for (const label of layout) {
        nextPositions[label.key] = getLabelPosition(label);
      }
      positions.set(nextPositions);
    }
    updatePositions();
    const unsubscribeFromFrames = scene.subscribeToFrames(updatePositions);
    const unsubscribeFromControls = subscribeToControlBounds(() =>
      scene.requestFrame(),
    );
    return () => {
      unsubscribeFromFrames();
      unsubscribeFromControls();
      setAnnotationBounds([]);
    };
  }, [annotations, positions, scene]);

  const indices = annotations.flatMap(({label}, index) => (label ? index : []));
  return (
    <>
      {indices.map(index => (
        <Leader key={index} positions={positions} index={index} />
      ))}
      {indices.map(index => (
        <Label
          key={index}
          positions={positions}
          index={index}
          annotation={annotations[index]}
        />
      ))}
    </>
  );
}

function Leader({positions, index}) {
  const positionStyle = useAnimatedStyle(() => {
    const position = positions.get()[index] ?? OFF_SCREEN;
    return {
      transform: [
        {translateX: position.x},
        {translateY: position.y},
        {rotate: `${position.leaderRadians.toFixed(3)}rad`},
        {scaleX: position.leaderScale},
      ],
    };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[styles.leader, positionStyle]}
    />
  );
}

function Label({positions, index, annotation: {label, color}}) {
  const positionStyle = useAnimatedStyle(() => {
    const {left, top} = positions.get()[index] ?? OFF_SCREEN;
    return {transform: [{translateX: left}, {translateY: top}]};
  });
  return (
    <Animated.View
      role="note"
      pointerEvents="none"
      style={[
        styles.label,
        {width: getLabelWidth(label), backgroundColor: color},
        positionStyle,
      ]}>
      <AppText
        variant="readout"
        color={LABEL_STYLE.inkColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.text}>
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  leader: {
    position: 'absolute',
    left: 0,
    top: -0.5,
    width: LEADER_BASE_LENGTH,
    height: 1,
    transformOrigin: 'left',
    backgroundColor: LABEL_STYLE.inkColor,
  },
  label: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    height: LABEL_STYLE.height,
    borderWidth: 1,
    borderRadius: LABEL_STYLE.radius,
    borderColor: LABEL_STYLE.inkColor,
  },
  text: {fontSize: LABEL_STYLE.fontSize, lineHeight: 22},
});
