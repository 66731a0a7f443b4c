import {useState} from 'react';
import {View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {createThemedStyles, radii, spacing} from '../../../../theme';

const SCROLLBAR_WIDTH = 3;
const MIN_THUMB_HEIGHT = 10;

/**
 * Shows whole rows of a tool's list: at least `reservedRowCount`, and more if the
 * panel has spare height. A list with further rows has a permanent scrollbar, because
 * the system's shows only during a scroll. `renderList` receives the list's scroll props.
 */
export function RowViewport({
  rowCount,
  rowHeight,
  reservedRowCount,
  renderList,
  ...props
}) {
  const styles = useStyles();
  const scrollY = useSharedValue(0);
  const [layoutHeight, setLayoutHeight] = useState(0);
  const visibleRowCount = Math.max(
    reservedRowCount,
    Math.floor(layoutHeight / rowHeight),
  );
  const height = visibleRowCount * rowHeight;
  return (
    <View
      onLayout={event => setLayoutHeight(event.nativeEvent.layout.height)}
      style={[styles.container, {minHeight: reservedRowCount * rowHeight}]}
      {...props}>
      <View style={[styles.viewport, {height}]}>
        {renderList({
          alwaysBounceVertical: false,
          showsVerticalScrollIndicator: false,
          snapToInterval: rowHeight,
          scrollEventThrottle: 16,
          onScroll: event => scrollY.set(event.nativeEvent.contentOffset.y),
        })}
        {rowCount > visibleRowCount && (
          <Scrollbar
            scrollY={scrollY}
            height={height}
            contentHeight={rowCount * rowHeight}
          />
        )}
      </View>
    </View>
  );
}

function Scrollbar({scrollY, height, contentHeight}) {
  const styles = useStyles();
  const trackHeight = height - 2 * spacing.xs;
  const thumbHeight = Math.max(
    MIN_THUMB_HEIGHT,
    (trackHeight * height) / contentHeight,
  );
  const positionStyle = useAnimatedStyle(() => {
    const fraction = clamp(scrollY.get() / (contentHeight - height), 0, 1);
    return {transform: [{translateY: fraction * (trackHeight - thumbHeight)}]};
  });
  return (
    <View style={[styles.track, {height: trackHeight}]}>
      <Animated.View
        style={[styles.thumb, {height: thumbHeight}, positionStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flexGrow: 1},
  // Out of the flow, so that the measured height does not depend on itself.
  viewport: {position: 'absolute', top: 0, left: 0, right: 0},
  track: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: SCROLLBAR_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  thumb: {borderRadius: radii.pill, backgroundColor: colors.label},
}));
