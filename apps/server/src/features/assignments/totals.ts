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
  type CalendarDate,
  type Duty,
  type Period,
} from '@safety/domain';
import { z } from 'zod';
import { todayOf, type CallerContext } from '../../core/context';
import { encodeCursor, positionIn } from '../../core/database/paging';
import { lastDayOf, tallyPeriod } from './by-period';
import { readDuties, withNames, type Owed } from './duties';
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
  const waiting = [...assignments];
  async function takeBatches(): Promise<void> {
    while (waiting.length > 0) {
      const asked = waiting
        .splice(0, ASSIGNMENTS_AT_ONCE)
        .map((assignment) => ({ assignment, periods: periodsDueIn(assignment, range, today) }));
      (await readDuties(context, asked)).forEach(visit);
    }
  }
  // The database reads one batch while another is counted. More would take others' connections.
  await Promise.all([takeBatches(), takeBatches()]);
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
  const byDay = new Map<CalendarDate, (Omit<Owed, 'duties'> & { duty: Duty })[]>();
  const assignments = await eachOwed(context, { start: from, end: to }, (owed) => {
    const { userId, assignmentId, duties } = owed;
    for (const duty of duties.filter((one) => !state || one.state === state)) {
      const dueThen = byDay.get(duty.period.end) ?? [];
      dueThen.push({ userId, assignmentId, duty });
      byDay.set(duty.period.end, dueThen);
    }
  });
  // Only the days that reach this page are named and sorted.
  const rest: Omit<DueForm, 'title'>[] = [];
  for (const day of [...byDay.keys()].sort().reverse()) {
    const rank = daysBetween(day, '9999-12-31');
    if (rest.length > PAGE_SIZE || String(rank + 1) < after) continue;
    for (const { duty, name, userId, assignmentId } of await withNames(
      context,
      byDay.get(day) ?? [],
    )) {
      const id = `${rank} ${foldText(name)} ${userId} ${assignmentId}`;
      if (id > after) rest.push({ id, name, userId, assignmentId, ...duty });
    }
  }
  const page = rest.sort((a, b) => (a.id < b.id ? -1 : 1)).slice(0, PAGE_SIZE);
  const titles = new Map(assignments.map(({ id, title }) => [id, title]));
  return {
    items: page.map((duty) => ({ ...duty, title: titles.get(duty.assignmentId) ?? '' })),
    nextCursor: rest.length > PAGE_SIZE ? encodeCursor(page.at(-1)?.id) : null,
  };
}
