import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Icon, Touchable} from '../../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../theme';
import {selectFocusedCommentId} from '../commentsSlice';
import {revealAttachedPart} from '../revealAttachedPart';

// In points. The line is scaled to its length, because a new width would need a layout.
const LINE_LENGTH = 100;
const LINE_THICKNESS = 4;
// For a marker that the layout has dropped and React has not unmounted yet.
const OFF_SCREEN_LEADER = {x: -1000, y: -1000, deltaX: 1, deltaY: 0};

/**
 * The line from a marked point to its marker. `leadersByKey` is a shared value of
 * `{x, y, deltaX, deltaY}`: that point, and the offset of the marker's centre.
 */
export function LeaderLine({markerKey, leadersByKey}) {
  const styles = useStyles();
  const lineStyle = useAnimatedStyle(() => {
    const {x, y, deltaX, deltaY} =
      leadersByKey.get()[markerKey] ?? OFF_SCREEN_LEADER;
    return {
      transform: [
        {translateX: x + deltaX / 2},
        {translateY: y + deltaY / 2},
        {rotate: `${Math.atan2(deltaY, deltaX).toFixed(3)}rad`},
        {scaleX: Math.hypot(deltaX, deltaY) / LINE_LENGTH},
      ],
    };
  });
  return <Animated.View style={[styles.line, lineStyle]} />;
}

/** A thread's number, or a cluster's count. Each tap on a cluster opens its next thread. */
export function CommentMarker({
  marker: {key, modelId, threads},
  leadersByKey,
  onPress,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const focusedIndex = useSelector(state =>
    threads.findIndex(({id}) => id === selectFocusedCommentId(state)),
  );
  const positionStyle = useAnimatedStyle(() => {
    const {x, y, deltaX, deltaY} = leadersByKey.get()[key] ?? OFF_SCREEN_LEADER;
    return {transform: [{translateX: x + deltaX}, {translateY: y + deltaY}]};
  });
  const [{markerNumber, partName}] = threads;
  const isCluster = threads.length > 1;
  const isFocused = focusedIndex >= 0;
  const color = isFocused ? 'comment' : 'onComment';

  function handlePress() {
    const thread = threads[(focusedIndex + 1) % threads.length];
    dispatch(revealAttachedPart(thread, {isFramed: false, modelId}));
    onPress();
  }

  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <Touchable
        aria-label={
          isCluster
            ? `${threads.length} comments near ${partName}`
            : `Comment ${markerNumber} on ${partName}`
        }
        onPress={handlePress}
        style={styles.target}>
        <View style={[styles.disc, isFocused && styles.focusedDisc]}>
          {isCluster && (
            <Icon name="comment-multiple" size={12} color={color} />
          )}
          <AppText
            variant="secondary"
            color={color}
            allowFontScaling={false}
            style={styles.number}>
            {isCluster ? threads.length : markerNumber}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The dark edges keep it visible on a white wall and in the 3D view.
  line: {
    position: 'absolute',
    left: -LINE_LENGTH / 2,
    top: -LINE_THICKNESS / 2,
    width: LINE_LENGTH,
    height: LINE_THICKNESS,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.scrim,
    backgroundColor: colors.onComment,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    left: -TOUCH_TARGET_SIZE / 2,
    top: -TOUCH_TARGET_SIZE / 2,
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
  disc: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 28,
    height: 28,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onComment,
    backgroundColor: colors.comment,
    boxShadow: `0 1px 4px ${colors.background}`,
  },
  focusedDisc: {borderColor: colors.comment, backgroundColor: colors.onComment},
  number: {fontWeight: '700'},
}));
