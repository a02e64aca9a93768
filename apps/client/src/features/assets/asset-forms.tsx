import type { FormTemplate } from '@safety/contract';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { Button, List, Section, Text } from '../../ui';
import { usePick } from '../../ui/inputs/select';
import { useTemplates } from '../templates';
import type { ShownAsset } from './register';
import { useStrings } from './strings';

const formHref = (asset: ShownAsset, templateId: string): string =>
  `/submissions/new?templateId=${templateId}&assetId=${asset.id}`;

function useFormsOf({ formTemplateIds }: ShownAsset): FormTemplate[] | undefined {
  const templates = useTemplates();
  return templates && formTemplateIds.flatMap((id) => templates.find((one) => one.id === id) ?? []);
}

export function StartFormButton({ asset }: { asset: ShownAsset }): ReactNode {
  const t = useStrings();
  const pick = usePick();
  const options = useFormsOf(asset)?.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  if (options.length === 0) return null;

  async function start(): Promise<void> {
    const id =
      options.length === 1 ? options[0]?.value : await pick({ label: t('startForm'), options });
    if (id) router.push(formHref(asset, id));
  }
  return (
    <Button
      grow
      variant="primary"
      label={t('startForm')}
      icon={ClipboardList}
      onPress={() => void start()}
    />
  );
}

export function AssetForms({ asset }: { asset: ShownAsset }): ReactNode {
  const t = useStrings();
  const isWorker = useMe().role === 'worker';
  return (
    <Section title={t('forms')}>
      <List
        label={t('forms')}
        source={{ data: useFormsOf(asset) }}
        row={({ id, title }) => ({ title, icon: ClipboardList, href: formHref(asset, id) })}
        empty={<Text color="muted">{t(isWorker ? 'noFormsForWorker' : 'noForms')}</Text>}
      />
    </Section>
  );
}
