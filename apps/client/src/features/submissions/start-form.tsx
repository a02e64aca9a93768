import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { Button, Empty, List, Section } from '../../ui';
import { usePick } from '../../ui/inputs/select';
import { useTemplates } from '../templates';
import { newFormHref } from './addresses';
import { useTemplatesByUse } from './data';
import { useStrings } from './strings';

const FORMS_ON_HOME = 4;

/** True also while they are read from the disk, so that the main action does not jump in. */
export const useHasForms = (): boolean => useTemplates()?.length !== 0;

/** Offers every form, whichever folder it is in. */
export function StartFormButton(): ReactNode {
  const t = useStrings();
  const pick = usePick();
  const templates = useTemplatesByUse() ?? [];

  async function choose(): Promise<void> {
    const options = templates.map(({ id, title }) => ({ value: id, label: title }));
    const id = await pick({ label: t('start'), options });
    if (id) router.push(newFormHref(id));
  }

  return (
    <Button
      grow
      variant="primary"
      label={t('start')}
      icon={Plus}
      disabled={templates.length === 0}
      onPress={() => void choose()}
    />
  );
}

/** For Home: the few forms that this person is likeliest to want. */
export function FormsToFillIn(): ReactNode {
  const t = useStrings();
  const data = useTemplatesByUse()?.slice(0, FORMS_ON_HOME);
  const isAdmin = useMe().role === 'admin';
  return (
    <Section title={t('forms')}>
      <List
        label={t('forms')}
        source={{ data }}
        row={({ id, title }) => ({ title, icon: ClipboardPen, href: newFormHref(id) })}
        empty={
          <Empty icon={ClipboardPen} title={t('noForms')} message={t('noFormsMessage')}>
            {isAdmin && <Button label={t('buildForm')} icon={Plus} href="/templates/new" />}
          </Empty>
        }
      />
    </Section>
  );
}
