import {useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {MathUtils} from 'three';

import {useSheetLayout} from '../../../components';
import {radii, spacing} from '../../../theme';
import {selectActiveModel} from '../../models';
import {RAIL_WIDTH, SIDE_DOCK_WIDTH} from '../controlSizes';
import {useIsCompactHeight} from './useIsCompactHeight';

const TOP_BAR_HEIGHT = 56;
const SIDE_CONTROLS_WIDTH = SIDE_DOCK_WIDTH + spacing.sm + RAIL_WIDTH;
const VIEW_CUBE_WIDTH = 96;

/** How far down the viewport a model is in AR, from 0 to 1, or else 0.5. */
function getFocusFraction(scene, modelId) {
  const sphere = scene.getModelSphere(modelId);
  if (scene.getViewMode() !== 'ar' || !sphere) {
    return 0.5;
  }
  const {y, isVisible} = scene.projectPoint(sphere.center);
  return isVisible ? y / scene.getViewport().height : 0.5;
}

/**
 * Tells `scene` which part of it the controls leave uncovered. Returns the
 * `{x, y}` shift in points that keeps the active model beside an open sheet,
 * or in landscape beside the tools. The 3D view needs none for the tools.
 */
export function useStageLayout({
  scene,
  viewMode,
  isSheetOpen,
  isInspecting,
  toolsSize,
}) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheet = useSheetLayout();
  const isCompact = useIsCompactHeight();
  const modelId = useSelector(state => selectActiveModel(state)?.id);
  const focusFraction = useMemo(
    () => (isSheetOpen ? getFocusFraction(scene, modelId) : 0.5),
    [isSheetOpen, modelId, scene],
  );
  const top = insets.top + TOP_BAR_HEIGHT;
  let right = width - insets.right;
  let left = insets.left;
  let bottom = height - insets.bottom;
  let x = 0;
  let y = 0;

  if (isSheetOpen && sheet.isLandscape) {
    left = sheet.width;
    x = (left + right - width) / 2;
  } else if (isSheetOpen) {
    bottom = height - sheet.height;
    y = MathUtils.clamp(
      (top + bottom) / 2 - height * focusFraction,
      radii.panel - sheet.height,
      0,
    );
  } else if (isCompact) {
    const leftWidth =
      toolsSize.height > 0 ? toolsSize.width : SIDE_CONTROLS_WIDTH;
    const isShifted = isInspecting && viewMode === 'ar';
    const rightWidth = isShifted ? RAIL_WIDTH : SIDE_CONTROLS_WIDTH;
    left = Math.max(insets.left, spacing.md) + leftWidth;
    right = width - Math.max(insets.right, spacing.md) - rightWidth;
    // The cube stands beside the dock, or in its place while the tools are open.
    right -= viewMode === '3d' && !isInspecting ? VIEW_CUBE_WIDTH : 0;
    x = isShifted ? (left + right - width) / 2 : 0;
  } else {
    bottom -= toolsSize.height;
  }

  useEffect(() => {
    scene.setUncoveredArea({
      left: left - x,
      top: top - y,
      right: right - x,
      bottom: bottom - y,
    });
  }, [bottom, left, right, scene, top, x, y]);

  return {x, y};
}
