import { assignedFormsFeed } from '@safety/contract';
import {
  periodOn,
  startOfDay,
  WEEKDAYS,
  type CalendarDate,
  type Instant,
  type Repeat,
} from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import { todayOf, type CallerContext } from '../../core/context';
import { creditsOfStint } from './queries';

const latestCredit = sql<{ submittedAt: Instant }>`(
  select c.submitted_at, c.xid from ${creditsOfStint} and s.ended_on is null
  order by c.submitted_at desc limit 1
)`;

/** A restored row keeps a transaction id of its old cluster, which may be ahead of all of this one's. */
const lastChange = sql<string>`coalesce((
  select max(stamp) from unnest(array[s.xid, latest.xid]) stamp
  where stamp < pg_snapshot_xmax(pg_current_snapshot())
), s.xid)`;

/** By the zone data that the supervisor's figures use, which PostgreSQL and a device may not share. */
function doneAsOf(context: CallerContext): RawBuilder<CalendarDate | null> {
  const today = todayOf(context);
  function opening(repeat: Repeat): Instant {
    const period = periodOn({ repeat, weekdays: WEEKDAYS, startsOn: today, dueOn: null }, today);
    return startOfDay(context.caller.timeZone, period?.start ?? today);
  }
  return sql`case when latest.submitted_at >= case a.repeat
    when 'daily' then ${opening('daily')}
    when 'weekly' then ${opening('weekly')}
    when 'monthly' then ${opening('monthly')}
    else a.assigned_at
  end then ${today}::date end`;
}

/** A row also changes with its latest form, which is how a signer's own devices learn of it. */
export const assignedFormSource = feedSource(assignedFormsFeed, (context) =>
  context.db
    .selectFrom('assignmentStints as s')
    .innerJoin('assignments as a', (join) =>
      join.onRef('a.orgId', '=', 's.orgId').onRef('a.id', '=', 's.assignmentId'),
    )
    .leftJoinLateral(latestCredit.as('latest'), (join) => join.onTrue())
    .select(['s.id', 'a.templateId', 'a.repeat', 'a.weekdays', 'a.startsOn', 'a.dueOn'])
    .select(['a.assignedAt', 'latest.submittedAt as lastSubmittedAt'])
    .select(doneAsOf(context).as('doneAsOf'))
    .select(lastChange.as('xid'))
    .select(sql<boolean>`s.ended_on is not null`.as('gone'))
    .where('s.orgId', '=', context.orgId)
    .where('s.userId', '=', context.caller.id),
);
