import { outbox, remove, type Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { DiscardButton, RefusalNotice } from '../../core/refusal-notice';
import { Button } from '../../ui';
import { reportDone, type QueuedCompletion } from './offline';
import { useRowStrings } from './strings';

export function RefusedCompletion({ entry }: { entry?: Entry<QueuedCompletion> }): ReactNode {
  const t = useRowStrings();
  const sync = useSync();
  if (!entry?.failure) return null;
  const { id, input } = entry;

  const sendWithoutPhoto = (): Promise<void> =>
    sync.enqueue(
      reportDone,
      { ...input, body: { ...input.body, photoKey: null } },
      { along: [remove(outbox, id)] },
    );

  const words = { label: t('discard'), title: t('discardQuestion'), message: t('discardMessage') };

  return (
    <RefusalNotice
      entry={entry}
      title={t('refused', { title: input.action.title })}
      detail={t('youWrote', { note: input.body.note })}
    >
      {input.body.photoKey ? <Button label={t('withoutPhoto')} onPress={sendWithoutPhoto} /> : null}
      <DiscardButton entries={[entry]} words={words} />
    </RefusalNotice>
  );
}
