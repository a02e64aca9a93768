import { pullState } from '@safety/sync';
import type { ReactNode } from 'react';
import { useRow, useSyncStatus } from '../../core';
import { formatMoment, Text } from '../../ui';
import { useStrings } from './strings';

export function RecordsAge(): ReactNode {
  const t = useStrings();
  const pulled = useRow(pullState, 'pull');
  if (!pulled) return null;
  return (
    <Text variant="small" color="muted">
      {t('asOf', { time: formatMoment(pulled.pulledAt) })}
    </Text>
  );
}

/** Only while the device cannot bring its records up to date. */
export function StaleRecordsAge(): ReactNode {
  const stale = useSyncStatus(
    ({ connection, pullFailed }) => pullFailed || connection === 'offline',
  );
  return stale && <RecordsAge />;
}
