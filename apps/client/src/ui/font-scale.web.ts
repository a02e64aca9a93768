import { useSyncExternalStore } from 'react';

const USUAL_SIZE = 16;

// The browser's font size is set in another tab or window, and has no event of its own.
function onReturn(reread: () => void): () => void {
  addEventListener('focus', reread);
  return () => removeEventListener('focus', reread);
}

const read = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export function useFontScale(): number {
  return useSyncExternalStore(onReturn, read);
}
