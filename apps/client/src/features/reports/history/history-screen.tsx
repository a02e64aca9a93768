import { historyFilters, listHistory, type HistoryFilters } from '@safety/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useAddressFilters } from '../../../core/address-filters';
import { useRefreshOnReturn } from '../../../core/refresh-on-return';
import {
  Button,
  Empty,
  formatMoment,
  List,
  ListDetail,
  Notice,
  Screen,
  Text,
  useSelection,
} from '../../../ui';
import { EntryDetail } from './entry-detail';
import { HistoryFilterBar } from './filters';
import { HISTORY, iconOf } from './kinds';
import { useStrings } from './strings';
import { useWording } from './wording';

function Entries({ query, empty }: { query: HistoryFilters; empty: ReactNode }): ReactNode {
  const t = useStrings();
  const wording = useWording();
  const source = useApiList(listHistory, { query });
  useRefreshOnReturn(listHistory);
  const { linkTo } = useSelection(HISTORY);
  return (
    <List
      key={JSON.stringify(query)}
      label={t('title')}
      source={source}
      row={(entry) => {
        const { subject, actor, record } = entry;
        const isUnnamed = subject && subject.id !== actor?.id && subject.id !== record.id;
        return {
          title: wording.sentence(entry),
          subtitle: isUnnamed ? t('whose', { name: subject.name }) : undefined,
          stamp: formatMoment(entry.at),
          icon: iconOf(entry),
          tone: entry.lost ? 'warning' : undefined,
          ...linkTo(entry.id),
        };
      }}
      columns={[
        { title: t('what'), weight: 3.2 },
        { title: t('subject'), cell: ({ subject }) => subject?.name },
        {
          title: t('when'),
          weight: 1.1,
          cell: ({ at }) => <Text variant="stamp">{formatMoment(at)}</Text>,
        },
      ]}
      empty={empty}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const t = useStrings();
  const filters = useAddressFilters(historyFilters);
  const { selectedId } = useSelection(HISTORY);
  const showAll = <Button label={t('showAll')} onPress={filters.clear} />;
  const empty = (
    <Empty icon={SearchX} title={t('noMatchTitle')} message={t('noMatchMessage')}>
      {showAll}
    </Empty>
  );
  return (
    <ListDetail
      list={
        <Screen title={t('title')} subtitle={t('subtitle')} parent="/reports">
          <HistoryFilterBar {...filters} />
          {filters.value ? (
            <Entries query={filters.value} empty={empty} />
          ) : (
            <Notice tone="warning" message={t('badFilters')}>
              {showAll}
            </Notice>
          )}
        </Screen>
      }
      detail={selectedId && <EntryDetail key={selectedId} id={selectedId} />}
    />
  );
}
