import { useMemo } from 'react';
import { useRows } from '../../core/rows';
import type { Option } from '../../ui/inputs/option-list';
import { folders } from './data';
import { placesIn } from './places';

/** For a `Select` of where to put something. Undefined while the disk is read. */
export function useFolderOptions(): Option<string>[] | undefined {
  const all = useRows(folders);
  return useMemo(() => all && placesIn(all), [all]);
}
