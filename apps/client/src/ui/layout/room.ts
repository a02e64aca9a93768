import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import { isKeyboardOpen, watchKeyboard } from './keyboard';

/** How far text grows in what stays put while the rest scrolls, so that the rest keeps some room. */
export const PINNED_SCALE = { actions: 1.5, bars: 1.25 };

export const useKeyboardOpen = (): boolean => useSyncExternalStore(watchKeyboard, isKeyboardOpen);

/** The keyboard has half of the screen, so whatever can wait gives way to the field. */
export function useIsTypingOnPhone(): boolean {
  const { layout } = useTheme();
  return useKeyboardOpen() && layout === 'phone';
}

/** Few lines fit: the text is large or zoomed, or a phone is on its side or has its keyboard up. */
export function useIsCramped(): boolean {
  const typing = useIsTypingOnPhone();
  return useWindowDimensions().height / useTheme().fontScale < 500 || typing;
}

/** A line holds only a word or two, so what merely decorates it gives way. */
export function useHasLargeText(): boolean {
  return useTheme().fontScale >= 1.5;
}
