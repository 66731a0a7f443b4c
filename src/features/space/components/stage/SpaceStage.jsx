import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {FontScaleLimit} from '../../../../components';
import {useServices} from '../../../../services';
import {darkColors, MOTION_DURATION_MS} from '../../../../theme';
import {useStageLayout} from '../../hooks/useStageLayout';
import {GestureSurface} from './GestureSurface';
import {LocatorMarker} from './LocatorMarker';
import {TransformReadout} from './TransformReadout';
import {SceneCanvas} from './SceneCanvas';
import {StudioBackdrop} from './StudioBackdrop';

const LEFT_FADE = {
  colors: [darkColors.card, `${darkColors.card}00`],
  start: {x: 0, y: 0},
  end: {x: 1, y: 0},
};
const BOTTOM_FADE = {...LEFT_FADE, start: {x: 0, y: 1}, end: {x: 0, y: 0}};

/**
 * The camera image, the models and `children` that mark points on them. They
 * move as one, so they stay aligned. The camera stays mounted under the 3D view,
 * because Android loses the room, and can crash, when AR restarts.
 */
export function SpaceStage({
  scene,
  controller,
  viewMode,
  cameraAccess,
  sheetName,
  panelName,
  isDockReplaced,
  toolsSize,
  children,
}) {
  const {CameraView} = useServices().tracking;
  const {x: shiftX, y: shiftY} = useStageLayout({
    scene,
    viewMode,
    sheetName,
    panelName,
    isDockReplaced,
    toolsSize,
  });
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(shiftX, {duration: MOTION_DURATION_MS})},
      {translateY: withTiming(shiftY, {duration: MOTION_DURATION_MS})},
    ],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, shiftStyle]}>
      {cameraAccess === 'granted' && <CameraView />}
      {/* A shifted image ends under a translucent panel. */}
      {shiftX > 0 && <LinearGradient {...LEFT_FADE} style={styles.leftFade} />}
      {shiftY < 0 && sheetName === null && (
        <LinearGradient {...BOTTOM_FADE} style={styles.bottomFade} />
      )}
      {viewMode === '3d' && <StudioBackdrop />}
      {/* Under iOS's permission alert, a new canvas would block JavaScript. */}
      {cameraAccess !== 'checking' && <SceneCanvas scene={scene} />}
      <GestureSurface
        controller={controller}
        label={viewMode === 'ar' ? 'Room view' : '3D view'}
      />
      <LocatorMarker scene={scene} isSheetOpen={sheetName !== null} />
      <FontScaleLimit surface="panel">{children}</FontScaleLimit>
      <TransformReadout scene={scene} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bottomFade: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 160},
  leftFade: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 160},
});
