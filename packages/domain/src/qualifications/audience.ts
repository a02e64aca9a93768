import { foldText } from '../text/search';

/** A person's job title and where they work. On a requirement, null is anyone or anywhere. */
export interface Posting {
  jobTitle: string | null;
  siteId: string | null;
}

/** The same for every spelling of a job title that differs only in case, accents or spacing. */
export const jobTitleKey = (title: string): string => foldText(title).replace(/\s+/g, '');

export function appliesTo(audience: Posting, person: Posting): boolean {
  if (audience.siteId !== null && audience.siteId !== person.siteId) return false;
  if (audience.jobTitle === null) return true;
  return jobTitleKey(audience.jobTitle) === jobTitleKey(person.jobTitle ?? '');
}

export interface JobTitleInUse {
  /** Its most common spelling. */
  title: string;
  people: number;
}

/** By `jobTitleKey`. */
export function jobTitlesInUse(
  people: readonly Pick<Posting, 'jobTitle'>[],
): Map<string, JobTitleInUse> {
  const spellings = new Map<string, number>();
  for (const { jobTitle } of people) {
    if (jobTitle) spellings.set(jobTitle, (spellings.get(jobTitle) ?? 0) + 1);
  }
  const titles = new Map<string, JobTitleInUse>();
  for (const [title, count] of [...spellings].sort((a, b) => b[1] - a[1])) {
    const key = jobTitleKey(title);
    const known = titles.get(key) ?? { title, people: 0 };
    titles.set(key, { ...known, people: known.people + count });
  }
  return titles;
}
