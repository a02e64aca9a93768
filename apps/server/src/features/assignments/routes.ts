import {
  endAssignment,
  getAssignment,
  getAssignmentTotals,
  listAssignees,
  listAssignmentPeriods,
  listAssignments,
  listDuties,
  listDutiesInPeriod,
  listDutiesOfPerson,
  putAssignment,
  type AssignmentProgress,
} from '@safety/contract';
import { sql } from 'kysely';
import { readPage } from '../../core/database/paging';
import { route, writeRoute } from '../../core/http/route';
import { assignForm, end } from './assigning';
import { dutiesInPeriod, talliesByPeriod } from './by-period';
import { dutiesOfPerson, talliesByPerson } from './by-person';
import { isCurrent, readAssignment, visibleAssignments } from './queries';
import { dutiesIn, totalsIn, withLatestPeriod } from './totals';

export const routes = [
  writeRoute(putAssignment, (tx, { params, body }) => assignForm(tx, params.id, body)),

  writeRoute(endAssignment, (tx, { params }) => end(tx, params.id)),

  route(listAssignments, async (context, { query: { status, cursor } }) => {
    let chosen = visibleAssignments(context);
    if (status) chosen = chosen.where(isCurrent(context), '=', status === 'current');
    const order = { by: sql`a.assigned_at`, id: 'a.id', direction: 'desc' } as const;
    const page = await readPage(chosen, order, cursor);
    return { ...page, items: await withLatestPeriod(context, page.items) };
  }),

  route(getAssignment, async (context, { params: { id } }) => {
    const [progress] = await withLatestPeriod(context, [await readAssignment(context, id)]);
    return progress as AssignmentProgress;
  }),

  route(listAssignmentPeriods, async (context, { params: { id }, query }) =>
    talliesByPeriod(context, await readAssignment(context, id), query.cursor),
  ),

  route(listDutiesInPeriod, async (context, { params: { id, start }, query }) =>
    dutiesInPeriod(context, await readAssignment(context, id), start, query.cursor),
  ),

  route(listAssignees, async (context, { params: { id }, query }) =>
    talliesByPerson(context, await readAssignment(context, id), query.cursor),
  ),

  route(listDutiesOfPerson, async (context, { params: { id, userId }, query }) =>
    dutiesOfPerson(context, await readAssignment(context, id), userId, query.cursor),
  ),

  route(getAssignmentTotals, async (context, { query: { from, to, include } }) => {
    const { weeks, ...total } = await totalsIn(context, { start: from, end: to });
    return include ? { ...total, weeks } : total;
  }),

  route(listDuties, (context, { query }) => dutiesIn(context, query)),
];
