import type { Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { Button, Notice, useConfirm, useFailureText } from '../ui';
import { useStrings } from './strings';
import { useSync } from './sync-context';

interface Props {
  entry: Entry | undefined;
  title: string;
  /** A line under the server's reason. */
  detail?: string;
  /** Buttons that go after Retry. */
  children?: ReactNode;
}

/** Why the server refused an entry of the outbox. Nothing is drawn unless it did. */
export function RefusalNotice({ entry, title, detail, children }: Props): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const failureText = useFailureText();
  if (!entry?.failure) return null;
  const reason = failureText(entry.failure);
  return (
    <Notice tone="danger" title={title} message={detail ? `${reason}\n${detail}` : reason}>
      <Button label={t('retry')} onPress={() => sync.retry(entry.id)} />
      {children}
    </Notice>
  );
}

interface DiscardProps {
  entries: readonly Entry[];
  /** For what is not a change to a record. */
  words?: { label: string; title: string; message: string };
}

/** Gives up entries of the outbox, once the person has confirmed. */
export function DiscardButton({ entries, words }: DiscardProps): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const { label, ...question } = words ?? {
    label: t('discard'),
    title: t('discardQuestion'),
    message: t('discardMessage'),
  };

  async function discard(): Promise<void> {
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    await Promise.all(entries.map(({ id }) => sync.discard(id)));
  }

  return <Button variant="caution" label={label} onPress={discard} />;
}
