import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';

/** What someone must be told before they sign out, if anything. */
export function useSignOutWarning(): string {
  const t = useWatchStrings();
  const { session, unsent } = useMonitor();
  return [session && t('signOutRunning'), unsent.length > 0 && t('signOutUnsent')]
    .filter(Boolean)
    .join(' ');
}
