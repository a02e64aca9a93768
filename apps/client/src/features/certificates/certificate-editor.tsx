import { certificateDetailsSchema, VIEWABLE_TYPES } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FileField, useForm } from '../../core';
import { Button, DateField, Screen, TextField, useLeave, useUnsavedGuard } from '../../ui';
import { useCertificateWrites, type ShownCertificate } from './data';
import { useStrings } from './strings';
import { WithCertificate } from './with-certificate';

function Editor({ existing }: { existing?: ShownCertificate }): ReactNode {
  const t = useStrings();
  const leave = useLeave('/certificates');
  const writes = useCertificateWrites();
  const form = useForm({
    schema: certificateDetailsSchema(existing),
    initial: {
      name: existing?.name ?? '',
      issuer: existing?.issuer ?? '',
      issuedOn: existing?.issuedOn ?? null,
      expiresOn: existing?.expiresOn ?? null,
      fileKey: existing?.fileKey ?? null,
    },
    save: (details) => writes.save(details, existing).then(leave),
  });
  useUnsavedGuard(form.unsaved);

  return (
    <Screen
      kind="form"
      title={t(existing ? 'editTitle' : 'add')}
      parent="/certificates"
      notice={form.notice}
      actions={<Button grow variant="primary" label={t('save')} onPress={form.submit} />}
    >
      <TextField label={t('name')} {...form.field('name')} />
      <TextField label={t('issuer')} {...form.field('issuer')} />
      <DateField label={t('issuedOn')} {...form.field('issuedOn')} />
      <DateField
        label={t('expiresOn')}
        mark="optional"
        hint={t('expiresOnHint')}
        {...form.field('expiresOn')}
      />
      <FileField
        label={t('file')}
        mark="optional"
        types={VIEWABLE_TYPES}
        {...form.field('fileKey')}
      />
    </Screen>
  );
}

export function NewCertificate(): ReactNode {
  return <Editor />;
}

export function EditCertificate(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCertificate id={id}>{(certificate) => <Editor existing={certificate} />}</WithCertificate>
  );
}
