import type { MatrixFilter, MatrixStatus, Requirement } from '@safety/contract';
import {
  appliesTo,
  distinctQualifications,
  readinessStatus,
  type CalendarDate,
  type Posting,
  type ReadinessStatus,
} from '@safety/domain';
import type { CallerContext } from '../../../core/context';
import { NAME_ORDER } from '../../people';
import { dayAsked } from '../readiness';
import { selectRequirements } from '../requirements';
import { readHoldings } from './holdings';
import { peopleMatching } from './people';

export interface Surveyed extends Posting {
  id: string;
  status: ReadinessStatus;
  expiring: boolean;
  /** The columns that are required of them, and those of them that they meet, by position. */
  required: readonly number[];
  met: readonly number[];
}

export interface Survey {
  date: CalendarDate;
  columns: Requirement[];
  people: Surveyed[];
}

/** The status of everyone whom the filter lets through, by name, without their reasons. */
export async function survey(context: CallerContext, filter: MatrixFilter): Promise<Survey> {
  const date = dayAsked(context, filter.date);
  const requirements = await selectRequirements(context).execute();
  const columns = distinctQualifications(requirements);
  const found = await context.db
    .selectFrom('users')
    .select(['id', 'jobTitle', 'siteId'])
    .where(await peopleMatching(context, filter))
    .orderBy(NAME_ORDER)
    .orderBy('id')
    .execute();
  const userIds = found.map(({ id }) => id);
  const holdings = await readHoldings(context, columns, userIds, date);

  function columnsFor(posting: Posting): number[] {
    const theirs = requirements.filter((one) => appliesTo(one, posting));
    const targets = new Set(theirs.map(({ targetId }) => targetId));
    return columns.flatMap(({ targetId }, at) => (targets.has(targetId) ? at : []));
  }
  const byPosting = new Map<string, number[]>();
  const people = found.map(({ id, jobTitle, siteId }) => {
    const posting = [siteId, jobTitle].join();
    const required = byPosting.get(posting) ?? columnsFor({ jobTitle, siteId });
    byPosting.set(posting, required);
    const { held, lasting } = holdings.get(id) ?? {};
    const met = required.filter((at) => held?.[at] === '1');
    const expiring = met.some((at) => lasting?.[at] !== '1');
    const status = readinessStatus(required.length, met.length);
    return { id, jobTitle, siteId, required, met, expiring, status };
  });
  return { date, columns, people: narrow(people, columns, filter) };
}

export const hasStatus = (person: Surveyed, status: MatrixStatus): boolean =>
  status === 'expiring' ? person.expiring : person.status === status;

function narrow(
  people: Surveyed[],
  columns: Requirement[],
  { status, lacking }: MatrixFilter,
): Surveyed[] {
  const at = columns.findIndex(({ targetId }) => targetId === lacking);
  return people.filter(
    (person) =>
      (!status || hasStatus(person, status)) &&
      (!lacking || (person.required.includes(at) && !person.met.includes(at))),
  );
}
