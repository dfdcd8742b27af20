import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';

import { palettes } from '../styles/colors';

export const ColorSchemeContext = createContext('light');

export function AppearanceProvider({ preference, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The override also applies to native views: the keyboard and the date picker.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

export function useAppearance() {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Builds one style sheet per palette and returns a hook that selects the current one. */
export function createStylesHook(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
