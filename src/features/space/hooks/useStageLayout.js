import {useEffect} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useSheetLayout} from '../../../components';

const TOP_BAR_HEIGHT = 52;
// A model stands on the point that the camera aims at, so it is above centre.
const MODEL_CENTER_FRACTION = 0.47;

/**
 * Tells `scene` which part of it the controls leave uncovered. Returns the
 * `{x, y}` shift in points that centres the stage beside an open sheet.
 */
export function useStageLayout({scene, isSheetOpen, toolsSize}) {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sheet = useSheetLayout();
  const top = insets.top + TOP_BAR_HEIGHT;
  const right = width - insets.right;
  let left = insets.left;
  let bottom = height - insets.bottom;
  let x = 0;
  let y = 0;

  if (isSheetOpen && sheet.isLandscape) {
    left = sheet.left + sheet.width;
    x = (left + right - width) / 2;
  } else if (isSheetOpen) {
    bottom = height - sheet.height;
    y = (top + bottom) / 2 - height * MODEL_CENTER_FRACTION;
  } else if (sheet.isLandscape && toolsSize.height > height / 3) {
    left += toolsSize.width;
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
