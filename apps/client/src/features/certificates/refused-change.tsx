import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Notice, useConfirm, useFailureText } from '../../ui';
import type { ShownCertificate } from './data';
import { useStrings } from './strings';

export function RefusedChange({
  certificate: { entry, deleted },
}: {
  certificate: ShownCertificate;
}): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const failureText = useFailureText();
  if (!entry?.failure) return null;

  const discard = async (): Promise<void> => {
    const question = {
      title: t('discardQuestion'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      destructive: true,
    };
    if (await confirm(question)) await sync.discard(entry.id);
  };
  return (
    <Notice
      tone="danger"
      title={t(deleted ? 'deletionRefused' : 'refused')}
      message={failureText(entry.failure)}
    >
      <Button label={t('retry')} onPress={() => sync.retry(entry.id)} />
      <Button variant="caution" label={t('discard')} onPress={discard} />
    </Notice>
  );
}
