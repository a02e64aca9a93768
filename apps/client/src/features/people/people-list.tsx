import { listUsers, ROLES, type Input } from '@safety/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useApiList } from '../../core';
import {
  Button,
  Column,
  Empty,
  List,
  Screen,
  SearchField,
  Select,
  SideBySide,
  Text,
} from '../../ui';
import type { Option } from '../../ui/inputs/option-list';
import { useSites } from '../organization';
import { PersonStatus } from './person-card';
import { useStrings } from './strings';

const EVERYONE = 'everyone';

type View = Option<string> & Input<typeof listUsers>;

function useViews(): View[] {
  const t = useStrings();
  const sites = useSites()?.all ?? [];
  return [
    { value: EVERYONE, label: t('everyone'), query: {} },
    ...(['active', 'deactivated'] as const).map((status) => ({
      value: status,
      label: t(status),
      detail: t('status'),
      query: { status },
    })),
    ...ROLES.map((role) => ({ value: role, label: t(role), detail: t('role'), query: { role } })),
    ...sites.map(({ id, name }) => ({
      value: id,
      label: name,
      detail: t('site'),
      query: { siteId: id },
    })),
  ];
}

interface Props extends PropsWithChildren {
  /** A control that acts on what the filters show. */
  accessory: (filters: View['query']) => ReactNode;
}

/** Its children are notices, shown above the table. */
export function PeopleList({ accessory, children }: Props): ReactNode {
  const t = useStrings();
  const sites = useSites();
  const views = useViews();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<string | null>(EVERYONE);
  const filter = views.find(({ value }) => value === view)?.query;
  const source = useApiList(listUsers, { query: { ...filter, search } });

  return (
    <Screen
      title={t('people')}
      accessory={accessory({ ...filter, search })}
      actions={
        <>
          <Button grow label={t('import')} icon={FileUp} href="/imports/new?kind=people" />
          <Button
            grow
            variant="primary"
            label={t('addPerson')}
            icon={UserPlus}
            href="/people/new"
          />
        </>
      }
    >
      {children}
      <Column>
        <SideBySide
          gap="md"
          weight={2}
          first={<SearchField label={t('searchPeople')} value={search} onChange={setSearch} />}
          second={
            <Select
              label={t('show')}
              unlabelled
              clearable={false}
              options={views}
              value={view}
              onChange={setView}
            />
          }
        />
        <List
          key={`${view} ${search}`}
          search={search}
          label={t('people')}
          source={source}
          row={(person) => ({
            title: person.name,
            subtitle: [person.jobTitle ?? t(person.role), sites?.get(person.siteId)?.name]
              .filter(Boolean)
              .join(' · '),
            badges: !(person.active && person.email) && <PersonStatus person={person} />,
            href: `/people/${person.id}`,
          })}
          columns={[
            { title: t('name'), weight: 1.6 },
            {
              title: t('number'),
              weight: 0.8,
              cell: ({ employeeNumber }) => <Text variant="stamp">{employeeNumber}</Text>,
            },
            { title: t('jobTitle'), weight: 1.2, cell: ({ jobTitle }) => jobTitle },
            { title: t('site'), weight: 1.2, cell: ({ siteId }) => sites?.get(siteId)?.name },
            { title: t('role'), weight: 1.1, cell: ({ role }) => t(role) },
            { title: t('status'), weight: 1.3, cell: (person) => <PersonStatus person={person} /> },
          ]}
          empty={
            <Empty icon={SearchX} title={t('nobodyFound')} message={t('nobodyFoundMessage')} />
          }
        />
      </Column>
    </Screen>
  );
}
