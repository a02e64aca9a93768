import { SECOND } from '@safety/domain';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { SyncContext } from '../../core/sync-context';
import { CrashScreen } from '../../core/system-screens';
import { onWake } from '../../platform/wake';
import type { Sessions, SessionState } from './sessions';

const POLL_MS = 30 * SECOND;

const SessionsContext = createContext<Sessions | null>(null);

/** Opens the stored session, and keeps it in sync for as long as the app is open. */
export function SessionsProvider({
  sessions,
  children,
}: PropsWithChildren<{ sessions: Sessions }>): ReactNode {
  useEffect(() => {
    void sessions.syncNow();
    const timer = setInterval(() => void sessions.poll(), POLL_MS);
    const stopWaking = onWake(() => void sessions.syncNow());
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, [sessions]);
  return <SessionsContext value={sessions}>{children}</SessionsContext>;
}

export function useSessions(): [Sessions, SessionState] {
  const sessions = use(SessionsContext);
  if (!sessions) throw new Error('This screen belongs inside SessionsProvider.');
  return [sessions, useSyncExternalStore(sessions.subscribe, () => sessions.state)];
}

/** Draws its children for a signed-in account, and sends anyone else to Sign in. */
export function SignedIn({ children }: PropsWithChildren): ReactNode {
  const [sessions, state] = useSessions();
  const [openedAt] = useState(useUnstableGlobalHref());
  switch (state.status) {
    case 'opening':
      return null;
    case 'unreadable':
      return <CrashScreen retry={() => sessions.syncNow()} />;
    case 'signedOut': {
      // A link that was followed is kept. The screen on which someone else signed out is not.
      const params = state.reason || openedAt === '/' ? {} : { next: openedAt };
      return <Redirect href={{ pathname: '/sign-in', params }} />;
    }
    case 'signedIn':
      return (
        <SyncContext key={state.id} value={state.sync}>
          {children}
        </SyncContext>
      );
  }
}
