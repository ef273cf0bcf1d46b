import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const THEMES = {
  light: { name: 'light', isDark: false, colors: LIGHT_COLORS },
  dark: { name: 'dark', isDark: true, colors: DARK_COLORS },
};

/** Overrides the system setting for a subtree: `<ThemeOverride value="dark">`. */
export const ThemeOverride = createContext(null);

export function useTheme() {
  const systemScheme = useColorScheme();
  return THEMES[useContext(ThemeOverride) ?? systemScheme] ?? THEMES.light;
}

/** Returns a hook for the current theme's style sheet. `buildStyles` runs once per theme, with its colours. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
