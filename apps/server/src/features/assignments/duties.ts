import type { Assignment, PersonDuty } from '@safety/contract';
import {
  addDays,
  daysBetween,
  dutiesOf,
  startOfDay,
  type CalendarDate,
  type Duty,
  type Period,
  type Stint,
} from '@safety/domain';
import { sql } from 'kysely';
import { todayOf, type CallerContext } from '../../core/context';
import { isAnyOf, jsonb } from '../../core/database/sql';
import { isReadable } from '../people';
import { creditsOfAssignment, creditsOfStint, isStintVisible } from './queries';

export interface Asked {
  assignment: Assignment;
  /** Latest first. */
  periods: Period[];
}

interface Person {
  userId: string;
  name: string;
}

export interface Owed {
  userId: string;
  assignmentId: string;
  duties: Duty[];
}

interface Row {
  place: number;
  people: [userId: string, stints: Stint[]][] | null;
  /** As places in a list of dates, unsorted: spelling and sorting them took 40% of the query. */
  days: [userId: string, places: number[]][] | null;
}

/** What each person whom the caller may see owed in these periods of these assignments. */
export async function readDuties(
  context: CallerContext,
  asked: readonly Asked[],
  onlyUserIds?: readonly string[],
): Promise<Owed[]> {
  const { db, orgId, caller } = context;
  const today = todayOf(context);
  const ranges = asked.flatMap(({ assignment: { id, repeat }, periods }, place) => {
    const [first, last] = [periods.at(-1)?.start, periods[0]?.end];
    return first ? { place, id, first, last: repeat === 'once' ? today : last } : [];
  });
  const [dayOne = today] = ranges.map(({ first }) => first).sort();
  const dates = Array.from({ length: daysBetween(dayOne, today) + 1 }, (_, n) =>
    addDays(dayOne, n),
  );
  const dayStarts = dates.map((date) => startOfDay(caller.timeZone, date));
  const [starts, dayZero] = [sql`(${dayStarts}::timestamptz[])`, sql`${addDays(dayOne, -1)}::date`];

  const { rows } = await sql<Row>`
    select asked.place, people, (
      select json_agg(json_build_array(user_id, days)) from (
        select c.user_id, array_agg(width_bucket(c.submitted_at, ${starts}) - 1) as days
        from ${creditsOfAssignment} and c.user_id = any(ids)
          and c.submitted_at >= ${starts}[asked.first - ${dayZero}]
          and c.submitted_at < coalesce(${starts}[asked.last + 1 - ${dayZero}], 'infinity')
        group by c.user_id
      ) credits
    ) as days
    from jsonb_to_recordset(${jsonb(ranges)}) as asked (place int, id uuid, first date, last date)
    join assignments a on (a.org_id, a.id) = (${orgId}, asked.id)
    cross join lateral (
      select array_agg(user_id) as ids, json_agg(json_build_array(user_id, stints)) as people from (
        select s.user_id,
          json_agg(json_build_object('startedOn', s.started_on, 'endedOn', s.ended_on)) as stints
        from assignment_stints s
        where (s.org_id, s.assignment_id) = (a.org_id, a.id) and ${isStintVisible(caller)}
          and (s.ended_on is null or s.ended_on >= greatest(asked.first, a.starts_on))
          and ${onlyUserIds ? isAnyOf('s.userId', onlyUserIds) : true}
        group by s.user_id
      ) s
    ) assignees`.execute(db);

  return rows.flatMap(({ place, people, days }) => {
    const { assignment, periods } = asked[place] as Asked;
    const daysOf = new Map(days);
    return (people ?? []).map(([userId, stints]) => {
      const doneOn = (daysOf.get(userId) ?? [])
        .sort((a, b) => a - b)
        .map((n) => dates[n] as CalendarDate);
      const duties = dutiesOf(assignment, periods, { stints, days: doneOn }, today);
      return { assignmentId: assignment.id, userId, duties };
    });
  });
}

export async function withNames<T extends { userId: string }>(
  context: CallerContext,
  items: readonly T[],
): Promise<(T & Person)[]> {
  const people = await context.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(isAnyOf('id', [...new Set(items.map(({ userId }) => userId))]))
    .execute();
  const names = new Map(people.map(({ id, name }) => [id, name]));
  return items.map((item) => ({ name: names.get(item.userId) ?? '', ...item }));
}

/** Finds what each duty was done with: that day's first form, among those the caller may read if any. */
export async function withSubmissions(
  { db, orgId, caller }: CallerContext,
  assignmentId: string,
  duties: readonly (Duty & Person)[],
): Promise<PersonDuty[]> {
  const days = duties.flatMap(({ userId, doneOn }, place) => {
    if (!doneOn) return [];
    const [opens, closes] = [0, 1].map((n) => startOfDay(caller.timeZone, addDays(doneOn, n)));
    return { place, user_id: userId, opens, closes };
  });
  const readable = isReadable(caller, 'c.submitterId');
  const { rows } = await sql<NonNullable<PersonDuty['submission']> & { place: number }>`
    select s.place, done.*
    from jsonb_to_recordset(${jsonb(days)})
      as s (place int, user_id uuid, opens timestamptz, closes timestamptz)
    join assignments a on (a.org_id, a.id) = (${orgId}, ${assignmentId})
    cross join lateral (
      select * from (
        select case when ${readable} then c.submission_id end as id,
          c.submitter_id as user_id, c.submitted_at
        from ${creditsOfStint}
          and c.submitted_at >= s.opens and c.submitted_at < s.closes
      ) forms order by id is null, submitted_at limit 1
    ) done`.execute(db);
  return duties.map((duty, index) => ({
    ...duty,
    id: `${duty.userId} ${duty.period.start} ${duty.state}`,
    submission: rows.find(({ place }) => place === index) ?? null,
  }));
}
