import { id, putRequirement, requiredJobTitle } from '@safety/contract';
import { QUALIFICATION_KINDS, type QualificationKind } from '@safety/domain';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useApiWrite, useForm } from '../../../core';
import { FormDialog } from '../../../core/form-dialog';
import { Choice, Select, TextField, useOverlays, type InputBinding } from '../../../ui';
import { TypeField } from '../../certificates';
import { useAddSite, useSiteOptions } from '../../organization';
import { useJobTitles } from '../../people';
import { useStrings } from './strings';
import { useTargets } from './targets';

const { kind, targetId } = putRequirement.body.shape;
/** Drops what was entered for an audience that is no longer the chosen one. */
const schema = z.discriminatedUnion('audience', [
  z.object({ audience: z.literal('everyone'), kind, targetId }),
  z.object({ audience: z.literal('aJobTitle'), kind, targetId, jobTitle: requiredJobTitle }),
  z.object({ audience: z.literal('aSite'), kind, targetId, siteId: id }),
]);
const AUDIENCES = ['everyone', 'aJobTitle', 'aSite'] as const;

const BLANK = {
  audience: 'everyone' as (typeof AUDIENCES)[number],
  jobTitle: '',
  siteId: null as string | null,
  kind: 'certificate' as QualificationKind,
  targetId: null as string | null,
};

/** One that is in use, or one that nobody has yet. */
function JobTitleField({ value, onChange, ...field }: InputBinding<string>): ReactNode {
  const t = useStrings();
  const [typing, setTyping] = useState(false);
  const inUse = [...(useJobTitles()?.values() ?? [])].map(({ title, people }) => ({
    value: title,
    label: title,
    detail: t('people', { count: people }),
  }));
  const notes = { ...field, hint: t('jobTitleHint') };
  return (
    <>
      <Select
        label={t('jobTitle')}
        clearable={false}
        options={[...inUse, { value: '', label: t('otherTitle') }]}
        value={typing ? '' : value || null}
        onChange={(chosen) => {
          setTyping(!chosen);
          onChange(chosen ?? '');
        }}
        {...(!typing && notes)}
      />
      {typing && <TextField label={t('newTitle')} value={value} onChange={onChange} {...notes} />}
    </>
  );
}

export function RequirementDialog({ close }: { close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { toast } = useOverlays();
  const [params] = useState(() => ({ id: uuid() }));
  const form = useForm({
    schema,
    initial: BLANK,
    async save(body) {
      await write(putRequirement, { params, body });
      toast(t('added'));
      close();
    },
  });
  const { values } = form;
  const sites = useSiteOptions();
  const addSite = useAddSite();
  const targets = useTargets(values.kind);
  const target = {
    label: t(`${values.kind}Target`),
    options: targets ?? [],
    ...form.field('targetId'),
  };

  return (
    <FormDialog title={t('add')} form={form} close={close}>
      <Choice
        label={t('audience')}
        options={AUDIENCES.map((value) => ({ value, label: t(value) }))}
        {...form.field('audience')}
      />
      {values.audience === 'aJobTitle' && <JobTitleField {...form.field('jobTitle')} />}
      {values.audience === 'aSite' && (
        <Select
          label={t('site')}
          hint={t('siteHint')}
          clearable={false}
          options={sites}
          add={addSite}
          {...form.field('siteId')}
        />
      )}
      <Choice
        label={t('kind')}
        options={QUALIFICATION_KINDS.map((value) => ({ value, label: t(value) }))}
        {...form.field('kind')}
        onChange={(chosen) => {
          if (chosen !== values.kind) form.field('targetId').onChange(null);
          form.field('kind').onChange(chosen);
        }}
      />
      {values.kind === 'certificate' ? (
        <TypeField hint={t('certificateHint')} {...target} />
      ) : (
        <Select
          hint={t(`${values.kind}${targets?.length === 0 ? 'None' : 'Hint'}`)}
          clearable={false}
          {...target}
        />
      )}
    </FormDialog>
  );
}
