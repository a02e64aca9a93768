import {
  approveDeletion,
  declineDeletion,
  type DeletionRequest,
  type KeptRecords,
} from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { Choice, Text, TextField } from '../../ui';
import { useStrings } from './strings';

interface Props {
  request: DeletionRequest;
  close: () => void;
}

export function DeclineDialog({ request: { id }, close }: Props): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const form = useForm({
    schema: declineDeletion.body,
    initial: { answer: '' },
    save: (body) => write(declineDeletion, { params: { id }, body }).then(close),
  });
  return (
    <FormDialog title={t('declineTitle')} submitLabel={t('decline')} form={form} close={close}>
      <TextField
        kind="paragraph"
        label={t('answer')}
        hint={t('answerHint')}
        {...form.field('answer')}
      />
    </FormDialog>
  );
}

export function ApproveDialog({ request: { id, name }, close }: Props): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const form = useForm({
    schema: approveDeletion.body,
    // Neither can be undone, so neither is chosen for the admin.
    initial: { records: null as KeptRecords | null },
    save: (body) => write(approveDeletion, { params: { id }, body }).then(close),
  });
  const { records } = form.values;
  return (
    <FormDialog
      title={t('approveTitle', { name })}
      submitLabel={t('erase')}
      destructive
      form={form}
      close={close}
    >
      <Text>{t('approveMessage')}</Text>
      <Choice
        label={t('records')}
        hint={records ? t(`${records}Hint`) : undefined}
        options={approveDeletion.body.shape.records.options.map((value) => ({
          value,
          label: t(value),
        }))}
        {...form.field('records')}
      />
    </FormDialog>
  );
}
