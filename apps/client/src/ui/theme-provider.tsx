import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { createTheme, fontFiles, ThemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = Math.max(1, useFontScale());
  // Larger text has the room of a narrower window, as it would with zoom.
  const width = useWindowDimensions().width / fontScale;
  const layout = width >= 1024 ? 'desk' : width >= 700 ? 'tablet' : 'phone';
  const theme = useMemo(() => createTheme(scheme, layout, fontScale), [scheme, layout, fontScale]);
  const [loaded, failed] = useFonts(fontFiles);
  // A browser redraws text when its font arrives. A phone does not.
  if (!loaded && !failed && Platform.OS !== 'web') return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      {children}
    </ThemeContext>
  );
}
