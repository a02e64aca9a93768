import { coursePass, type Attempt } from '@safety/domain';
import { sql } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import { aside, muted, strong, table } from '../layout';
import type { Printing } from '../printing';
import { STATUSES } from './certificates';

/** Each course with its latest pass and all its attempts. One withdrawn before any attempt is no record. */
export async function coursesOf(printing: Printing, userId: string): Promise<Content> {
  const { db, orgId, caller, day, now } = printing;
  const enrollments = await db
    .selectFrom('enrollments as e')
    .innerJoin('courses as c', (join) =>
      join.onRef('c.orgId', '=', 'e.orgId').onRef('c.id', '=', 'e.courseId'),
    )
    .select(['title', 'topic', 'validMonths', 'passedAt', 'dueOn', 'withdrawn'])
    .select(sql<Attempt[]>`attempts`.as('attempts'))
    .where('e.orgId', '=', orgId)
    .where('userId', '=', userId)
    .where(sql<boolean>`(not withdrawn or attempts <> '[]')`)
    .orderBy('title')
    .execute();

  function attemptLine({ number, outcome, score, startedAt, completedAt }: Attempt): string {
    const result = completedAt
      ? `${outcome} ${day(completedAt)}`
      : `started ${day(startedAt)}, not finished`;
    return `Attempt ${number}: ${result}${score === null ? '' : `, score ${score}`}`;
  }

  const asOf = { timeZone: caller.timeZone, today: day(now) };
  const rows = enrollments.map(
    ({ title, topic, validMonths, passedAt, dueOn, withdrawn, attempts }): Content[] => {
      const pass = passedAt && coursePass(passedAt, validMonths, asOf);
      return [
        [strong(title), aside(topic), aside(withdrawn && 'No longer assigned')],
        pass
          ? [
              STATUSES[pass.status],
              `Passed ${pass.passedOn}`,
              aside(pass.goodThrough && `Good through ${pass.goodThrough}`),
            ]
          : [strong('Not passed', 'warning'), aside(!withdrawn && dueOn && `Due ${dueOn}`)],
        attempts.length > 0 ? attempts.map(attemptLine) : muted('Not started'),
      ];
    },
  );
  return table({ Course: 4.4, Pass: 4, Attempts: 6.4 }, rows);
}
