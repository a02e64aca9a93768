import { withdrawSignatureRequests, type Input } from '@safety/contract';
import { useApiWrite, useMe } from '../../../core';
import { useConfirm } from '../../../ui';
import { useDetailStrings } from './strings';

type Whom = Input<typeof withdrawSignatureRequests>['body'];

interface Withdrawal {
  /** Someone who is asked as one of a team stays asked for as long as the team is. */
  canWithdraw: (person: { askedByName: boolean; askedByTeam: boolean }) => boolean;
  /** Asks first. Without a name, the question is about everyone. */
  withdraw: (whom: Whom, name?: string) => Promise<void>;
}

export function useWithdraw(id: string): Withdrawal {
  const t = useDetailStrings();
  const isAdmin = useMe().role === 'admin';
  const write = useApiWrite();
  const confirm = useConfirm();
  return {
    canWithdraw: ({ askedByName, askedByTeam }) => isAdmin && askedByName && !askedByTeam,
    async withdraw(body, name) {
      const question = {
        title: name ? t('withdrawQuestion', { name }) : t('withdrawAllQuestion'),
        message: t('withdrawMessage'),
        confirmLabel: t('withdraw'),
        destructive: true,
      };
      if (await confirm(question)) await write(withdrawSignatureRequests, { params: { id }, body });
    },
  };
}
