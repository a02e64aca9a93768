import { assetHref } from '@safety/domain';
import type { Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { useEntries } from '../../../core';
import { DiscardButton, RefusalNotice } from '../../../core/refusal-notice';
import { Button } from '../../../ui';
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
  return (
    <RefusalNotice entry={entry} title={t(kind, { name })}>
      <DiscardButton entries={chain} />
      {linked && <Button variant="quiet" label={t('open')} href={assetHref(assetId)} />}
    </RefusalNotice>
  );
}
