import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Notice, Screen, useConfirm, useFailureText, useLeave } from '../../ui';
import { CertificateCard } from './certificate-card';
import { useCertificateWrites, type ShownCertificate } from './data';
import { useStrings } from './strings';
import { WithCertificate } from './with-certificate';

function Refusal({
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

function Detail({ certificate }: { certificate: ShownCertificate }): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const leave = useLeave('/certificates');
  const writes = useCertificateWrites();
  const { id, name } = certificate;

  async function remove(): Promise<void> {
    const question = {
      title: t('deleteQuestion'),
      message: t('deleteMessage', { name }),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await writes.remove(certificate);
    leave();
  }

  return (
    <Screen
      title={name}
      parent="/certificates"
      actions={
        <>
          <Button grow variant="caution" label={t('delete')} icon={Trash} onPress={remove} />
          <Button
            grow
            variant="primary"
            label={t('edit')}
            icon={Pencil}
            href={`/certificates/${id}/edit`}
          />
        </>
      }
    >
      <Refusal certificate={certificate} />
      <CertificateCard certificate={certificate} />
    </Screen>
  );
}

export function CertificateDetail({ id }: { id: string }): ReactNode {
  return (
    <WithCertificate id={id}>
      {(certificate) => <Detail certificate={certificate} />}
    </WithCertificate>
  );
}
