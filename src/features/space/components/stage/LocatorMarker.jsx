import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, Icon} from '../../../../components';
import {planMarker} from '../../../../engine/scene';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {getModelLabel, selectActiveModel} from '../../../models';
import {RAIL_WIDTH} from '../../controlSizes';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';

const MARKER_SIZE = 44;
const CAPTION_WIDTH = 112;
const EDGE_MARGIN = CAPTION_WIDTH / 2;
// The part card and one row of status chips.
const CONTEXT_HEIGHT = 112;

const CAPTIONS = {partsAbove: 'Parts above', partsBehind: 'Parts behind you'};

function getArrowArea({left, top, right, bottom}, hasPortraitControls) {
  const areaTop = top + MARKER_SIZE / 2 + spacing.xs;
  const areaBottom =
    bottom - EDGE_MARGIN - (hasPortraitControls ? CONTEXT_HEIGHT : 0);
  return {
    left: left + EDGE_MARGIN,
    top: areaTop,
    right: right - EDGE_MARGIN - (hasPortraitControls ? RAIL_WIDTH : 0),
    bottom: Math.max(areaBottom, areaTop + 1),
  };
}

function describeMarker({shape, subject}, modelLabel) {
  const name = subject === 'selection' ? 'The selected part' : modelLabel;
  if (shape === 'ring') {
    return {label: `${name} is too small to see`, caption: null};
  }
  return {
    label: CAPTIONS[subject] ?? `${name} is off screen`,
    caption: subject === 'model' ? modelLabel : CAPTIONS[subject],
  };
}

/** Follows `planMarker` every frame, and renders only when its shape or subject changes. */
function useMarker({scene, modelId, hasPortraitControls}) {
  const [shape, setShape] = useState(null);
  const [subject, setSubject] = useState(null);
  const screenTransform = useSharedValue({x: 0, y: 0, angleRadians: 0});

  useEffect(() => {
    scene.requestFrame();
    return scene.subscribeToFrames(() => {
      const uncoveredArea = scene.getUncoveredArea();
      const arrowArea = getArrowArea(uncoveredArea, hasPortraitControls);
      const marker = planMarker(scene, {modelId, arrowArea});
      if (marker) {
        screenTransform.set(marker);
        setSubject(marker.subject);
      }
      setShape(marker?.shape ?? null);
    });
  }, [hasPortraitControls, modelId, screenTransform, scene]);

  return {shape, subject, screenTransform};
}

/** A ring around what is too small to see, or an arrow towards what is out of view. */
export function LocatorMarker({scene, isSheetOpen}) {
  const styles = useStyles();
  const model = useSelector(selectActiveModel);
  const isCompact = useIsCompactHeight();
  const {screenTransform, ...marker} = useMarker({
    scene,
    modelId: model?.id,
    hasPortraitControls: !isSheetOpen && !isCompact,
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: screenTransform.get().x},
      {translateY: screenTransform.get().y},
    ],
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${screenTransform.get().angleRadians.toFixed(3)}rad`},
    ],
  }));
  if (!marker.shape || !model) {
    return null;
  }

  const isSelection = marker.subject === 'selection';
  const modelLabel = getModelLabel(model.elementRef);
  const {label, caption} = describeMarker(marker, modelLabel);
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.marker, positionStyle]}>
      {marker.shape === 'ring' ? (
        <View style={[styles.ring, isSelection && styles.selectionRing]} />
      ) : (
        <Animated.View
          style={[
            styles.arrow,
            isSelection && styles.selectionArrow,
            rotationStyle,
          ]}>
          <Icon
            name="arrow-right-thick"
            size={26}
            color={isSelection ? 'onPrimary' : 'label'}
          />
        </Animated.View>
      )}
      {Boolean(caption) && (
        <FloatingPanel style={styles.caption}>
          <AppText variant="label" numberOfLines={1} allowFontScaling={false}>
            {caption}
          </AppText>
        </FloatingPanel>
      )}
    </Animated.View>
  );
}

const DISC = {
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  borderRadius: radii.pill,
};

const useStyles = createThemedStyles(colors => ({
  marker: {
    position: 'absolute',
    left: -CAPTION_WIDTH / 2,
    top: -MARKER_SIZE / 2,
    alignItems: 'center',
    gap: spacing.xs,
    width: CAPTION_WIDTH,
    pointerEvents: 'none',
  },
  // The dark outlines keep it visible on a white wall and in the 3D view.
  ring: {
    ...DISC,
    borderWidth: 3,
    borderColor: colors.thumb,
    boxShadow: `0 0 0 1.5px ${colors.scrim}, inset 0 0 0 1.5px ${colors.scrim}`,
  },
  selectionRing: {borderColor: colors.primary},
  arrow: {
    ...DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingPanel,
  },
  selectionArrow: {backgroundColor: colors.primary},
  caption: {paddingHorizontal: spacing.sm, paddingVertical: 2},
}));
