import type { DirectoryEntry } from '@safety/contract';
import { useMemo } from 'react';
import { isStillOffered, type StillOffered } from '../../core/named-rows';
import { defineStrings } from '../../ui';
import type { Option } from '../../ui/inputs/option-list';

const useStrings = defineStrings('person-options', { deactivated: 'Deactivated' });

/** For a picker: those of `people` who are active, and `also` some who are not. */
export function usePersonOptions(
  people: readonly DirectoryEntry[] | undefined,
  also?: StillOffered,
): Option<string>[] {
  const t = useStrings();
  return useMemo(
    () =>
      (people ?? [])
        .filter(({ id, active }) => active || isStillOffered(id, also))
        .map(({ id, name, jobTitle, active }) => ({
          value: id,
          label: name,
          detail: active ? (jobTitle ?? undefined) : t('deactivated'),
        })),
    [people, also, t],
  );
}
