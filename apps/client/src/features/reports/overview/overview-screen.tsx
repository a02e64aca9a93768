import {
  getActionOverview,
  getAssignmentTotals,
  getExpiryOverview,
  getReadinessOverview,
} from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useMe, useOrganization, useSync, useToday } from '../../../core';
import { every } from '../../../core/live';
import { Column, formatDate, Screen } from '../../../ui';
import { ChartGrid } from '../../../ui/charts/chart-card';
import { Headlines } from '../../../ui/charts/headlines';
import { ActionsChart, Overdue } from './actions';
import { AssetsChart, OutOfService } from './assets';
import { Expired, ExpiryChart } from './expiries';
import { FormsChart, Missed } from './forms';
import { NotReady, ReadinessChart } from './readiness';
import { useStrings } from './strings';

const SOURCES = [getReadinessOverview, getExpiryOverview, getAssignmentTotals, getActionOverview];

/** Counts again on each return to the screen, and every minute while it is in front. */
function useFreshFigures(): void {
  const queries = useQueryClient();
  const sync = useSync();
  useFocusEffect(
    useCallback(() => {
      function refresh(): void {
        void sync.pull();
        for (const { path } of SOURCES) {
          void queries.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
        }
      }
      refresh();
      return every(MINUTE, refresh);
    }, [queries, sync]),
  );
}

export function OverviewScreen(): ReactNode {
  const t = useStrings();
  const { name } = useOrganization();
  const scope = useMe().role === 'admin' ? name : t('yourTeams');
  useFreshFigures();
  return (
    <Screen title={t('title')} subtitle={`${scope} · ${formatDate(useToday())}`}>
      <Column gap="lg">
        <Headlines label={t('attention')}>
          <NotReady />
          <Expired />
          <Missed />
          <Overdue />
          <OutOfService />
        </Headlines>
        <ChartGrid>
          <ReadinessChart by="teams" />
          <ReadinessChart by="sites" />
          <ExpiryChart />
          <FormsChart />
          <ActionsChart />
          <AssetsChart />
        </ChartGrid>
      </Column>
    </Screen>
  );
}
