import { IMAGE_TYPES, openAction } from '@safety/contract';
import { defaultDueOn } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import {
  FileField,
  useApiWrite,
  useForm,
  useIsOffline,
  useMe,
  useSync,
  useToday,
} from '../../../core';
import { FormScreen } from '../../../core/form-screen';
import { DateField, Notice, Select, TextField, useReplace } from '../../../ui';
import { useAssetOptions } from '../../assets';
import { useSiteOptions } from '../../organization';
import { useDirectory, usePersonOptions } from '../../people';
import { actionHref, ACTIONS, photoHref } from '../addresses';
import { useStrings } from './strings';

type Chosen = Record<'photoKey' | 'ownerId' | 'dueOn' | 'assetId' | 'siteId', string | null>;

export function NewActionScreen(): ReactNode {
  const t = useStrings();
  const replace = useReplace();
  const { id: ownerId, siteId } = useMe();
  const { files } = useSync();
  const write = useApiWrite();
  const offline = useIsOffline();
  const people = usePersonOptions(useDirectory()?.all);
  const assets = useAssetOptions();
  const sites = useSiteOptions();
  const { assetId = null } = useLocalSearchParams<{ assetId?: string }>();
  const dueOn = defaultDueOn(useToday(), false);
  const chosen: Chosen = { photoKey: null, ownerId, dueOn, assetId, siteId };
  const [id] = useState(() => uuid());
  const form = useForm({
    schema: openAction.body,
    initial: { id, title: '', note: '', ...chosen },
    async save(body) {
      if (body.photoKey) await files.send(body.photoKey);
      await write(openAction, { body });
      replace(actionHref(id));
    },
  });
  return (
    <FormScreen title={t('new')} parent={ACTIONS} form={form} submitLabel={t('create')}>
      {offline && <Notice tone="warning" message={t('needsConnection')} />}
      <TextField label={t('whatToDo')} mark="required" {...form.field('title')} />
      <TextField kind="paragraph" label={t('details')} {...form.field('note')} />
      <FileField
        label={t('photo')}
        types={IMAGE_TYPES}
        hrefOf={photoHref}
        {...form.field('photoKey')}
      />
      <Select
        label={t('owner')}
        hint={t('ownerHint')}
        options={people}
        clearable={false}
        {...form.field('ownerId')}
      />
      <DateField label={t('dueOn')} {...form.field('dueOn')} />
      {assets.length > 0 && (
        <Select label={t('asset')} options={assets} {...form.field('assetId')} />
      )}
      {sites.length > 0 && <Select label={t('site')} options={sites} {...form.field('siteId')} />}
    </FormScreen>
  );
}
