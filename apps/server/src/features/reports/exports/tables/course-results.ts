import {
  exportCourseResults,
  listCourseResults,
  type CourseResultFilters,
  type Enrollment,
} from '@safety/contract';
import { coursePass, dateIn, formatNumber, type Attempt } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { NO_EXPIRY } from '../../../../core/cells';
import { todayOf, type CallerContext } from '../../../../core/context';
import { readPage } from '../../../../core/database/paging';
import { isWithinDays } from '../../../../core/database/sql';
import type { DB } from '../../../../core/database/tables';
import { route } from '../../../../core/http/route';
import { selectEnrollments } from '../../../training';
import { STATUS_WORDS } from '../../state-words';
import { inBatches, mapBatches } from '../batches';
import { day, timeColumn, translated, yesOrNo } from '../columns';
import { exportRoute, table } from '../export-route';
import { holders, type Holder } from '../holders';

const RESULT_WORDS = {
  notStarted: 'Not started',
  open: 'In progress',
  failed: 'Failed',
  passed: 'Passed',
} as const;

function filterResults(
  context: CallerContext,
  { courseId, result, passedFrom, passedTo, ...whose }: CourseResultFilters,
): SelectQueryBuilder<DB & { holders: Holder }, 'enrollments' | 'holders' | 'courses', Enrollment> {
  let chosen = selectEnrollments(context)
    .innerJoin('courses', (join) =>
      join.onRef('courses.id', '=', 'courseId').on('courses.orgId', '=', context.orgId),
    )
    .innerJoin(holders(context, whose), 'holderId', 'userId')
    .where((eb) => eb.and({ courseId }))
    // A course that is no longer asked for is listed only if it was ever begun.
    .where(sql<boolean>`(state <> 'not_started' or not (withdrawn or retired))`);
  if (result) {
    chosen = chosen.where(sql`coalesce(attempts -> -1 ->> 'outcome', 'notStarted')`, '=', result);
  }
  return chosen.where(isWithinDays(context.caller, 'passedAt', { from: passedFrom, to: passedTo }));
}

const byPerson = sql`left(search_text, 60) || user_id || left(title, 60)`;

export const courseResultList = route(listCourseResults, (context, { query }) =>
  readPage(filterResults(context, query), { by: byPerson, id: 'enrollments.id' }, query.cursor),
);

export const courseResults = exportRoute(
  exportCourseResults,
  'Course results',
  (context, filters) => {
    const { timeZone } = context.caller;
    const { t } = context;
    const words = translated(t, { ...RESULT_WORDS, ...STATUS_WORDS, never: NO_EXPIRY });
    const [answer, mark] = [yesOrNo(t), t.decimalMark()];
    // As a sentence, "Pass" is a check's result, which other languages say differently.
    const passHeading = t.language === 'en' ? 'Pass' : t('Status of the pass');
    const calendar = { timeZone, today: todayOf(context) };
    const attemptText = ({ number, outcome, score, startedAt, completedAt }: Attempt): string =>
      `${number}. ${words[outcome]}, ${score === null ? '' : `${formatNumber(score, mark)}%, `}${dateIn(timeZone, completedAt ?? startedAt)}`;
    const chosen = filterResults(context, filters)
      .select(['holder', 'employeeNumber', 'site', 'title', 'topic', 'validMonths', 'retired'])
      .orderBy(byPerson)
      .orderBy('enrollments.id');
    const batches = mapBatches(inBatches(context, chosen, 'enrollments.id'), (rows) =>
      rows.map((row) => ({
        ...row,
        latest: row.attempts.at(-1),
        pass: row.passedAt ? coursePass(row.passedAt, row.validMonths, calendar) : null,
      })),
    );
    return table(batches, [
      [t('Name'), (row) => row.holder],
      [t('Employee number'), (row) => row.employeeNumber],
      [t('Site'), (row) => row.site],
      [t('Course'), (row) => row.title],
      [t('Topic'), (row) => row.topic],
      [t('Still assigned'), (row) => answer(!row.withdrawn && !row.retired)],
      [t('Due'), (row) => day(row.dueOn)],
      [t('Latest attempt'), ({ latest }) => latest?.number],
      [t('Result'), ({ latest }) => words[latest?.outcome ?? 'notStarted']],
      [t('Score (%)'), (row) => row.score],
      timeColumn(
        context,
        'Started ({{zone}})',
        (row: Enrollment) => row.attempts.at(-1)?.startedAt,
      ),
      timeColumn(
        context,
        'Completed ({{zone}})',
        (row: Enrollment) => row.attempts.at(-1)?.completedAt,
      ),
      [t('Last passed'), ({ pass }) => day(pass?.passedOn)],
      [t('Good through'), ({ pass }) => pass && (day(pass.goodThrough) ?? words.never)],
      [passHeading, ({ pass }) => pass && words[pass.status]],
      [t('Earlier attempts'), (row) => row.attempts.slice(0, -1).map(attemptText).join('\n')],
    ]);
  },
);
