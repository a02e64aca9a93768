import { IMAGE_TYPES, openAction } from '@safety/contract';
import { defaultDueOn } from '@safety/domain';
import { router, useLocalSearchParams } from 'expo-router';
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
import { Button, DateField, Notice, Screen, Select, TextField, useUnsavedGuard } from '../../../ui';
import { actionHref, ACTIONS, photoHref } from '../addresses';
import { useAssetOptions, usePersonOptions, useSiteOptions } from './choices';
import { useStrings } from './strings';

type Chosen = Record<'photoKey' | 'ownerId' | 'dueOn' | 'assetId' | 'siteId', string | null>;

export function NewActionScreen(): ReactNode {
  const t = useStrings();
  const { id: ownerId, siteId } = useMe();
  const { files } = useSync();
  const write = useApiWrite();
  const offline = useIsOffline();
  const people = usePersonOptions('current');
  const assets = useAssetOptions('current');
  const sites = useSiteOptions('current');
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
      router.replace(actionHref(id));
    },
  });
  useUnsavedGuard(form.unsaved);
  return (
    <Screen
      kind="form"
      title={t('new')}
      parent={ACTIONS}
      notice={form.notice}
      actions={<Button grow variant="primary" label={t('create')} onPress={form.submit} />}
    >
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
    </Screen>
  );
}
