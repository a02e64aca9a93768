import { createContext, type ReactNode } from 'react';
import type { Tone } from '../theme';

export interface Overlays {
  /** Shows a `Dialog`, and resolves with what it is closed with; undefined if it is dismissed. */
  ask: <T>(draw: (close: (result?: T) => void) => ReactNode) => Promise<T | undefined>;
  /** Says for a few seconds how something went. */
  toast: (message: string, tone?: Tone) => void;
  /** Tells a screen reader of a change that others can see for themselves. */
  announce: (words: string) => void;
}

function missingHost(): never {
  throw new Error('Dialogs and toasts need an OverlayHost.');
}

export const OverlayContext = createContext<Overlays>({
  ask: missingHost,
  toast: missingHost,
  announce: missingHost,
});

/** What must agree before Escape or Android's Back button dismisses the dialog around it. */
export const DismissGuardsContext = createContext(new Set<() => Promise<boolean>>());
