import { listScans, type QrScan } from '@safety/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useApiList, useEntries, useMe } from '../../../core';
import { useLive } from '../../../core/live';
import { Badge, Empty, formatMoment, List, Notice, Screen, Select, Text } from '../../../ui';
import { useSites } from '../../organization';
import { useDirectory, usePersonOptions } from '../../people';
import { STATUS_LOOKS } from '../badges';
import { REASON_LOOKS } from './looks';
import { logScan } from './offline';
import { useStrings } from './strings';

const ANYONE = 'anyone';
const LOOKS = { ...STATUS_LOOKS, ...REASON_LOOKS, unanswered: REASON_LOOKS.offline };

export function ScanLog(): ReactNode {
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  const directory = useDirectory();
  const people = usePersonOptions(directory?.all, 'all');
  const sites = useSites();
  const unsent = useEntries(logScan).length;
  const [userId, setUserId] = useState<string>();
  const scans = useApiList(listScans, { query: { userId } });
  useLive(listScans);

  const nameOf = (id: string | null): string =>
    id ? (directory?.get(id)?.name ?? t('notSynced')) : t('nobody');
  const siteOf = ({ siteId }: QrScan): string | undefined => sites?.get(siteId)?.name;
  const badgeOf = ({ outcome }: QrScan): ReactNode => (
    <Badge label={t(`outcome.${outcome}`)} {...LOOKS[outcome]} />
  );

  return (
    <Screen title={t('log')} subtitle={t(isAdmin ? 'allScans' : 'myScans')} parent="/scan">
      {unsent > 0 && <Notice tone="primary" message={t('unsent', { count: unsent })} />}
      <Select
        unlabelled
        label={t('person')}
        clearable={userId !== undefined}
        options={[{ value: ANYONE, label: t('anyone') }, ...people]}
        value={userId ?? ANYONE}
        onChange={(value) => setUserId(directory?.get(value)?.id)}
      />
      <List
        key={userId}
        label={t('log')}
        source={directory ? scans : { data: undefined }}
        empty={<Empty icon={ScrollText} title={t('noScans')} message={t('noScansMessage')} />}
        row={(scan) => ({
          title: nameOf(scan.userId),
          subtitle: [siteOf(scan), isAdmin && t('by', { name: nameOf(scan.scannerId) })]
            .filter(Boolean)
            .join(' · '),
          stamp: formatMoment(scan.at),
          tone: LOOKS[scan.outcome].tone,
          badges: badgeOf(scan),
        })}
        columns={[
          { title: t('person') },
          { title: t('outcome'), cell: badgeOf },
          { title: t('site'), cell: siteOf },
          { title: t('scanner'), cell: ({ scannerId }) => nameOf(scannerId) },
          { title: t('when'), cell: ({ at }) => <Text variant="stamp">{formatMoment(at)}</Text> },
        ]}
      />
    </Screen>
  );
}
