import { outbox, remove, type Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Notice, useConfirm, useFailureText } from '../../ui';
import { reportDone, type QueuedCompletion } from './offline';
import { useRowStrings } from './strings';

export function RefusedCompletion({ entry }: { entry?: Entry<QueuedCompletion> }): ReactNode {
  const t = useRowStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const failureText = useFailureText();
  if (!entry?.failure) return null;
  const { id, input, failure } = entry;

  const sendBare = (): Promise<void> =>
    sync.enqueue(
      reportDone,
      { ...input, body: { ...input.body, photoKey: null } },
      { along: [remove(outbox, id)] },
    );

  async function discard(): Promise<void> {
    const question = { title: t('discardQuestion'), message: t('discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('discard'), destructive: true })) {
      await sync.discard(id);
    }
  }
  return (
    <Notice
      tone="danger"
      title={t('refused', { title: input.action.title })}
      message={`${failureText(failure)}\n${t('youWrote', { note: input.body.note })}`}
    >
      <Button label={t('retry')} onPress={() => sync.retry(id)} />
      {input.body.photoKey ? <Button label={t('withoutPhoto')} onPress={sendBare} /> : null}
      <Button variant="caution" label={t('discard')} onPress={discard} />
    </Notice>
  );
}
