import { label } from '@safety/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useForm } from '../../../core/form';
import { FormDialog } from '../../../core/form-dialog';
import { TextField } from '../../../ui';
import { useManageStrings } from './strings';

const schema = z.object({ name: label });

interface Props {
  title: string;
  name?: string;
  hint?: string;
  save: (name: string) => Promise<unknown>;
  close: (saved?: true) => void;
}

export function NameDialog({ title, name = '', hint, save, close }: Props): ReactNode {
  const t = useManageStrings();
  const form = useForm({
    schema,
    initial: { name },
    async save(typed) {
      if (typed.name !== name) await save(typed.name);
      close(true);
    },
  });
  return (
    <FormDialog title={title} form={form} close={close}>
      <TextField label={t('name')} hint={hint} onSubmit={form.submit} {...form.field('name')} />
    </FormDialog>
  );
}
