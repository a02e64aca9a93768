import { signDocument, type Input } from '@safety/contract';
import type { Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { useEntries, useMe, useRow } from '../../../core';
import { DiscardButton, RefusalNotice } from '../../../core/refusal-notice';
import { useDirectory } from '../../people';
import { documents, sendSignature } from '../offline';
import { useSigningStrings } from './strings';

function Refusal({ entry }: { entry: Entry<Input<typeof signDocument>> }): ReactNode {
  const t = useSigningStrings();
  const me = useMe();
  const { params, body } = entry.input;
  const name = useDirectory()?.get(body.userId ?? me.id)?.name ?? '';
  const title = useRow(documents, params.id)?.title ?? t('aDocument');
  const words = { label: t('discard'), title: t('discardQuestion'), message: t('discardMessage') };
  return (
    <RefusalNotice entry={entry} title={t('refused', { name, title })}>
      <DiscardButton entries={[entry]} words={words} />
    </RefusalNotice>
  );
}

/** Signatures drawn on this device that the server would not take. They stay until discarded. */
export function RefusedSignatures(): ReactNode {
  return useEntries(sendSignature).map(
    (entry) => entry.failure && <Refusal key={entry.id} entry={entry} />,
  );
}
