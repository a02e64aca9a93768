import {
  PAGE_SIZE,
  type Assignment,
  type AssignmentProgress,
  type AssignmentTotals,
  type DueForm,
  type listDuties,
  type Page,
} from '@safety/contract';
import {
  addDays,
  daysBetween,
  foldText,
  periodsDueIn,
  periodsUpTo,
  tallyDuties,
  weeksIn,
  type Period,
} from '@safety/domain';
import { z } from 'zod';
import { todayOf, type CallerContext } from '../../core/context';
import { encodeCursor, positionIn } from '../../core/database/paging';
import { lastDayOf, tallyPeriod } from './by-period';
import { readDuties, type Owed } from './duties';
import { visibleAssignments } from './queries';

/** Other requests are answered between one batch and the next. */
const ASSIGNMENTS_AT_ONCE = 50;

export async function withLatestPeriod(
  context: CallerContext,
  assignments: readonly Assignment[],
): Promise<AssignmentProgress[]> {
  const asked = assignments.map((assignment) => ({
    assignment,
    periods: periodsUpTo(assignment, lastDayOf(context, assignment), { limit: 1 }),
  }));
  const owed = await readDuties(context, asked);
  return asked.map(({ assignment, periods: [period] }) => {
    const duties = owed.flatMap((one) => (one.assignmentId === assignment.id ? one.duties : []));
    return { ...assignment, latest: period ? tallyPeriod(period, duties) : null };
  });
}

/** Visits what each person owed of each assignment, in the periods that fall due within `range`. */
async function eachOwed(
  context: CallerContext,
  range: Period,
  visit: (owed: Owed) => void,
): Promise<Assignment[]> {
  const today = todayOf(context);
  const assignments = await visibleAssignments(context)
    .where('a.startsOn', '<=', range.end)
    // A period can end up to a month after its assignment did.
    .where((eb) =>
      eb.or([
        eb('a.endedOn', 'is', null),
        eb('a.endedOn', '>', addDays(range.start, -31)),
        eb('a.dueOn', '>=', range.start),
      ]),
    )
    .execute();
  for (let first = 0; first < assignments.length; first += ASSIGNMENTS_AT_ONCE) {
    const asked = assignments
      .slice(first, first + ASSIGNMENTS_AT_ONCE)
      .map((assignment) => ({ assignment, periods: periodsDueIn(assignment, range, today) }));
    (await readDuties(context, asked)).forEach(visit);
  }
  return assignments;
}

export async function totalsIn(
  context: CallerContext,
  range: Period,
): Promise<Required<AssignmentTotals>> {
  const today = todayOf(context);
  const total = tallyDuties([]);
  const weeks = weeksIn(range).map((period) => ({ period, ...total }));
  await eachOwed(context, range, ({ duties }) => {
    for (const { period, state } of duties) {
      const dueOn = period.end < today ? period.end : today;
      const week = weeks.find((one) => one.period.start <= dueOn);
      for (const tally of week ? [total, week] : [total]) {
        tally.due++;
        tally[state]++;
      }
    }
  });
  return { ...total, weeks };
}

/** What `totalsIn` counts: the latest due first, and then by name. */
export async function dutiesIn(
  context: CallerContext,
  { from, to, state, cursor }: z.output<typeof listDuties.query>,
): Promise<Page<DueForm>> {
  const after = cursor ? positionIn(z.string(), cursor) : '';
  const rest: Omit<DueForm, 'title'>[] = [];
  const assignments = await eachOwed(context, { start: from, end: to }, ({ duties, ...whose }) => {
    const place = `${foldText(whose.name)} ${whose.userId} ${whose.assignmentId}`;
    for (const duty of duties.filter((one) => !state || one.state === state)) {
      const id = `${daysBetween(duty.period.end, '9999-12-31')} ${place}`;
      if (id > after) rest.push({ id, ...whose, ...duty });
    }
  });
  const page = rest.sort((a, b) => (a.id < b.id ? -1 : 1)).slice(0, PAGE_SIZE);
  const titles = new Map(assignments.map(({ id, title }) => [id, title]));
  return {
    items: page.map((duty) => ({ ...duty, title: titles.get(duty.assignmentId) ?? '' })),
    nextCursor: rest.length > PAGE_SIZE ? encodeCursor(page.at(-1)?.id) : null,
  };
}
