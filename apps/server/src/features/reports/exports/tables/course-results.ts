import {
  exportCourseResults,
  listCourseResults,
  type CourseResultFilters,
  type Enrollment,
} from '@safety/contract';
import { addDays, coursePass, dateIn, startOfDay, type Attempt } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../../../../core/context';
import { readPage } from '../../../../core/database/paging';
import type { DB } from '../../../../core/database/tables';
import { route } from '../../../../core/http/route';
import { selectEnrollments } from '../../../training';
import { inBatches, mapBatches } from '../batches';
import { day, NO_EXPIRY, STATUS_WORDS, timeColumn } from '../columns';
import { exportRoute, table } from '../export-route';
import { holders, type Holder } from '../holders';

const RESULT_WORDS = {
  notStarted: 'Not started',
  open: 'In progress',
  failed: 'Failed',
  passed: 'Passed',
};

function filterResults(
  context: CallerContext,
  { courseId, result, passedFrom, passedTo, ...whose }: CourseResultFilters,
): SelectQueryBuilder<DB & { holders: Holder }, 'enrollments' | 'holders' | 'courses', Enrollment> {
  const { timeZone } = context.caller;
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
  if (passedFrom) chosen = chosen.where('passedAt', '>=', startOfDay(timeZone, passedFrom));
  if (passedTo) chosen = chosen.where('passedAt', '<', startOfDay(timeZone, addDays(passedTo, 1)));
  return chosen;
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
    const calendar = { timeZone, today: dateIn(timeZone, context.now) };
    const attemptText = ({ number, outcome, score, startedAt, completedAt }: Attempt): string =>
      `${number}. ${RESULT_WORDS[outcome]}, ${score === null ? '' : `${score}%, `}${dateIn(timeZone, completedAt ?? startedAt)}`;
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
      ['Name', (row) => row.holder],
      ['Employee number', (row) => row.employeeNumber],
      ['Site', (row) => row.site],
      ['Course', (row) => row.title],
      ['Topic', (row) => row.topic],
      ['Still assigned', (row) => (row.withdrawn || row.retired ? 'No' : 'Yes')],
      ['Due', (row) => day(row.dueOn)],
      ['Latest attempt', ({ latest }) => latest?.number],
      ['Result', ({ latest }) => RESULT_WORDS[latest?.outcome ?? 'notStarted']],
      ['Score (%)', (row) => row.score],
      timeColumn(context, 'Started', (row: Enrollment) => row.attempts.at(-1)?.startedAt),
      timeColumn(context, 'Completed', (row: Enrollment) => row.attempts.at(-1)?.completedAt),
      ['Last passed', ({ pass }) => day(pass?.passedOn)],
      ['Good through', ({ pass }) => pass && (day(pass.goodThrough) ?? NO_EXPIRY)],
      ['Pass', ({ pass }) => pass && STATUS_WORDS[pass.status]],
      ['Earlier attempts', (row) => row.attempts.slice(0, -1).map(attemptText).join('\n')],
    ]);
  },
);
