import type { Assignment, Page, PersonDuty, PersonTally } from '@safety/contract';
import { periodsUpTo, tallyDuties, type Period } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CallerContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { NAME_ORDER } from '../people';
import { lastDayOf, pageOfPeriods } from './by-period';
import { readDuties, withNames, withSubmissions } from './duties';
import { isStintVisible } from './queries';

function visibleStints({ orgId, caller }: CallerContext, { id }: Assignment): RawBuilder<unknown> {
  return sql`assignment_stints s
    join assignments a on (a.org_id, a.id) = (s.org_id, s.assignment_id)
    where (a.org_id, a.id) = (${orgId}, ${id}) and ${isStintVisible(caller)}`;
}

export async function talliesByPerson(
  context: CallerContext,
  assignment: Assignment,
  cursor: string | undefined,
): Promise<Page<PersonTally>> {
  const people = context.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(sql<boolean>`id in (select s.user_id from ${visibleStints(context, assignment)})`);
  const page = await readPage(people, { by: NAME_ORDER, id: 'id' }, cursor);
  const periods = periodsUpTo(assignment, lastDayOf(context, assignment));
  const userIds = page.items.map(({ id }) => id);
  const owed = await readDuties(context, [{ assignment, periods }], userIds);
  const items = page.items.map((person) => ({
    ...person,
    ...tallyDuties(owed.find(({ userId }) => userId === person.id)?.duties ?? []),
  }));
  return { ...page, items };
}

export async function dutiesOfPerson(
  context: CallerContext,
  assignment: Assignment,
  userId: string,
  cursor: string | undefined,
): Promise<Page<PersonDuty>> {
  const { rows } = await sql<Period>`
    select min(s.started_on) as start,
      max(coalesce(s.ended_on, ${lastDayOf(context, assignment)})) as end
    from ${visibleStints(context, assignment)} and s.user_id = ${userId}
    group by s.user_id`.execute(context.db);
  const [theirTime] = rows;
  if (!theirTime) throw notFound();

  const { items: periods, nextCursor } = pageOfPeriods(assignment, theirTime, cursor);
  const owed = await readDuties(context, [{ assignment, periods }], [userId]);
  const duties = (await withNames(context, owed)).flatMap(({ name, duties }) =>
    duties.map((one) => ({ ...one, userId, name })),
  );
  return { items: await withSubmissions(context, assignment.id, duties), nextCursor };
}
