import BottomSheet, {useBottomSheetGestureHandlers} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, MOTION_DURATION_MS, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {FontScaleLimit} from './FontScaleLimit';
import {IconButton} from './IconButton';
import {SheetContext} from './SheetContext';
import {ToastSlot} from './ToastProvider';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const HANDLE_HEIGHT = 16;
const SIDE_WIDTH = 380;
const HALF_HEIGHT_FRACTION = 0.54;
// A sheet's header and toolbar do not shrink, so a shorter window counts as this height.
const MIN_REFERENCE_HEIGHT = 667;
const INITIAL_INDEX = 0;
const FULL_HEIGHT_INDEX = 1;
const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

/**
 * The size in points at which a sheet opens: half height, or in landscape a
 * full-height column on the left. Both leave the model visible.
 */
export function useSheetLayout(heightFraction = HALF_HEIGHT_FRACTION) {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = frame.width > frame.height;
  const fullHeight = frame.height - insets.top;
  const halfHeight = Math.round(
    Math.max(frame.height, MIN_REFERENCE_HEIGHT) * heightFraction,
  );
  return {
    isLandscape,
    width: isLandscape ? insets.left + SIDE_WIDTH : frame.width,
    height: isLandscape ? fullHeight : Math.min(halfHeight, fullHeight),
    fullHeight,
  };
}

/** A non-modal sheet that is open while mounted. Its parent fills the screen. */
export function Sheet({
  title,
  detail,
  leading,
  heightFraction,
  onClose,
  children,
}) {
  const styles = useStyles();
  const {height: frameHeight} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The keyboard covers the bottom inset.
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;
  const {isLandscape, width, height, fullHeight} =
    useSheetLayout(heightFraction);
  const sheetRef = useRef(null);
  const currentIndex = useSharedValue(INITIAL_INDEX);
  const top = useSharedValue(frameHeight);
  const [settledIndex, setSettledIndex] = useState(INITIAL_INDEX);
  const isFullHeight =
    height === fullHeight ||
    isKeyboardVisible ||
    settledIndex === FULL_HEIGHT_INDEX;

  // The keyboard extends the sheet, and the library then keeps it over the
  // model, even with keyboardBlurBehavior="restore".
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // At any other index, a drag has dismissed the keyboard.
      if (currentIndex.get() === FULL_HEIGHT_INDEX) {
        sheetRef.current.snapToIndex(INITIAL_INDEX);
      }
    });
    return () => subscription.remove();
  }, [currentIndex]);

  // The library lays content out for the tallest snap point, which would put
  // a footer below the screen at half height.
  const visibleAreaStyle = useAnimatedStyle(() => ({
    maxHeight: Math.max(frameHeight - top.get(), height) - HANDLE_HEIGHT,
  }));

  return (
    <View style={[styles.container, {width}]}>
      {!isFullHeight && (
        <ToastSlot
          style={[styles.toast, styles.toastAbove, {bottom: height}]}
        />
      )}
      <BottomSheet
        // The library reads the screen height once, to place the keyboard.
        key={isLandscape ? 'landscape' : 'portrait'}
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={INITIAL_INDEX}
        snapPoints={[height, fullHeight]}
        animatedIndex={currentIndex}
        animatedPosition={top}
        animationConfigs={ANIMATION_CONFIG}
        // With content panning, a phone resets every scroll to offset 0 below
        // full height, including a scroll to the selection or newest comment.
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBehavior="extend"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={setSettledIndex}
        onClose={onClose}>
        <SheetContext value>
          <Animated.View
            role="region"
            aria-label={`${title} sheet`}
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              {paddingLeft: insets.left, paddingBottom},
              visibleAreaStyle,
            ]}>
            <FontScaleLimit surface="sheet">
              <SheetHeader>
                {leading}
                <AppText
                  role="heading"
                  variant="heading"
                  numberOfLines={1}
                  style={styles.title}>
                  {title}
                </AppText>
                <FontScaleLimit surface="panel">
                  <AppText
                    variant="secondary"
                    color="secondaryLabel"
                    numberOfLines={1}
                    style={styles.detail}>
                    {detail}
                  </AppText>
                </FontScaleLimit>
                <IconButton
                  icon="close"
                  label={`Close ${title}`}
                  color="secondaryLabel"
                  onPress={onClose}
                />
              </SheetHeader>
              {children}
            </FontScaleLimit>
            {isFullHeight && <ToastSlot style={styles.toast} />}
          </Animated.View>
        </SheetContext>
      </BottomSheet>
    </View>
  );
}

/** Drags the sheet as the handle does, which alone is too small a target. */
function SheetHeader({children}) {
  const styles = useStyles();
  const {handlePanGestureHandler} = useBottomSheetGestureHandlers();
  const panGesture = Gesture.Pan()
    .onStart(handlePanGestureHandler.handleOnStart)
    .onChange(handlePanGestureHandler.handleOnChange)
    .onEnd(handlePanGestureHandler.handleOnEnd)
    .onFinalize(handlePanGestureHandler.handleOnFinalize);

  return (
    <GestureDetector gesture={panGesture}>
      <View style={styles.header}>{children}</View>
    </GestureDetector>
  );
}

/**
 * Takes touches, because on Android Gesture Handler passes them through
 * transparent content to the gestures behind the sheet.
 */
function SheetBackground({style}) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  handle: {alignItems: 'center', height: HANDLE_HEIGHT, paddingTop: spacing.sm},
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: {flex: 1},
  toast: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  toastAbove: {position: 'absolute', left: 0, right: 0},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: {flexShrink: 1},
  detail: {flex: 1, marginLeft: spacing.sm, textAlign: 'right'},
}));
