import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette, type ThemeName } from './palettes';

export const ThemeContext = createContext<ThemeName>('dark');

export function usePalette(): Palette {
  return palettes[useContext(ThemeContext)];
}

/** Builds one style sheet a theme, once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles(): Styles {
    return styleSheets[useContext(ThemeContext)];
  };
}
