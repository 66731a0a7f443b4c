import {clamp} from 'es-toolkit';
import {Image} from 'expo-image';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Svg} from 'react-native-svg';

import {isStrokeVisible} from './strokePaths';
import {SvgStrokes} from './SvgStrokes';

/** `onChange` receives the unfinished Stroke, and null after `onStroke`. */
function createStrokeGesture({brush, crop, scale, onChange, onStroke}) {
  const stroke = {...brush, points: []};

  function addPoint({x, y}) {
    const point = {
      x: crop.left + clamp(x / scale, 0, crop.width),
      y: crop.top + clamp(y / scale, 0, crop.height),
    };
    stroke.points = [...stroke.points, point];
    onChange({...stroke});
  }

  function finishStroke() {
    if (stroke.points.length > 0 && isStrokeVisible(stroke)) {
      onStroke({...stroke});
    }
    stroke.points = [];
    onChange(null);
  }

  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(0)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);
}

/**
 * Shows `pictureUri`, the `crop` of a viewport, at `scale` under its `strokes`. A finger
 * draws with `brush`, which is `{tool, color}`.
 */
export function DrawingCanvas({
  pictureUri,
  crop,
  scale,
  strokes,
  brush,
  onStroke,
}) {
  const [activeStroke, setActiveStroke] = useState(null);
  const gesture = useMemo(
    () =>
      createStrokeGesture({
        brush,
        crop,
        scale,
        onChange: setActiveStroke,
        onStroke,
      }),
    [brush, crop, onStroke, scale],
  );
  const source = useMemo(() => ({uri: pictureUri}), [pictureUri]);
  const size = {width: crop.width * scale, height: crop.height * scale};

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label="The picture to draw on"
        style={size}>
        <View style={styles.content}>
          <Image
            source={source}
            contentFit="fill"
            cachePolicy="none"
            alt=""
            style={StyleSheet.absoluteFill}
          />
          <Svg
            {...size}
            viewBox={`${crop.left} ${crop.top} ${crop.width} ${crop.height}`}
            style={StyleSheet.absoluteFill}>
            <SvgStrokes strokes={strokes} />
            {activeStroke && <SvgStrokes strokes={[activeStroke]} />}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({content: {flex: 1, pointerEvents: 'none'}});
