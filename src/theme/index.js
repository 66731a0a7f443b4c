export {createThemedStyles, ThemeProvider, useTheme} from './ThemeProvider';
export {getThumbnailGradient, thumbnailGradients} from './thumbnailGradients';
export {
  darkColors,
  fonts,
  lightColors,
  MOTION_DURATION_MS,
  radii,
  spacing,
  studioColors,
  TOUCH_TARGET_SIZE,
  typography,
} from './tokens';
