import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useSheetLayout} from '../../../../components';
import {useServices} from '../../../../services';
import {createThemedStyles, MOTION_DURATION_MS} from '../../../../theme';
import {EdgeArrow} from './EdgeArrow';
import {GestureSurface} from './GestureSurface';
import {PinchReadout} from './PinchReadout';
import {SceneCanvas} from './SceneCanvas';

const TOP_BAR_HEIGHT = 52;
const TOOL_RAIL_WIDTH = 48;
// A model stands on the point that the camera aims at, so it is above centre.
const MODEL_CENTER_FRACTION = 0.47;

/**
 * Returns the `shift` that centres the stage beside an open sheet, and the
 * `uncoveredArea` in the stage's own coordinates.
 */
function useStageLayout({isSheetOpen, controlsHeight}) {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sheet = useSheetLayout();
  const shift = {x: 0, y: 0};
  const area = {
    left: insets.left,
    top: insets.top + TOP_BAR_HEIGHT,
    right: width - insets.right,
    bottom: height - insets.bottom,
  };
  if (!isSheetOpen) {
    area.right -= TOOL_RAIL_WIDTH;
    area.bottom -= controlsHeight;
  } else if (sheet.isLandscape) {
    area.left = sheet.left + sheet.width;
    shift.x = (area.left + area.right - width) / 2;
  } else {
    area.bottom = height - sheet.height;
    shift.y = (area.top + area.bottom) / 2 - height * MODEL_CENTER_FRACTION;
  }
  const uncoveredArea = {
    left: area.left - shift.x,
    top: area.top - shift.y,
    right: area.right - shift.x,
    bottom: area.bottom - shift.y,
  };
  return {shift, uncoveredArea};
}

/**
 * The camera image, the models and `children` that mark points on them. They
 * move as one, so they stay aligned. The camera stays mounted under the 3D view,
 * because Android loses the room, and can crash, when AR restarts.
 */
export function SpaceStage({
  scene,
  controller,
  viewMode,
  hasCamera,
  isSheetOpen,
  controlsHeight,
  children,
}) {
  const styles = useStyles();
  const {CameraView} = useServices().tracking;
  const {shift, uncoveredArea} = useStageLayout({isSheetOpen, controlsHeight});
  const {x: shiftX, y: shiftY} = shift;
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(shiftX, {duration: MOTION_DURATION_MS})},
      {translateY: withTiming(shiftY, {duration: MOTION_DURATION_MS})},
    ],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, shiftStyle]}>
      {hasCamera && <CameraView />}
      {viewMode === '3d' && <View style={styles.backdrop} />}
      <SceneCanvas scene={scene} />
      <GestureSurface
        controller={controller}
        label={viewMode === 'ar' ? 'Room view' : '3D view'}
      />
      {children}
      {viewMode === 'ar' && <EdgeArrow scene={scene} {...uncoveredArea} />}
      <PinchReadout scene={scene} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.card},
}));
