// In points. The stage keeps the model and its markers clear of these controls.
export const RAIL_WIDTH = 52;
export const SIDE_DOCK_WIDTH = 72;
export const SIDE_PANEL_WIDTH = 320;
