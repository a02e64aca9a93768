import type { ReactNode } from 'react';
import { formatMoment, Text } from '../ui';
import { usePulledAt } from './rows';
import { useStrings } from './strings';
import { useIsBehind } from './sync-context';

/** Only while the device cannot bring its records up to date. */
export function StaleRecordsAge(): ReactNode {
  const t = useStrings();
  const behind = useIsBehind();
  const pulledAt = usePulledAt();
  if (!behind || !pulledAt) return null;
  return (
    <Text variant="small" color="muted">
      {t('asOf', { time: formatMoment(pulledAt) })}
    </Text>
  );
}
