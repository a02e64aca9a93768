import { use, useEffect } from 'react';
import { OverlayContext } from '../overlays/overlay-context';
import { useStrings } from '../strings';

const TYPING_PAUSE_MS = 800;

/** Tells a screen reader how many a search has found, once the typing pauses. */
export function useAnnounceFound(
  search: string | undefined,
  count: number | undefined,
  hasMore = false,
): void {
  const t = useStrings();
  const { announce } = use(OverlayContext);
  useEffect(() => {
    if (!search || count === undefined) return;
    const words = t(hasMore ? 'foundMore' : 'found', { count });
    const timer = setTimeout(() => announce(words), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search, count, hasMore, announce, t]);
}
