import { assetTitle, dateIn, daysBetween, hasPaidFeatures } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { useOrganization, useSyncStatus, useToday } from '../../../core';
import { Button, Empty, Loaded } from '../../../ui';
import { BarChart } from '../../../ui/charts/bar-chart';
import type { Bar } from '../../../ui/charts/bar-row';
import { ChartCard } from '../../../ui/charts/chart-card';
import { Headline } from '../../../ui/charts/headlines';
import { useRegister } from '../../assets';
import { Paid, usePlan } from '../../organization';
import { Attention } from './attention';
import { LOOKS } from './looks';
import { useStrings } from './strings';

const LIST = '/equipment?show=outOfService';

interface Fleet {
  size: number;
  stopped: Bar<'days'>[];
}

/** From the device, like the list that it leads to, so a stop that is still queued counts in both. */
function useFleet(): Fleet | undefined {
  const register = useRegister();
  const today = useToday();
  const { timeZone } = useOrganization();
  return useMemo(() => {
    if (!register) return undefined;
    const inUse = register.all.filter(({ retired }) => !retired);
    const stopped = inUse.flatMap((asset) => {
      const { id } = asset;
      const [stop] = register.stopsOf(id);
      if (!stop) return [];
      const days = Math.max(0, daysBetween(dateIn(timeZone, stop.at), today)) + 1;
      const href = (): string => `/equipment/${id}`;
      return { id, label: assetTitle(asset), note: stop.reason, counts: { days }, href };
    });
    return { size: inUse.length, stopped: stopped.sort((a, b) => b.counts.days - a.counts.days) };
  }, [register, today, timeZone]);
}

export function OutOfService(): ReactNode {
  const t = useStrings();
  const plan = usePlan();
  const fleet = useFleet();
  const error = useSyncStatus(({ pullFailed }) => pullFailed);
  if (plan && !hasPaidFeatures(plan)) {
    return <Headline label={t('assets')} note={t('locked')} icon={Lock} href={LIST} />;
  }
  return (
    <Attention
      label={t('assets')}
      href={LIST}
      look="stop"
      source={{ data: fleet, error }}
      read={({ size, stopped }) =>
        size > 0
          ? { count: stopped.length, note: t('ofAssets', { count: size }) }
          : { note: t('noAssets') }
      }
    />
  );
}

export function AssetsChart(): ReactNode {
  const t = useStrings();

  function draw({ size, stopped }: Fleet): ReactNode {
    if (stopped.length === 0) {
      const state = size > 0 ? 'allInService' : 'noAssets';
      return (
        <Empty icon={Forklift} title={t(state)} message={t(`${state}Message`)}>
          <Button label={t('openAssets')} href="/equipment" />
        </Empty>
      );
    }
    const series = [{ key: 'days', label: t('daysOut'), ...LOOKS.stop }] as const;
    return (
      <BarChart scale="count" series={series} bars={stopped}>
        <Button variant="quiet" label={t('allOut', { count: stopped.length })} href={LIST} />
      </BarChart>
    );
  }

  return (
    <ChartCard title={t('assets')} subtitle={t('assetsNote')}>
      <Paid feature={t('assetsFeature')}>
        <Loaded source={{ data: useFleet() }}>{draw}</Loaded>
      </Paid>
    </ChartCard>
  );
}
