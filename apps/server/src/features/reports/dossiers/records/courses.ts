import { coursePass, formatNumber, type Attempt } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { sql } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import { aside, muted, strong, table } from '../layout';
import type { Printing } from '../printing';
import { statusOf } from './certificates';

const ATTEMPTS: Record<Attempt['outcome'], Sentence> = {
  open: 'Attempt {{number}}: started {{date}}, not finished',
  failed: 'Attempt {{number}}: failed {{date}}',
  passed: 'Attempt {{number}}: passed {{date}}',
};

/** Each course with its latest pass and all its attempts. One withdrawn before any attempt is no record. */
export async function coursesOf(printing: Printing, userId: string): Promise<Content> {
  const { db, orgId, caller, t, day, date, now } = printing;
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
    const attempt = t(ATTEMPTS[completedAt ? outcome : 'open'], {
      number,
      date: date(day(completedAt ?? startedAt)),
    });
    if (score === null) return attempt;
    return t('{{attempt}}, score {{score}}', {
      attempt,
      score: formatNumber(score, t.decimalMark()),
    });
  }

  const asOf = { timeZone: caller.timeZone, today: day(now) };
  const rows = enrollments.map(
    ({ title, topic, validMonths, passedAt, dueOn, withdrawn, attempts }): Content[] => {
      const pass = passedAt && coursePass(passedAt, validMonths, asOf);
      return [
        [strong(title), aside(topic), aside(withdrawn && t('No longer assigned'))],
        pass
          ? [
              statusOf(printing, pass.status),
              t('Passed {{date}}', { date: date(pass.passedOn) }),
              aside(
                pass.goodThrough && t('Good through {{date}}', { date: date(pass.goodThrough) }),
              ),
            ]
          : [
              strong(t('Not passed'), 'warning'),
              aside(!withdrawn && dueOn && t('Due {{date}}', { date: date(dueOn) })),
            ],
        attempts.length > 0 ? attempts.map(attemptLine) : muted(t('Not started')),
      ];
    },
  );
  return table(t, ['Course', 'Result', 'Attempts'], [4, 4, 6.8], rows);
}
