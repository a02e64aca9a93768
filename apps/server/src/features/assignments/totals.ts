import type { Assignment, AssignmentProgress } from '@safety/contract';
import {
  addDays,
  periodsDueIn,
  periodsUpTo,
  tallyDuties,
  type DutyTally,
  type Period,
} from '@safety/domain';
import type { CallerContext } from '../../core/context';
import { lastDayOf, tallyPeriod } from './by-period';
import { readDuties } from './duties';
import { todayOf, visibleAssignments } from './queries';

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

export async function totalsIn(context: CallerContext, range: Period): Promise<DutyTally> {
  const today = todayOf(context);
  const waiting = await visibleAssignments(context)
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
  let total = tallyDuties([]);
  while (waiting.length > 0) {
    const asked = waiting
      .splice(0, ASSIGNMENTS_AT_ONCE)
      .map((assignment) => ({ assignment, periods: periodsDueIn(assignment, range, today) }));
    for (const { duties } of await readDuties(context, asked)) total = tallyDuties(duties, total);
  }
  return total;
}
