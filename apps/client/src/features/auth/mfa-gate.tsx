import { getMfa } from '@safety/contract';
import { SECOND } from '@safety/domain';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { usePulledAt, useSync, useSyncStatus } from '../../core';
import { FirstSetup } from './security/first-setup';

/** Whether the server refuses the pull because the person has yet to set up a required second factor. */
function useOwesMfa(): boolean {
  const { call } = useSync();
  const pullFailed = useSyncStatus((status) => status.pullFailed);
  const online = useSyncStatus(({ connection }) => connection === 'online');
  const { data } = useQuery({
    queryKey: [getMfa.path, {}],
    queryFn: () => call(getMfa, {}),
    enabled: pullFailed,
    refetchInterval: 30 * SECOND,
  });
  return pullFailed && online && data?.required === true && !data.method;
}

/**
 * Leads to the setup when the organization requires it. A new sign-in starts with it. On a device
 * that is in use only Home leads there, and only online: nobody is pulled out of a form, or kept
 * from a call for help or from their offline work.
 */
export function MfaGate({
  meanwhile,
  signOutButton,
  children,
}: PropsWithChildren<{ meanwhile: ReactNode; signOutButton: ReactNode }>): ReactNode {
  const owesMfa = useOwesMfa();
  const inUse = usePulledAt() !== undefined;
  const atHome = usePathname() === '/';
  // Outlasts `owesMfa`, since the recovery codes are shown after the factor is on.
  const [settingUp, setSettingUp] = useState(false);
  const [finished, setFinished] = useState(false);
  if (owesMfa && !inUse && !settingUp) setSettingUp(true);

  useEffect(() => {
    if (owesMfa && inUse && atHome) router.replace('/profile/security/mfa');
  }, [owesMfa, inUse, atHome]);

  if (!settingUp || finished) return children;
  return (
    <FirstSetup
      meanwhile={meanwhile}
      signOutButton={signOutButton}
      onDone={() => setFinished(true)}
    />
  );
}
