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
import { creditsOfStint, isStintVisible } from './queries';

export interface Asked {
  assignment: Assignment;
  /** Latest first. */
  periods: Period[];
}

interface Person {
  userId: string;
  name: string;
}

export interface Owed extends Person {
  assignmentId: string;
  duties: Duty[];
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

  // Days come as places in `dates`, unsorted: sorting and spelling them took 40% of the query.
  const { rows } = await sql<Person & { place: number; stints: Stint[]; days: number[] }>`
    select asked.place, s.user_id, s.stints, (select name from users where id = s.user_id),
      to_json(array(
        select width_bucket(c.submitted_at, ${starts}) - 1
        from ${creditsOfStint}
          and c.submitted_at >= ${starts}[asked.first - ${dayZero}]
          and c.submitted_at < coalesce(${starts}[asked.last + 1 - ${dayZero}], 'infinity')

      )) as days
    from jsonb_to_recordset(${jsonb(ranges)}) as asked (place int, id uuid, first date, last date)
    join assignments a on (a.org_id, a.id) = (${orgId}, asked.id)
    cross join lateral (
      select s.user_id,
        json_agg(json_build_object('startedOn', s.started_on, 'endedOn', s.ended_on)) as stints
      from assignment_stints s
      where (s.org_id, s.assignment_id) = (a.org_id, a.id) and ${isStintVisible(caller)}
        and (s.ended_on is null or s.ended_on >= greatest(asked.first, a.starts_on))
        and ${onlyUserIds ? isAnyOf('s.userId', onlyUserIds) : true}
      group by s.user_id
    ) s`.execute(db);

  return rows.map(({ place, userId, name, stints, days }) => {
    const { assignment, periods } = asked[place] as Asked;
    const doneOn = days.sort((a, b) => a - b).map((n) => dates[n] as CalendarDate);
    const duties = dutiesOf(assignment, periods, { stints, days: doneOn }, today);
    return { assignmentId: assignment.id, userId, name, duties };
  });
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
