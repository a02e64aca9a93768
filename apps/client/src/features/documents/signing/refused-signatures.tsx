import type { ReactNode } from 'react';
import { useEntries, useMe, useRow, useSync } from '../../../core';
import { Button, Notice, useConfirm, useFailureText } from '../../../ui';
import { useDirectory } from '../../people';
import { documents, sendSignature } from '../offline';
import { useSigningStrings } from './strings';

interface Props {
  entryId: string;
  documentId: string;
  userId: string;
  reason: string;
}

function Refusal({ entryId, documentId, userId, reason }: Props): ReactNode {
  const t = useSigningStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const name = useDirectory()?.get(userId)?.name ?? '';
  const title = useRow(documents, documentId)?.title ?? t('aDocument');

  async function discard(): Promise<void> {
    const question = { title: t('discardQuestion'), message: t('discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('discard'), destructive: true })) {
      await sync.discard(entryId);
    }
  }

  return (
    <Notice tone="danger" title={t('refused', { name, title })} message={reason}>
      <Button label={t('retry')} onPress={() => sync.retry(entryId)} />
      <Button variant="caution" label={t('discard')} onPress={discard} />
    </Notice>
  );
}

/** Signatures drawn on this device that the server would not take. They stay until discarded. */
export function RefusedSignatures(): ReactNode {
  const me = useMe();
  const failureText = useFailureText();
  return useEntries(sendSignature).map(
    ({ id, input, failure }) =>
      failure && (
        <Refusal
          key={id}
          entryId={id}
          documentId={input.params.id}
          userId={input.body.userId ?? me.id}
          reason={failureText(failure)}
        />
      ),
  );
}
