import type { ReactNode } from 'react';
import { useIsBehind, usePulledAt } from '../../core';
import { formatMoment, Text } from '../../ui';
import { useStrings } from './strings';

export function RecordsAge(): ReactNode {
  const t = useStrings();
  const pulledAt = usePulledAt();
  if (!pulledAt) return null;
  return (
    <Text variant="small" color="muted">
      {t('asOf', { time: formatMoment(pulledAt) })}
    </Text>
  );
}

/** Only while the device cannot bring its records up to date. */
export function StaleRecordsAge(): ReactNode {
  return useIsBehind() && <RecordsAge />;
}
