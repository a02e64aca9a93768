import { isDeepStrictEqual } from 'node:util';
import type { Assignment, AssignmentWrite } from '@safety/contract';
import { dateIn, WEEKDAYS, type CalendarDate } from '@safety/domain';
import { sql } from 'kysely';
import { todayOf, type CallerContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { conflict, forbidden, invalid } from '../../core/http/refusals';
import { lockPeople, resolvePeople } from '../people';
import { readAssignment, visibleAssignments } from './queries';
import { redrawStints } from './stints';

const ID_TAKEN = 'A different assignment already has this id.';

type Terms = Pick<Assignment, keyof AssignmentWrite>;

/** Fills in what was left out, and drops what this kind of schedule does not use. */
function termsOf(write: AssignmentWrite, assignedOn: CalendarDate): Terms {
  const { repeat, weekdays, startsOn, dueOn = null } = write;
  return {
    ...write,
    weekdays: WEEKDAYS.filter((day) => repeat === 'daily' && weekdays.includes(day)),
    startsOn: repeat === 'once' ? assignedOn : (startsOn ?? assignedOn),
    dueOn: repeat === 'once' ? dueOn : null,
  };
}

async function checkTerms(context: CallerContext, terms: Terms): Promise<void> {
  const { db, orgId } = context;
  await db
    .selectFrom('templates')
    .select('id')
    .where((eb) => eb.and({ orgId, id: terms.templateId, retired: false }))
    .executeTakeFirstOrThrow(() => invalid({ templateId: 'Choose a form that is in use.' }));
  await resolvePeople(context, terms);
  for (const name of ['startsOn', 'dueOn'] as const) {
    const day = terms[name];
    if (day && day < todayOf(context)) throw invalid({ [name]: 'Choose today or a later day.' });
  }
  // Each form that they missed would be counted twice.
  const { rows: twins } = await sql`
    select from assignments a
    where (org_id, template_id, repeat) = (${orgId}, ${terms.templateId}, ${terms.repeat})
      and ended_on is null and repeat <> 'once' and (repeat <> 'daily' or weekdays && ${terms.weekdays})
      and (team_ids && ${terms.teamIds} or exists (
        select from assignment_stints s where (s.org_id, s.assignment_id) = (a.org_id, a.id)
          and s.ended_on is null and ${isAnyOf('s.userId', terms.userIds)}
      ))`.execute(db);
  if (twins.length > 0) {
    throw conflict(
      'Some of them already have this form on this schedule. Leave them out, or end that assignment first.',
    );
  }
}

/** Call it in a transaction. */
export async function assignForm(
  context: CallerContext,
  id: string,
  write: AssignmentWrite,
): Promise<Assignment> {
  const { db, orgId, caller, now } = context;
  await lockPeople(context);
  const stored = await visibleAssignments(context).where('a.id', '=', id).executeTakeFirst();
  const terms = termsOf(write, dateIn(caller.timeZone, stored?.assignedAt ?? now));
  const row = { ...terms, assignedBy: caller.id };
  if (stored && isDeepStrictEqual({ ...stored }, { ...stored, ...row })) return stored;
  if (stored) throw conflict(ID_TAKEN);

  await checkTerms(context, terms);
  await db
    .insertInto('assignments')
    .values({ ...row, orgId, id, assignedAt: now })
    .onConflict((taken) => taken.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict(ID_TAKEN));
  await redrawStints(context, sql`a.id = ${id}`);
  await recordHistory(context, {
    kind: 'assignment',
    recordId: id,
    action: 'created',
    data: terms,
  });
  return readAssignment(context, id);
}

/** Call it in a transaction. */
export async function end(context: CallerContext, id: string): Promise<Assignment> {
  const { db, orgId, caller } = context;
  await lockPeople(context);
  const assignment = await readAssignment(context, id);
  if (caller.role !== 'admin' && assignment.assignedBy !== caller.id) {
    throw forbidden('Only the person who made an assignment, or an admin, can end it.');
  }
  if (assignment.endedOn) return assignment;

  const data = { endedOn: todayOf(context) };
  await db
    .updateTable('assignments')
    .set(data)
    .where((eb) => eb.and({ orgId, id }))
    .execute();
  await redrawStints(context, sql`a.id = ${id}`);
  await recordHistory(context, { kind: 'assignment', recordId: id, action: 'ended', data });
  return { ...assignment, ...data };
}
