import {
  listTemplates,
  TEMPLATE_FILTERS,
  type TemplateFilter,
  type TemplateSummary,
} from '@safety/contract';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useApiList, useRows } from '../../../core';
import { useRefreshOnReturn } from '../../../core/refresh-on-return';
import { Badge, Button, Empty, List, Screen, SearchField, Text } from '../../../ui';
import { Tabs } from '../../../ui/navigation/tabs';
import { folders, pathFinder, pathText } from '../../folders';
import { useListStrings } from './list-strings';

const LOOKS = {
  published: { icon: CircleCheck, tone: 'valid' },
  unpublished: { icon: Pencil, tone: 'warning' },
  retired: { icon: Archive, tone: 'muted' },
  discarded: { icon: Archive, tone: 'muted' },
} as const;

function Badges({ state, version, hasDraft }: TemplateSummary): ReactNode {
  const t = useListStrings();
  const label = state === 'published' ? t('version', { version: version ?? 0 }) : t(state);
  return (
    <>
      <Badge {...LOOKS[state]} label={label} />
      {hasDraft && version !== null && <Badge {...LOOKS.unpublished} label={t('hasDraft')} />}
    </>
  );
}

export function TemplateList(): ReactNode {
  const t = useListStrings();
  const [show, setShow] = useState<TemplateFilter>('current');
  const [search, setSearch] = useState('');
  const source = useApiList(listTemplates, { query: { show, search } });
  // Drafts are saved while this screen waits under the builder.
  useRefreshOnReturn(listTemplates);
  const pathTo = pathFinder(useRows(folders) ?? []);
  const folderOf = ({ folderId }: TemplateSummary): string => pathText(pathTo(folderId));

  return (
    <Screen
      title={t('title')}
      actions={
        <Button grow variant="primary" label={t('newForm')} icon={Plus} href="/templates/new" />
      }
    >
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <Tabs
        label={t('show')}
        value={show}
        options={TEMPLATE_FILTERS.map((value) => ({ value, label: t(`show ${value}`) }))}
        onChange={setShow}
      />
      <List
        key={`${show} ${search}`}
        search={search}
        label={t('title')}
        source={source}
        row={(form) => ({
          title: form.title.trim() || t('untitled'),
          subtitle: folderOf(form),
          badges: <Badges {...form} />,
          href: `/templates/${form.id}`,
        })}
        columns={[
          { title: t('form'), weight: 1.5 },
          { title: t('folder'), cell: folderOf },
          { title: t('status'), cell: (form) => <Badges {...form} /> },
        ]}
        empty={
          search ? (
            <Text color="muted">{t('noMatches')}</Text>
          ) : (
            <Empty
              icon={ClipboardList}
              title={t(`none ${show}`)}
              message={t(`none ${show} hint`)}
            />
          )
        }
      />
    </Screen>
  );
}
