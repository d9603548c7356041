import { ThemeProvider } from '@rneui/themed';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { selectDeviceState } from '../store/selectors/appSelectors';
import { createAppTheme } from '../styles/theme';
import { MAX_TEXT_SCALE } from '../styles/typography';

/** Combines the app's theme and text size settings with the system's. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeMode = useAppSelector(state => selectDeviceState(state).themeMode);
  const textScale = useAppSelector(state => selectDeviceState(state).textScale);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const mode = themeMode === 'system' ? systemMode : themeMode;
  const combinedScale = Math.min(textScale * Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const theme = useMemo(() => createAppTheme(mode, combinedScale), [mode, combinedScale]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
