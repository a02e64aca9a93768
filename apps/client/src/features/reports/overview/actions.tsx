import { getActionOverview, type Answer } from '@safety/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { hrefOf } from '../../../core/href';
import { Button, Empty, Loaded } from '../../../ui';
import { BarChart } from '../../../ui/charts/bar-chart';
import { ChartCard } from '../../../ui/charts/chart-card';
import { Attention } from './attention';
import { LOOKS } from './looks';
import { useStrings } from './strings';

export function Overdue(): ReactNode {
  const t = useStrings();
  return (
    <Attention
      label={t('overdueActions')}
      href="/actions?overdue=true"
      look="late"
      source={useApiQuery(getActionOverview, {})}
      read={({ open, overdue }) => ({
        count: overdue,
        note: open > 0 ? t('ofOpen', { count: open }) : t('noActions'),
      })}
    />
  );
}

export function ActionsChart(): ReactNode {
  const t = useStrings();

  function draw({ open, completed, owners }: Answer<typeof getActionOverview>): ReactNode {
    const toClose = completed > 0 && (
      <Button
        variant="quiet"
        label={t('toClose', { count: completed })}
        href="/actions?state=completed"
      />
    );
    if (open === 0) {
      return (
        <Empty icon={Wrench} title={t('noActions')} message={t('noActionsMessage')}>
          {toClose || <Button label={t('openActions')} href="/actions" />}
        </Empty>
      );
    }
    return (
      <BarChart<'overdue' | 'onTime'>
        scale="count"
        series={[
          { key: 'overdue', label: t('overdue'), ...LOOKS.late },
          { key: 'onTime', label: t('onTime'), ...LOOKS.waiting },
        ]}
        bars={owners.map((owner) => ({
          id: owner.id,
          label: owner.name,
          note: t('openCount', { count: owner.open }),
          counts: { overdue: owner.overdue, onTime: owner.open - owner.overdue },
          href(part) {
            const overdue = part && String(part === 'overdue');
            return hrefOf('/actions', { state: 'open', overdue, ownerId: owner.id });
          },
        }))}
      >
        <Button variant="quiet" label={t('allOpen', { count: open })} href="/actions?state=open" />
        {toClose}
      </BarChart>
    );
  }

  return (
    <ChartCard title={t('actions')} subtitle={t('actionsNote')}>
      <Loaded source={useApiQuery(getActionOverview, {})}>{draw}</Loaded>
    </ChartCard>
  );
}
