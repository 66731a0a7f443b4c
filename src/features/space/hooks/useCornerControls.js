import {useWindowDimensions} from 'react-native';

import {useIsShortLayout} from '../../../components';
import {useIsCompactHeight} from './useIsCompactHeight';

// Above a panel of this share of the screen's height, the model needs the full width.
const TALL_PANEL_FRACTION = 1 / 3;

/** Whether the rail and the 3D view's cube have room above the panel `panelName`, or null. */
export function useCornerControls({panelName, toolsHeight}) {
  const {height} = useWindowDimensions();
  const isCompact = useIsCompactHeight();
  const isShort = useIsShortLayout();
  return {
    hasRailRoom: isCompact || toolsHeight <= height * TALL_PANEL_FRACTION,
    hasCubeRoom: isCompact || !isShort || panelName === null,
  };
}
