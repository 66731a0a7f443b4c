const sharedColors = {
  primary: '#FF8A3D',
  onPrimary: '#1A0F05',
  comment: '#7555EE',
  onComment: '#FFFFFF',
  changedPart: '#2FD8F0',
  movedPart: '#3D94FF',
  referenceWall: '#5CABFF',
  referenceWallFoot: '#66B2FF',
  floatingPanel: 'rgba(10,12,18,0.8)',
  floatingBorder: 'rgba(255,255,255,0.1)',
  scrim: 'rgba(5,6,10,0.6)',
  thumb: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F3F8',
  card: '#FFFFFF',
  inset: '#ECEAF3',
  field: '#FFFFFF',
  fill: 'rgba(26,26,46,0.07)',
  track: 'rgba(26,26,46,0.2)',
  divider: '#E2E0EC',
  label: '#1A1A2E',
  secondaryLabel: '#626578',
  link: '#B4480A',
  primaryTint: '#FFEFE3',
  positive: '#17794D',
  warning: '#8A5A00',
  error: '#C62F2C',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B0D12',
  card: '#151822',
  inset: '#232836',
  field: '#232836',
  fill: 'rgba(255,255,255,0.1)',
  track: 'rgba(255,255,255,0.22)',
  divider: '#2A2F3D',
  label: '#F5F7FA',
  secondaryLabel: '#AAB2C5',
  link: '#FFB37A',
  primaryTint: 'rgba(255,138,61,0.16)',
  positive: '#3ECF8E',
  warning: '#F5C451',
  error: '#FF7B78',
};

// The 3D view's backdrop is light in both colour schemes, so black parts show.
// Its stops run from the centre outwards.
export const studioColors = [
  '#F0F2F7',
  '#EEF0F6',
  '#E7EAF1',
  '#DCE0EA',
  '#CDD3E0',
];

// The pens for drawing on a picture, by the name that a screen reader says.
export const inkColors = {
  Red: '#FF3B30',
  Yellow: '#F5C451',
  Green: '#3ECF8E',
  Blue: '#66B2FF',
  White: '#FFFFFF',
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {field: 12, button: 14, card: 16, panel: 24, pill: 999};

export const fonts = {display: 'Oswald_500Medium'};

export const typography = {
  title: {fontFamily: fonts.display, fontSize: 30, lineHeight: 42},
  heading: {fontFamily: fonts.display, fontSize: 22, lineHeight: 32},
  readout: {fontFamily: fonts.display, fontSize: 18, lineHeight: 26},
  body: {fontSize: 15, lineHeight: 21},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  secondary: {fontSize: 13, lineHeight: 18},
  label: {fontSize: 11, lineHeight: 15, fontWeight: '500'},
};

export const TOUCH_TARGET_SIZE = 44;

export const MOTION_DURATION_MS = 250;

// A little over the system's, which is 300 ms on Android.
export const DOUBLE_TAP_TIMEOUT_MS = 400;
