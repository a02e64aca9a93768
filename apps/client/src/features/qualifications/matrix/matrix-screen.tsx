import {
  getMatrixTotals,
  listMatrix,
  type MatrixFilter,
  type MatrixTotals,
} from '@safety/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useApiQuery, useIsOffline, useMe, useToday } from '../../../core';
import { useRefreshOnReturn } from '../../../core/refresh-on-return';
import { Button, Column, Empty, formatDate, Loaded, Notice, Screen, useIsRoomy } from '../../../ui';
import { GridPage, useRoomForGrid } from '../../../ui/grid/grid-page';
import { useAnnounceFound } from '../../../ui/lists/found';
import { useRequirements } from '../data';
import { clearFilter, matrixHref, useFilter } from './address';
import { Filters } from './filters';
import { MatrixGrid } from './matrix-grid';
import { MatrixList } from './matrix-list';
import { useStrings } from './strings';
import { Summary } from './summary';

function NoRequirements(): ReactNode {
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  const message = t(isAdmin ? 'noRequirementsAdmin' : 'noRequirementsOther');
  return (
    <Screen title={t('title')}>
      <Empty icon={ListChecks} title={t('noRequirements')} message={message}>
        {isAdmin && (
          <Button
            variant="primary"
            label={t('setRequirements')}
            href="/organization/requirements"
          />
        )}
      </Empty>
    </Screen>
  );
}

function OfflineWayOut(): ReactNode {
  const t = useStrings();
  const offline = useIsOffline();
  if (useMe().role !== 'supervisor' || !offline) return null;
  return (
    <Notice tone="primary" message={t('teamOffline')}>
      <Button label={t('openTeam')} href="/team" />
    </Notice>
  );
}

interface Props {
  /** A control that acts on what the filters show. */
  accessory: (filter: MatrixFilter) => ReactNode;
}

function Matrix({ accessory }: Props): ReactNode {
  const t = useStrings();
  const today = useToday();
  const filter = useFilter();
  const { date = today } = filter;
  const asList = !useRoomForGrid();
  const roomy = useIsRoomy();
  const include = asList ? undefined : ('userIds' as const);
  const source = useApiQuery(getMatrixTotals, { query: { ...filter, include } });
  useRefreshOnReturn(getMatrixTotals);
  useRefreshOnReturn(listMatrix);
  useAnnounceFound(filter.search, source.data?.people);

  const Rows = asList ? MatrixList : MatrixGrid;
  const draw = (totals: MatrixTotals): ReactNode => (
    <>
      <Summary counts={totals.counts} />
      {totals.people > 0 ? (
        <Rows key={matrixHref(filter)} {...totals} />
      ) : (
        <Empty icon={SearchX} title={t('noMatches')} message={t('noMatchesMessage')} />
      )}
    </>
  );
  const Page = asList ? Column : GridPage;
  return (
    <Screen
      kind={asList ? 'wide' : 'fill'}
      title={t('title')}
      subtitle={date > today ? t('later', { date: formatDate(date) }) : t('today')}
      accessory={accessory(filter)}
      actions={
        roomy &&
        Object.values(filter).some(Boolean) && (
          <Button grow label={t('clear')} icon={X} onPress={clearFilter} />
        )
      }
    >
      <Page>
        <Filters />
        <Loaded source={source}>{draw}</Loaded>
        {!source.data && <OfflineWayOut />}
      </Page>
    </Screen>
  );
}

export function MatrixScreen(props: Props): ReactNode {
  return useRequirements()?.length === 0 ? <NoRequirements /> : <Matrix {...props} />;
}
