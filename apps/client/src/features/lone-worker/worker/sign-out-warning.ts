import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';

/** What someone must be told before they sign out, if anything. */
export function useSignOutWarning(): string {
  const t = useWatchStrings();
  const { session, unsent } = useMonitor();
  const lost = unsent.length > 0 && t(unsent.includes('help') ? 'signOutHelp' : 'signOutUnsent');
  return [lost, session && t('signOutRunning')].filter(Boolean).join(' ');
}
