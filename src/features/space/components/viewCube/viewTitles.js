export const VIEW_TITLES = {
  top: 'Top',
  front: 'Front',
  right: 'Right',
  bottom: 'Bottom',
  back: 'Back',
  left: 'Left',
};

export const PROJECTION_TITLES = {
  perspective: 'Perspective',
  orthographic: 'Orthographic',
};
