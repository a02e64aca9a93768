import { putCertificateType, type CertificateType } from '@safety/contract';
import { typeFinder } from '@safety/domain';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useApiWrite, useForm } from '../../../core';
import { useOverLatest } from '../../../core/edits';
import { FormDialog } from '../../../core/form-dialog';
import { Checkbox, TextField, useConfirm } from '../../../ui';
import { certificateTypes } from '../offline';
import { useStrings } from './strings';

const schema = z.preprocess(
  (typed: Record<'spellings' | 'topic' | 'validMonths', string>) => ({
    ...typed,
    spellings: typed.spellings.split('\n').filter((line) => line.trim()),
    topic: typed.topic.trim() || null,
    validMonths: typed.validMonths.trim() ? Number(typed.validMonths) : null,
  }),
  putCertificateType.body,
);

interface Props {
  type?: CertificateType;
  /** What a new one starts with. */
  name?: string;
  close: (savedId?: string) => void;
}

export function TypeDialog({ type, name = '', close }: Props): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const confirm = useConfirm();
  const overLatest = useOverLatest(certificateTypes, type);
  const [id] = useState(() => type?.id ?? uuid());
  const form = useForm({
    schema,
    initial: {
      name: type?.name ?? name,
      spellings: type?.spellings.join('\n') ?? '',
      topic: type?.topic ?? '',
      validMonths: String(type?.validMonths ?? ''),
      retired: type?.retired ?? false,
    },
    async save(saved) {
      await write(putCertificateType, { params: { id }, body: await overLatest(saved) });
      close(id);
    },
  });

  async function submit(): Promise<void> {
    const { values } = form;
    const stillMatches = typeFinder([{ ...values, spellings: values.spellings.split('\n') }]);
    const spellings = type?.spellings.filter((one) => !stillMatches(one)).join(', ') ?? '';
    const question = {
      title: t('dropQuestion', { spellings }),
      message: t('dropMessage'),
      confirmLabel: t('drop'),
      destructive: true,
    };
    if (!spellings || (await confirm(question))) await form.submit();
  }

  return (
    <FormDialog title={t(type ? 'edit' : 'add')} form={{ ...form, submit }} close={close}>
      <TextField label={t('name')} onSubmit={submit} {...form.field('name')} />
      <TextField
        kind="paragraph"
        label={t('spellings')}
        mark="optional"
        hint={t('spellingsHint')}
        {...form.field('spellings')}
      />
      <TextField label={t('topic')} mark="optional" {...form.field('topic')} />
      <TextField
        kind="number"
        label={t('validMonths')}
        mark="optional"
        hint={t('validMonthsHint')}
        onSubmit={submit}
        {...form.field('validMonths')}
      />
      {type && <Checkbox label={t('retired')} hint={t('retiredHint')} {...form.field('retired')} />}
    </FormDialog>
  );
}
