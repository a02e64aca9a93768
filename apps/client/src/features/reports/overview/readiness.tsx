import { getReadinessOverview, type Answer } from '@safety/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApiQuery, useMe } from '../../../core';
import { hrefOf } from '../../../core/href';
import { Button, Empty, Loaded } from '../../../ui';
import { BarChart } from '../../../ui/charts/bar-chart';
import { ChartCard } from '../../../ui/charts/chart-card';
import { Attention } from './attention';
import { LOOKS } from './looks';
import { useStrings } from './strings';

type Readiness = Answer<typeof getReadinessOverview>;
type Counts = Readiness['all'];

const ICONS = { requirements: ListChecks, teams: Users, sites: MapPin };
const FILTERS = { teams: 'teamId', sites: 'siteId' };

const peopleIn = ({ ready, notReady, unset }: Counts): number => ready + notReady + unset;
const isJudged = (counts: Counts): boolean => counts.unset < peopleIn(counts);

export function NotReady(): ReactNode {
  const t = useStrings();
  return (
    <Attention
      label={t('peopleNotReady')}
      href="/matrix?status=notReady"
      look="stop"
      source={useApiQuery(getReadinessOverview, {})}
      read={({ all }) =>
        isJudged(all)
          ? { count: all.notReady, note: t('readyOf', { ready: all.ready, all: peopleIn(all) }) }
          : { note: t('noRequirements') }
      }
    />
  );
}

function SetUp({ what }: { what: keyof typeof ICONS }): ReactNode {
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  return (
    <Empty
      icon={ICONS[what]}
      title={t(what === 'requirements' ? 'noRequirements' : `${what}Empty`)}
      message={t(`${what}${isAdmin ? 'Admin' : 'Other'}`)}
    >
      {isAdmin && <Button label={t(`${what}Button`)} href={`/organization/${what}`} />}
    </Empty>
  );
}

export function ReadinessChart({ by }: { by: keyof typeof FILTERS }): ReactNode {
  const t = useStrings();

  function draw(readiness: Readiness): ReactNode {
    if (readiness[by].length === 0) return <SetUp what={by} />;
    if (!isJudged(readiness.all)) return <SetUp what="requirements" />;
    return (
      <BarChart<keyof Counts>
        scale="share"
        series={[
          { key: 'notReady', label: t('notReady'), ...LOOKS.stop },
          { key: 'ready', label: t('ready'), ...LOOKS.good },
          { key: 'unset', label: t('unset'), ...LOOKS.unset, optional: true },
        ]}
        bars={readiness[by].map(({ id, name, ...counts }) => ({
          id,
          label: name,
          note: t('people', { count: peopleIn(counts) }),
          counts,
          href: (status) => hrefOf('/matrix', { status, [FILTERS[by]]: id }),
        }))}
      />
    );
  }

  return (
    <ChartCard title={t(by)} subtitle={t(`${by}Note`)}>
      <Loaded source={useApiQuery(getReadinessOverview, {})}>{draw}</Loaded>
    </ChartCard>
  );
}
