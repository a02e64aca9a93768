import { outbox } from '@safety/sync';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useRows } from '../../core';
import { Button, useConfirm } from '../../ui';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

/** `warning` is what another feature needs the person to know first. */
export function SignOutButton({ warning }: { warning?: string }): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const [sessions] = useSessions();
  const count = useRows(outbox)?.length ?? 0;

  async function signOut(): Promise<void> {
    const usual = count > 0 ? t('signOutUnsent', { count }) : t('signOutMessage');
    const question = {
      title: t('signOutQuestion'),
      message: warning ? `${warning}\n\n${usual}` : usual,
      confirmLabel: t('signOut'),
      destructive: Boolean(warning),
    };
    if (await confirm(question)) await sessions.signOut();
  }

  return <Button grow label={t('signOut')} icon={LogOut} onPress={signOut} />;
}
