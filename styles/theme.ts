import { createTheme, type CreateThemeOptions, useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { type ColorMode, type Palette, PALETTES } from './palette';

declare module '@rneui/themed' {
  interface Colors extends Omit<
    Palette,
    'primary' | 'background' | 'divider' | 'error' | 'warning' | 'success'
  > {}
  interface Theme {
    textScale: number;
  }
}

export function createAppTheme(mode: ColorMode, textScale: number): CreateThemeOptions {
  return createTheme({ mode, textScale, lightColors: PALETTES.light, darkColors: PALETTES.dark });
}

/** Builds a style sheet for each color mode once, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByMode = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useThemedStyles() {
    return stylesByMode[useTheme().theme.mode];
  };
}
