import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '@/lib/theme/palettes';
import { ThemeContext } from '@/lib/theme/theme';
import { usePreferencesStore } from '@/store/usePreferencesStore';

const navigationThemes = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.background } },
};

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationThemes[themeName]}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
