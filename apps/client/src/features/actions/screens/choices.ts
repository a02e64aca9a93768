import { useMemo } from 'react';
import type { Option } from '../../../ui/option-list';
import { assetOptions, useRegister } from '../../assets';
import { useSites } from '../../organization';
import { useDirectory } from '../../people';
import { useStrings } from './strings';

/** A filter also offers what is deactivated, closed or retired, since old actions name it. */
type Among = 'all' | 'current';

export function usePersonOptions(among: Among): Option<string>[] {
  const t = useStrings();
  const people = useDirectory()?.all;
  return useMemo(
    () =>
      (people ?? [])
        .filter(({ active }) => among === 'all' || active)
        .map(({ id, name, jobTitle, active }) => ({
          value: id,
          label: name,
          detail: active ? (jobTitle ?? undefined) : t('deactivated'),
        })),
    [people, among, t],
  );
}

export function useAssetOptions(among: Among): Option<string>[] {
  const assets = useRegister()?.all;
  return useMemo(
    () => assetOptions((assets ?? []).filter(({ retired }) => among === 'all' || !retired)),
    [assets, among],
  );
}

export function useSiteOptions(among: Among): Option<string>[] {
  return (useSites()?.all ?? [])
    .filter(({ closed }) => among === 'all' || !closed)
    .map(({ id, name }) => ({ value: id, label: name }));
}
