import { DefaultTheme, ThemeProvider, useIsFocused, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Colors } from '@/lib/theme/colors';

interface ThemedProps {
  children: ReactNode;
}

const navigationTheme = (dark: boolean, { brand, screen, text, hairline }: Colors): Theme => ({
  ...DefaultTheme,
  dark,
  colors: {
    ...DefaultTheme.colors,
    primary: brand,
    background: screen,
    card: screen,
    text,
    border: hairline,
  },
});

const THEMES = { light: navigationTheme(false, LIGHT), dark: navigationTheme(true, DARK) };

export function SystemThemed({ children }: ThemedProps) {
  return (
    <ThemeProvider value={useColorScheme() === 'dark' ? THEMES.dark : THEMES.light}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}

/** For Camera and Crop, where a bright frame would wash out the photo. */
export function AlwaysDark({ children }: ThemedProps) {
  return (
    <ThemeProvider value={THEMES.dark}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
