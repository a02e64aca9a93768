import { outbox, put, setAside } from '@safety/sync';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { protectStorage } from '../platform/storage-protection';
import { Banner, Button, Card, Column, formatMoment, Notice, Row, Text } from '../ui';
import { usePulledAt, useRows } from './rows';
import { useStrings } from './strings';
import { useIsOffline, useSync, useSyncStatus } from './sync-context';

export function OfflineBanner(): ReactNode {
  const t = useStrings();
  const offline = useIsOffline();
  const count = useRows(outbox)?.filter(({ failure }) => !failure).length;
  const message = count ? t('offlineQueue', { count }) : t('offline');
  return offline && <Banner tone="warning" icon={WifiOff} message={message} />;
}

function SetAsideNotice(): ReactNode {
  const t = useStrings();
  const { store } = useSync();
  const unseen = useRows(setAside)?.filter(({ acknowledged }) => !acknowledged) ?? [];
  if (unseen.length === 0) return null;
  return (
    <Notice tone="warning" message={t('setAside', { count: unseen.length })}>
      <Button
        label={t('understood')}
        onPress={() =>
          store.write(unseen.map((row) => put(setAside, { ...row, acknowledged: true })))
        }
      />
    </Notice>
  );
}

function UnprotectedNotice(): ReactNode {
  const t = useStrings();
  const { data: isProtected } = useQuery({
    queryKey: ['storage protection'],
    queryFn: protectStorage,
  });
  return isProtected === false && <Notice tone="muted" message={t('unprotected')} />;
}

/** How much is unsent, how fresh the device's copy is, and "Sync now". Advice follows its children. */
export function SyncSummary({ children }: PropsWithChildren): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const entries = useRows(outbox) ?? [];
  const pulledAt = usePulledAt();
  const inFront = useIsFocused();
  const pullFailed = useSyncStatus(
    (status) => status.pullFailed && status.connection !== 'offline',
  );
  const refused = entries.filter(({ failure }) => failure).length;
  const waiting = entries.length > 0;

  return (
    <>
      <Card tone={refused > 0 ? 'danger' : waiting ? 'primary' : 'valid'}>
        <Row justify="space-between" wrap>
          <Column gap="xs">
            <Text variant="heading" aria-live={inFront ? 'polite' : undefined}>
              {waiting ? t('unsynced', { count: entries.length }) : t('allSent')}
            </Text>
            {pulledAt && (
              <Text variant="small" color="muted">
                {t('updatedAt', { time: formatMoment(pulledAt) })}
              </Text>
            )}
          </Column>
          <Button label={t('syncNow')} icon={RefreshCw} onPress={() => sync.syncNow()} />
        </Row>
        {refused > 0 && (
          <Text variant="label" color="danger">
            {t('refused', { count: refused })}
          </Text>
        )}
        {pullFailed && (
          <Text variant="label" color="warning">
            {t('pullFailed')}
          </Text>
        )}
      </Card>
      <SetAsideNotice />
      {children}
      {waiting && <UnprotectedNotice />}
    </>
  );
}
