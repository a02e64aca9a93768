import { assetHref } from '@safety/domain';
import type { Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { useEntries, useSync } from '../../../core';
import { Button, Notice, useConfirm, useFailureText } from '../../../ui';
import { returnAsset, saveAsset, stopAsset } from '../offline';
import { useNoticeStrings } from './strings';

export interface Refused {
  kind: 'editRefused' | 'stopRefused' | 'returnRefused';
  assetId: string;
  entry: Entry;
  /** It and the entries that were built on it, which are given up together. */
  chain: Entry[];
}

export function useRefused(): Refused[] {
  const queues = [
    ['editRefused', useEntries(saveAsset)],
    ['stopRefused', useEntries(stopAsset)],
    ['returnRefused', useEntries(returnAsset)],
  ] as [Refused['kind'], Entry<{ params: { id: string } }>[]][];
  return queues.flatMap(([kind, entries]) =>
    entries
      .filter(({ failure }) => failure)
      .map((entry) => {
        const chain = entries.filter(({ record }) => record === entry.record);
        return { kind, assetId: entry.input.params.id, entry, chain };
      }),
  );
}

interface Props {
  refused: Refused;
  name: string;
  linked?: boolean;
}

export function Refusal({
  refused: { kind, assetId, entry, chain },
  name,
  linked,
}: Props): ReactNode {
  const t = useNoticeStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const failureText = useFailureText();

  async function discard(): Promise<void> {
    const question = { title: t('discardQuestion'), message: t('discardMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('discard'), destructive: true }))) return;
    await Promise.all(chain.map(({ id }) => sync.discard(id)));
  }
  return (
    entry.failure && (
      <Notice tone="danger" title={t(kind, { name })} message={failureText(entry.failure)}>
        {linked && <Button label={t('open')} href={assetHref(assetId)} />}
        <Button label={t('retry')} onPress={() => sync.retry(entry.id)} />
        <Button variant="caution" label={t('discard')} onPress={discard} />
      </Notice>
    )
  );
}
