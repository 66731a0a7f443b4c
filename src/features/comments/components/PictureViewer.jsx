import {Image} from 'expo-image';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, IconButton, ModalLayer} from '../../../components';
import {darkColors, radii, spacing, ThemeProvider} from '../../../theme';

const MAX_ZOOM_SCALE = 5;
const DOUBLE_TAP_ZOOM_SCALE = 2.5;

/** A picture on the full screen. It is open while mounted. */
export function PictureViewer({uri, caption, onClose}) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label="Picture" onClose={onClose}>
      <ThemeProvider scheme="dark">
        {/* On Android a Modal is outside the app's root view. */}
        <GestureHandlerRootView style={styles.backdrop}>
          <ZoomableImage uri={uri} />
          <View style={[styles.overlay, insets]}>
            <IconButton
              icon="close"
              label="Close picture"
              variant="inset"
              onPress={onClose}
              style={styles.closeButton}
            />
            {Boolean(caption) && (
              <View style={styles.caption}>
                <AppText numberOfLines={3}>{caption}</AppText>
              </View>
            )}
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ModalLayer>
  );
}

function ZoomableImage({uri}) {
  const {width, height} = useWindowDimensions();
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});

  function setZoom(scale, x, y) {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    zoom.set({scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)});
  }

  /** Keeps the picture's point at (`screenX`, `screenY`) there. */
  function zoomAboutPoint(requestedScale, screenX, screenY) {
    'worklet';
    const {scale, x, y} = zoom.get();
    const nextScale = clamp(requestedScale, 1, MAX_ZOOM_SCALE);
    const growth = nextScale / scale - 1;
    setZoom(
      nextScale,
      x + (x + width / 2 - screenX) * growth,
      y + (y + height / 2 - screenY) * growth,
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      zoomAboutPoint(zoom.get().scale * scaleChange, focalX, focalY);
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {scale, x, y} = zoom.get();
        setZoom(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.xl)
      .onStart(({x, y}) => {
        zoomAboutPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM_SCALE, x, y);
      }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{uri}}
            cachePolicy="memory"
            allowDownscaling={false}
            accessibilityLabel="The comment’s picture"
            contentFit="contain"
            draggable={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
  fill: {flex: 1},
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  closeButton: {alignSelf: 'flex-end'},
  caption: {
    alignSelf: 'center',
    maxWidth: 520,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: darkColors.floatingPanel,
    pointerEvents: 'none',
  },
});
