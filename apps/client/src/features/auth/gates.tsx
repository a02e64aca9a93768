import type { PropsWithChildren, ReactNode } from 'react';
import { AccountGate } from '../../core';
import { Button } from '../../ui';
import { MfaGate } from './mfa-gate';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

/** Holds the app back for a required second factor and the first pull, and shows `meanwhile`. */
export function Gates({
  meanwhile,
  children,
}: PropsWithChildren<{ meanwhile: ReactNode }>): ReactNode {
  const t = useStrings();
  const [sessions] = useSessions();
  const signOutButton = (
    <Button variant="quiet" label={t('signOut')} onPress={() => sessions.signOut()} />
  );
  return (
    <MfaGate meanwhile={meanwhile} signOutButton={signOutButton}>
      <AccountGate meanwhile={meanwhile} signOutButton={signOutButton}>
        {children}
      </AccountGate>
    </MfaGate>
  );
}
