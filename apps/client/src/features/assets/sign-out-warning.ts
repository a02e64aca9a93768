import { useEntries } from '../../core';
import { stopAsset } from './offline';
import { useStrings } from './strings';

/** The next person would find the asset in service. */
export function useUnsentStopWarning(): string {
  const t = useStrings();
  return useEntries(stopAsset).length > 0 ? t('signOutUnsentStop') : '';
}
