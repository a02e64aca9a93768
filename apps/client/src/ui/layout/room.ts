import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

/** How far text grows in what stays put while the rest scrolls, so that the rest keeps some room. */
export const PINNED_SCALE = 1.5;

/** Few lines fit the window: its text is large, it is zoomed in, or it is a phone on its side. */
export function useIsCramped(): boolean {
  return useWindowDimensions().height / useTheme().fontScale < 500;
}

/** A line holds only a word or two, so what merely decorates it gives way. */
export function useHasLargeText(): boolean {
  return useTheme().fontScale >= 1.5;
}
