import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';

import {darkColors, lightColors} from './tokens';

const themes = {
  light: {scheme: 'light', isDark: false, colors: lightColors},
  dark: {scheme: 'dark', isDark: true, colors: darkColors},
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({scheme, children}) {
  const theme = scheme === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the nearest theme. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(lightColors)),
    dark: StyleSheet.create(getStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
