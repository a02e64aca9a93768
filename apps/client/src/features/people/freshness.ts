import { usePulledAt } from '../../core';
import { formatMoment } from '../../ui';
import { useStrings } from './strings';

/** When the device last heard from the server. Other people's records may have changed since. */
export function useFreshness(): string | undefined {
  const t = useStrings();
  const pulledAt = usePulledAt();
  return pulledAt && t('updatedAt', { time: formatMoment(pulledAt) });
}
