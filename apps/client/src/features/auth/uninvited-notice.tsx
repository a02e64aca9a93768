import { countUninvited, inviteEveryone } from '@safety/contract';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useApiQuery, useApiWrite } from '../../core';
import { Button, defineStrings, Notice, useConfirm } from '../../ui';

const useStrings = defineStrings('uninvited', {
  message_one: '{{count}} person with an e-mail address still needs an invitation.',
  message_other: '{{count}} people with an e-mail address still need an invitation.',
  invite: 'Invite them',
  question_one: 'Send {{count}} invitation?',
  question_other: 'Send {{count}} invitations?',
  explanation:
    'Each gets a mail with a link that works for 7 days. To invite only some, open each under People.',
  send: 'Send',
  queued_one:
    '{{count}} invitation is waiting to be mailed. The person’s page shows when it has gone.',
  queued_other:
    '{{count}} invitations are waiting to be mailed. Each person’s page shows when theirs has gone.',
});

/** An import invites nobody, so this is the step that does. */
export function UninvitedNotice(): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const confirm = useConfirm();
  const count = useApiQuery(countUninvited, {}).data?.count ?? 0;
  const [queued, setQueued] = useState<{ count: number }>();

  async function invite(): Promise<void> {
    const title = t('question', { count });
    if (await confirm({ title, message: t('explanation'), confirmLabel: t('send') })) {
      setQueued(await write(inviteEveryone, {}));
    }
  }

  if (queued) return <Notice tone="valid" message={t('queued', queued)} />;
  return (
    count > 0 && (
      <Notice tone="primary" message={t('message', { count })}>
        <Button label={t('invite')} icon={Send} onPress={invite} />
      </Notice>
    )
  );
}
