import {spacing, TOUCH_TARGET_SIZE} from '../../theme';

// In points. The stage keeps the model and its markers clear of these controls.
export const TOP_BAR_HEIGHT = TOUCH_TARGET_SIZE + spacing.sm;
export const RAIL_WIDTH = 52;
// With the four buttons that it has in the 3D view.
export const RAIL_HEIGHT = 204;
export const SIDE_DOCK_WIDTH = 72;
export const VIEW_CUBE_WIDTH = 96;
// With the caption below it.
export const VIEW_CUBE_HEIGHT = 124;
export const PART_CARD_HEIGHT = 62;
export const SIDE_PANEL_WIDTH = 320;
// In landscape, the inspection panel has its tabs beside the tool.
export const INSPECTION_PANEL_WIDTH = 360;
