import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';

const light = {
  page: '#F3F5F7',
  surface: '#FFFFFF',
  line: '#D5DBE1',
  inputBorder: '#5F6C79',
  text: '#0F1720',
  /** Text on a fill of primary or danger. */
  onFill: '#FFFFFF',
  scrim: 'rgba(13, 19, 25, 0.6)',
  ink: '#0B2447',
  inkRaised: '#1B3C6B',
  onInk: '#FFFFFF',
  onInkMuted: '#C3D2E8',
  signal: '#FFC53D',
  muted: '#3D4A57',
  mutedTint: '#E8ECF0',
  primary: '#0A4595',
  primaryTint: '#E4EEFB',
  valid: '#0B5A2B',
  validTint: '#DFF4E6',
  warning: '#6E4100',
  warningTint: '#FFF0C9',
  danger: '#9B1414',
  dangerTint: '#FDE7E5',
};

const dark: Colors = {
  ...light,
  page: '#0D1319',
  surface: '#18212B',
  line: '#303D4B',
  inputBorder: '#8492A0',
  text: '#F3F6F9',
  onFill: '#0D1319',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ink: '#0A1B33',
  muted: '#B9C4CF',
  mutedTint: '#25313E',
  primary: '#8FBEFF',
  primaryTint: '#182F4F',
  valid: '#7BDCA0',
  validTint: '#133322',
  warning: '#FFCB5C',
  warningTint: '#3A2C0D',
  danger: '#FFA39B',
  dangerTint: '#421B19',
};

export type Colors = typeof light;
const palettes = { light, dark };

/** A meaning, with a colour for its text and a tint for its ground. */
export type Tone = 'muted' | 'primary' | 'valid' | 'warning' | 'danger';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = 6;
export const STRIPE = 6;
export const FORM_WIDTH = 720;

export const fontFiles = {
  PlexSans: IBMPlexSans_400Regular,
  PlexSansSemiBold: IBMPlexSans_600SemiBold,
  PlexMono: IBMPlexMono_500Medium,
};
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
export const fonts = {
  regular: `PlexSans${fallback}`,
  strong: `PlexSansSemiBold${fallback}`,
  mono: `PlexMono${fallback}`,
};

export type Layout = 'phone' | 'tablet' | 'desk';

export interface Theme {
  scheme: 'light' | 'dark';
  layout: Layout;
  colors: Colors;
  /** The least height of anything that can be tapped. */
  target: number;
  /** The space at a screen's edge. */
  gutter: number;
  fontSize: number;
  /** How far text is enlarged, from 1 up. A width that is meant to hold words is multiplied by it. */
  fontScale: number;
}

/** A font size to draw with. A phone enlarges text itself; a browser leaves sizes in pixels alone. */
export function enlarged(size: number, scale: number): number {
  return Platform.OS === 'web' ? size * scale : size;
}

export function createTheme(scheme: Theme['scheme'], layout: Layout, fontScale = 1): Theme {
  const atDesk = layout === 'desk';
  return {
    scheme,
    layout,
    colors: palettes[scheme],
    target: atDesk ? 44 : 56,
    gutter: layout === 'phone' ? space.lg : space.xl,
    fontSize: atDesk ? 15 : 17,
    fontScale,
  };
}

export const ThemeContext = createContext(createTheme('light', 'phone'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The colour of a tag's stripe. Amber text must be dark to be read, but a stripe can be bright. */
export function stripeColor(colors: Colors, tone: Tone): string {
  return tone === 'warning' ? colors.signal : colors[tone];
}

/** Returns a hook for styles that are built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
