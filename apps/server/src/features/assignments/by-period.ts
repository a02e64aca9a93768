import {
  calendarDate,
  PAGE_SIZE,
  type Assignment,
  type Page,
  type PeriodTally,
  type PersonDuty,
} from '@safety/contract';
import {
  foldText,
  periodOn,
  periodsUpTo,
  tallyDuties,
  type CalendarDate,
  type Duty,
  type Period,
} from '@safety/domain';
import { z } from 'zod';
import { todayOf, type CallerContext } from '../../core/context';
import { encodeCursor, positionIn } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { readDuties, withNames, withSubmissions } from './duties';

/** The last day on which anything could have been due. */
export function lastDayOf(context: CallerContext, { endedOn }: Assignment): CalendarDate {
  return endedOn ?? todayOf(context);
}

export function tallyPeriod(period: Period, duties: readonly Duty[]): PeriodTally {
  const within = duties.filter((duty) => duty.period === period);
  return { id: period.start, period, ...tallyDuties(within) };
}

/** A page of the periods that touch `days`, latest first. */
export function pageOfPeriods(
  assignment: Assignment,
  days: Period,
  cursor: string | undefined,
): Page<Period> {
  const last = cursor ? positionIn(calendarDate, cursor) : days.end;
  const periods = periodsUpTo(assignment, last, { limit: PAGE_SIZE + 1, since: days.start });
  const next = periods[PAGE_SIZE];
  return { items: periods.slice(0, PAGE_SIZE), nextCursor: next ? encodeCursor(next.end) : null };
}

export async function talliesByPeriod(
  context: CallerContext,
  assignment: Assignment,
  cursor: string | undefined,
): Promise<Page<PeriodTally>> {
  const days = { start: assignment.startsOn, end: lastDayOf(context, assignment) };
  const { items: periods, nextCursor } = pageOfPeriods(assignment, days, cursor);
  const owed = await readDuties(context, [{ assignment, periods }]);
  const duties = owed.flatMap((person) => person.duties);
  return { items: periods.map((period) => tallyPeriod(period, duties)), nextCursor };
}

export async function dutiesInPeriod(
  context: CallerContext,
  assignment: Assignment,
  start: CalendarDate,
  cursor: string | undefined,
): Promise<Page<PersonDuty>> {
  // The first week or month may begin before the assignment does.
  const day = start < assignment.startsOn ? assignment.startsOn : start;
  const period = periodOn(assignment, day);
  if (period?.start !== start || day > lastDayOf(context, assignment)) throw notFound();

  const after = cursor ? positionIn(z.string(), cursor) : '';
  const owed = await readDuties(context, [{ assignment, periods: [period] }]);
  const rest = (await withNames(context, owed))
    .flatMap(({ userId, name, duties: [duty] }) => {
      const order = `${Number(duty?.state === 'done')} ${foldText(name)} ${userId}`;
      return duty && order > after ? { userId, name, order, ...duty } : [];
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  const page = rest.slice(0, PAGE_SIZE);
  return {
    items: await withSubmissions(context, assignment.id, page),
    nextCursor: rest.length > PAGE_SIZE ? encodeCursor(page.at(-1)?.order) : null,
  };
}
