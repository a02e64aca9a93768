import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { enter, keepFocus, land } from './keeper.web';

export function focusWithin(view: HTMLElement): void {
  land(view.querySelector<HTMLElement>('[tabindex="0"], input, textarea') ?? view, true);
}

export function useScreenFocus(wanted = true, showing?: string): object {
  const ref = useRef<HTMLElement>(null);
  const arrived = useIsFocused() && wanted;
  useEffect(keepFocus, []);
  useEffect(() => {
    const frame = requestAnimationFrame(() => arrived && ref.current && enter(ref.current));
    return () => cancelAnimationFrame(frame);
  }, [arrived, showing]);
  return { ref, dataSet: { screen: '' } };
}
