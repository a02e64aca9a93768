import { isStillOffered, type StillOffered } from '../../core/named-rows';
import { defineStrings } from '../../ui';
import type { Option } from '../../ui/inputs/option-list';
import { useSites } from './data';

const useStrings = defineStrings('site-options', { closed: 'Closed' });

/** For a picker: the open sites, and `also` some that are closed. */
export function useSiteOptions(also?: StillOffered): Option<string>[] {
  const t = useStrings();
  return (useSites()?.all ?? [])
    .filter(({ id, closed }) => !closed || isStillOffered(id, also))
    .map(({ id, name, closed }) => ({
      value: id,
      label: name,
      detail: closed ? t('closed') : undefined,
    }));
}
