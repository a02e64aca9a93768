import { assignedFormsFeed } from '@safety/contract';
import type { Instant } from '@safety/domain';
import { sql } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import { creditsOfStint } from './queries';

const latestCredit = sql<{ submittedAt: Instant }>`(
  select c.submitted_at, c.xid from ${creditsOfStint} and s.ended_on is null
  order by c.submitted_at desc limit 1
)`;

/** A row also changes with its latest form, which is how a signer's own devices learn of it. */
export const assignedFormSource = feedSource(assignedFormsFeed, ({ db, orgId, caller }) =>
  db
    .selectFrom('assignmentStints as s')
    .innerJoin('assignments as a', (join) =>
      join.onRef('a.orgId', '=', 's.orgId').onRef('a.id', '=', 's.assignmentId'),
    )
    .leftJoinLateral(latestCredit.as('latest'), (join) => join.onTrue())
    .select(['s.id', 'a.templateId', 'a.repeat', 'a.weekdays', 'a.startsOn', 'a.dueOn'])
    .select(['a.assignedAt', 'latest.submittedAt as lastSubmittedAt'])
    .select(sql<string>`greatest(s.xid, latest.xid)`.as('xid'))
    .select(sql<boolean>`s.ended_on is not null`.as('gone'))
    .where('s.orgId', '=', orgId)
    .where('s.userId', '=', caller.id),
);
