import {
  getActionOverview,
  getAssignmentTotals,
  getExpiryOverview,
  getReadinessOverview,
} from '@safety/contract';
import type { ReactNode } from 'react';
import { useMe, useOrganization, useToday } from '../../../core';
import { useFreshFigures } from '../../../core/refresh-on-return';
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

export function OverviewScreen(): ReactNode {
  const t = useStrings();
  const { name } = useOrganization();
  const scope = useMe().role === 'admin' ? name : t('yourTeams');
  useFreshFigures(SOURCES);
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
