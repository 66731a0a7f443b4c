import BottomSheet from '@gorhom/bottom-sheet';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, MOTION_DURATION_MS, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SheetContext} from './SheetContext';

const HANDLE_HEIGHT = 16;
const SIDE_WIDTH = 380;
const HALF_HEIGHT_FRACTION = 0.54;
const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

/**
 * The size in points at which a sheet opens: half height, or in landscape a
 * full-height column on the left. Both leave the model visible.
 */
export function useSheetLayout() {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = frame.width > frame.height;
  const fullHeight = frame.height - insets.top;
  return {
    isLandscape,
    width: isLandscape ? insets.left + SIDE_WIDTH : frame.width,
    height: isLandscape
      ? fullHeight
      : Math.round(frame.height * HALF_HEIGHT_FRACTION),
    fullHeight,
  };
}

/** A non-modal sheet that is open while mounted. Its parent fills the screen. */
export function Sheet({
  title,
  detail,
  leading,
  isExpanded = false,
  onClose,
  children,
}) {
  const styles = useStyles();
  const {height: frameHeight} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const {isLandscape, width, height, fullHeight} = useSheetLayout();
  const top = useSharedValue(frameHeight);

  // The library lays content out for the tallest snap point, which would put
  // a footer below the screen at half height.
  const visibleAreaStyle = useAnimatedStyle(() => ({
    maxHeight: Math.max(frameHeight - top.get(), height) - HANDLE_HEIGHT,
  }));

  return (
    <View style={[styles.container, {width}]}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={isExpanded ? 1 : 0}
        snapPoints={[height, fullHeight]}
        animatedPosition={top}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBehavior="extend"
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}>
        <SheetContext value>
          <Animated.View
            role="region"
            aria-label={`${title} sheet`}
            style={[
              styles.content,
              {paddingLeft: insets.left, paddingBottom: insets.bottom},
              visibleAreaStyle,
            ]}>
            <View style={styles.header}>
              {leading}
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={1}
                style={styles.title}>
                {title}
              </AppText>
              <AppText
                variant="secondary"
                color="secondaryLabel"
                numberOfLines={1}
                style={styles.detail}>
                {detail}
              </AppText>
              <IconButton
                icon="close"
                label={`Close ${title}`}
                color="secondaryLabel"
                onPress={onClose}
              />
            </View>
            {children}
          </Animated.View>
        </SheetContext>
      </BottomSheet>
    </View>
  );
}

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
    pointerEvents: 'none',
  },
  handle: {alignItems: 'center', height: HANDLE_HEIGHT, paddingTop: spacing.sm},
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: {flex: 1},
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
