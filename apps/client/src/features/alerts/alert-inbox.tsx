import { listAlerts } from '@safety/contract';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useApiList, useMe } from '../../core';
import { isWebBuild } from '../../platform/build';
import {
  Empty,
  formatMoment,
  List,
  ListDetail,
  Notice,
  Screen,
  Text,
  useSelection,
} from '../../ui';
import { AlertDetail, type KindParts } from './alert-detail';
import { AlertBadge, lookOf } from './alert-status';
import { useHeadline, usePushRegistration } from './data';
import { NotificationsNotice } from './notifications';
import { useStrings } from './strings';
import { TestAlertButton } from './test-alert';

/** One inbox for every kind of alert. What each kind adds to its page is handed in. */
export function AlertInbox({ kinds }: { kinds: Partial<Record<string, KindParts>> }): ReactNode {
  const t = useStrings();
  const headlineOf = useHeadline();
  const source = useApiList(listAlerts, { query: {} });
  const noPush = usePushRegistration();
  const { selectedId, linkTo } = useSelection('/alerts');

  const list = (
    <Screen title={t('title')} actions={useMe().role === 'admin' && <TestAlertButton />}>
      <NotificationsNotice message={t('withoutNotifications')} />
      {noPush && <Notice tone="warning" message={t('noPush')} />}
      <List
        label={t('title')}
        source={source}
        row={(alert) => ({
          title: headlineOf(alert),
          stamp: formatMoment(alert.raisedAt),
          tone: lookOf(alert).tone,
          badges: <AlertBadge alert={alert} />,
          ...linkTo(alert.id),
        })}
        columns={[
          { title: t('alert'), weight: 1.6 },
          {
            title: t('raised'),
            cell: ({ raisedAt }) => <Text variant="stamp">{formatMoment(raisedAt)}</Text>,
          },
          { title: t('status'), cell: (alert) => <AlertBadge alert={alert} /> },
          { title: t('outcome'), weight: 1.3, cell: ({ outcome }) => outcome && t(outcome) },
        ]}
        empty={<Empty icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {isWebBuild && (
        <Text variant="small" color="muted">
          {t('browserOnly')}
        </Text>
      )}
    </Screen>
  );
  const detail = selectedId && <AlertDetail key={selectedId} id={selectedId} kinds={kinds} />;
  return <ListDetail list={list} detail={detail} />;
}
