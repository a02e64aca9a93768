import { getExpiryOverview, type Answer } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useApiQuery, useMe } from '../../../core';
import { hrefOf } from '../../../core/href';
import { Button, Empty, Loaded } from '../../../ui';
import { ChartCard } from '../../../ui/charts/chart-card';
import { ColumnChart } from '../../../ui/charts/column-chart';
import { dateFormat, formatMonth } from '../../../ui/format';
import { Attention } from './attention';
import { useStrings } from './strings';

const LIST = '/reports/certificates';
const EXPIRED = hrefOf(LIST, { status: 'expired' });

const shortMonth = dateFormat({ month: 'short' });

export function Expired(): ReactNode {
  const t = useStrings();
  return (
    <Attention
      label={t('expiredCertificates')}
      href={EXPIRED}
      look="stop"
      source={useApiQuery(getExpiryOverview, {})}
      read={({ dated, expired, expiring }) =>
        dated > 0
          ? { count: expired, note: t('expiringSoon', { count: expiring }) }
          : { note: t('noExpiries') }
      }
    />
  );
}

export function ExpiryChart(): ReactNode {
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';

  function draw({ dated, expired, months }: Answer<typeof getExpiryOverview>): ReactNode {
    if (dated === 0) {
      const message = t(isAdmin ? 'noExpiriesAdmin' : 'noExpiriesOther');
      return (
        <Empty icon={Award} title={t('noExpiries')} message={message}>
          <Button
            label={t(isAdmin ? 'importCertificates' : 'openTeam')}
            href={isAdmin ? '/imports/new?kind=certificates' : '/team'}
          />
        </Empty>
      );
    }
    const description = t('expiredColumn', { count: expired });
    return (
      <ColumnChart
        columns={[
          { label: t('expired'), description, count: expired, tone: 'danger', href: EXPIRED },
          ...months.map(({ from, to, count }, index) => ({
            label: shortMonth(from),
            detail: index === 0 || from.endsWith('-01-01') ? from.slice(0, 4) : undefined,
            description: t('monthColumn', { month: formatMonth(from), count }),
            count,
            tone: 'primary' as const,
            href: hrefOf(LIST, { expiresFrom: from, expiresTo: to }),
          })),
        ]}
      />
    );
  }

  return (
    <ChartCard wide title={t('expiries')} subtitle={t('expiriesNote')}>
      <Loaded source={useApiQuery(getExpiryOverview, {})}>{draw}</Loaded>
    </ChartCard>
  );
}
