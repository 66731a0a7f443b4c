export {getThumbnailGradient, heroGradients} from './gradients';
export {createThemedStyles, ThemeProvider, useTheme} from './ThemeProvider';
export {
  darkColors,
  DOUBLE_TAP_TIMEOUT_MS,
  fonts,
  inkColors,
  lightColors,
  MOTION_DURATION_MS,
  radii,
  spacing,
  studioColors,
  TOUCH_TARGET_SIZE,
  typography,
} from './tokens';
