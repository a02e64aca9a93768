import { putSite, type Site } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useForm } from '../../core';
import { useOverLatest } from '../../core/edits';
import { FormDialog } from '../../core/form-dialog';
import { Checkbox, TextField, useOverlays } from '../../ui';
import type { Adder } from '../../ui/inputs/select';
import { sites } from './data';
import { useStrings } from './strings';

interface Props {
  site?: Site;
  close: (savedId?: string) => void;
}

export function SiteDialog({ site, close }: Props): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const overLatest = useOverLatest(sites, site);
  const [id] = useState(() => site?.id ?? uuid());
  const form = useForm({
    schema: putSite.body,
    initial: { name: site?.name ?? '', closed: site?.closed ?? false },
    async save(saved) {
      await write(putSite, { params: { id }, body: await overLatest(saved) });
      close(id);
    },
  });
  return (
    <FormDialog title={t(site ? 'editSite' : 'addSite')} form={form} close={close}>
      <TextField label={t('name')} onSubmit={form.submit} {...form.field('name')} />
      {site && <Checkbox label={t('closed')} hint={t('closedHint')} {...form.field('closed')} />}
    </FormDialog>
  );
}

export function useAddSite(): Adder<string> {
  const t = useStrings();
  const { ask } = useOverlays();
  return { label: t('addSite'), make: () => ask((close) => <SiteDialog close={close} />) };
}
