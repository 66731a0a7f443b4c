import {useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {MathUtils} from 'three';

import {
  setStageShift,
  useIsShortLayout,
  useSheetLayout,
} from '../../../components';
import {radii, spacing} from '../../../theme';
import {COMMENTS_HEIGHT_FRACTION} from '../../comments';
import {selectActiveModel} from '../../models';
import {
  PART_CARD_HEIGHT,
  RAIL_HEIGHT,
  RAIL_WIDTH,
  SIDE_DOCK_WIDTH,
  TOP_BAR_HEIGHT,
  VIEW_CUBE_HEIGHT,
  VIEW_CUBE_WIDTH,
} from '../controlSizes';
import {useControlInsets} from './useControlInsets';
import {useCornerControls} from './useCornerControls';
import {useIsCompactHeight} from './useIsCompactHeight';

const SIDE_CONTROLS_WIDTH = SIDE_DOCK_WIDTH + spacing.sm + RAIL_WIDTH;

/** The vertical position of a model in the AR viewport, from 0 to 1, or else 0.5. */
function getFocusFraction(scene, modelId) {
  const sphere = scene.getModelSphere(modelId);
  if (scene.getViewMode() !== 'ar' || !sphere) {
    return 0.5;
  }
  const {y, isVisible} = scene.projectPoint(sphere.center);
  return isVisible ? y / scene.getViewport().height : 0.5;
}

/** The width in points of the controls on the right of a landscape phone. */
function getRightControlsWidth({viewMode, isDockReplaced}) {
  const width = isDockReplaced ? RAIL_WIDTH : SIDE_CONTROLS_WIDTH;
  return viewMode === '3d' ? width + spacing.sm + VIEW_CUBE_WIDTH : width;
}

/** The inner bottom corners of the cube and the rail, which the 3D view's fit avoids. */
function useControlCorners({isEnabled, panelName, toolsHeight}) {
  const {width} = useWindowDimensions();
  const {left, right, top} = useControlInsets();
  const {hasCubeRoom, hasRailRoom} = useCornerControls({
    panelName,
    toolsHeight,
  });
  const hasCube = isEnabled && hasCubeRoom;
  const hasRail = isEnabled && hasRailRoom;
  return useMemo(() => {
    const controlsTop = top + TOP_BAR_HEIGHT + spacing.xs;
    return [
      hasCube && {x: left + VIEW_CUBE_WIDTH, y: controlsTop + VIEW_CUBE_HEIGHT},
      hasRail && {x: width - right - RAIL_WIDTH, y: controlsTop + RAIL_HEIGHT},
    ].filter(Boolean);
  }, [hasCube, hasRail, left, right, top, width]);
}

/**
 * Sets the area of `scene` that the controls leave uncovered. Returns the
 * `{x, y}` shift in points that keeps the active model beside an open sheet,
 * or in AR beside a panel that would cover the screen's centre. The 3D view
 * refits for a panel instead.
 */
export function useStageLayout({
  scene,
  viewMode,
  sheetName,
  panelName,
  isDockReplaced,
  toolsSize,
}) {
  const {width, height} = useWindowDimensions();
  const insets = useControlInsets();
  const isSheetOpen = sheetName !== null;
  const isDockPanelOpen = Boolean(panelName) && !isDockReplaced;
  const sheet = useSheetLayout(
    sheetName === 'comments' ? COMMENTS_HEIGHT_FRACTION : undefined,
  );
  const isCompact = useIsCompactHeight();
  const isShort = useIsShortLayout();
  const controlCorners = useControlCorners({
    isEnabled: !isSheetOpen && !isCompact,
    panelName,
    toolsHeight: toolsSize.height,
  });
  const modelId = useSelector(state => selectActiveModel(state)?.id);
  const focusFraction = useMemo(
    () => (isSheetOpen ? getFocusFraction(scene, modelId) : 0.5),
    [isSheetOpen, modelId, scene],
  );
  const top = insets.top + TOP_BAR_HEIGHT;
  let right = width;
  let left = 0;
  let bottom = height - insets.bottom;
  let x = 0;
  let y = 0;

  if (isSheetOpen && sheet.isLandscape) {
    left = sheet.width;
    right -= insets.right;
    x = (left + right - width) / 2;
  } else if (isSheetOpen) {
    bottom = height - sheet.height;
    y = MathUtils.clamp(
      (top + bottom) / 2 - height * focusFraction,
      radii.panel - sheet.height,
      0,
    );
  } else if (isCompact) {
    const hasPanel = toolsSize.height > 0;
    left = insets.left + (hasPanel ? toolsSize.width : SIDE_CONTROLS_WIDTH);
    right -= insets.right + getRightControlsWidth({viewMode, isDockReplaced});
    // A dock panel is too low to cover the centre, or the edge of a shifted image.
    if (hasPanel && !isDockPanelOpen && viewMode === 'ar') {
      x = (left + right - width) / 2;
    }
  } else {
    // The card's room is reserved, because a refit on selection would move the
    // model from under the finger. Without a panel, the fit's margin holds the card.
    const hasCardRoom = viewMode === '3d' && isDockPanelOpen;
    bottom -= toolsSize.height + (hasCardRoom ? PART_CARD_HEIGHT : 0);
    if (isShort && isDockReplaced && viewMode === 'ar') {
      y = Math.min(0, (top + bottom - height) / 2);
    }
  }

  useEffect(() => {
    scene.setUncoveredArea(
      {
        left: left - x,
        top: top - y,
        right: right - x,
        bottom: bottom - y,
      },
      controlCorners,
    );
    setStageShift({x, y});
  }, [bottom, controlCorners, left, right, scene, top, x, y]);

  return {x, y};
}
