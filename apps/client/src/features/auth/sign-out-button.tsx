import { outbox } from '@safety/sync';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useRows } from '../../core';
import { Button, useConfirm } from '../../ui';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

export function SignOutButton(): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const [sessions] = useSessions();
  const count = useRows(outbox)?.length ?? 0;

  async function signOut(): Promise<void> {
    const message = count > 0 ? t('signOutUnsent', { count }) : t('signOutMessage');
    if (await confirm({ title: t('signOutQuestion'), message, confirmLabel: t('signOut') }))
      await sessions.signOut();
  }

  return <Button grow label={t('signOut')} icon={LogOut} onPress={signOut} />;
}
