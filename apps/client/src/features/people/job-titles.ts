import { jobTitlesInUse, type JobTitleInUse } from '@safety/domain';
import { useMemo } from 'react';
import { compareNames } from '../../ui';
import { useManagedPeople } from './data';

/** Of the active people whom the signed-in person looks after, in order and by `jobTitleKey`. */
export function useJobTitles(): Map<string, JobTitleInUse> | undefined {
  const people = useManagedPeople();
  return useMemo(() => {
    if (!people) return undefined;
    const titles = [...jobTitlesInUse(people.all.filter(({ active }) => active))];
    return new Map(titles.sort(([, a], [, b]) => compareNames(a.title, b.title)));
  }, [people]);
}
