import { addDays, dateIn, type CalendarDate } from '@safety/domain';
import { sql } from 'kysely';
import {
  inTransaction,
  systemContext,
  todayOf,
  type CallerContext,
  type OrgContext,
} from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { invalid } from '../../core/http/refusals';
import { recurring } from '../../core/jobs';
import { isCivilHour } from '../../core/letters';
import { respondersOf } from '../alerts';
import { recordEvents } from './events';
import { tell } from './mail';

const DAYS_TO_NEXT_CHASE = { second: 2, later: 7 };

export function checkDueOn(context: CallerContext, dueOn: CalendarDate): void {
  if (dueOn < todayOf(context)) {
    throw invalid({ dueOn: 'Choose today or a later day.' });
  }
}

/** The first chase is on the first overdue day, and never on the day on which the owner was told. */
export function chaseAfresh(
  context: CallerContext,
  dueOn: CalendarDate,
): { chases: number; chaseOn: CalendarDate } {
  const today = todayOf(context);
  return { chases: 0, chaseOn: addDays(dueOn > today ? dueOn : today, 1) };
}

/** The next chase is set in the transaction that queues this one's mails, so each is made once. */
async function chase(context: OrgContext, today: CalendarDate): Promise<void> {
  const { db, orgId } = context;
  const { second, later } = DAYS_TO_NEXT_CHASE;
  await takeLock(context, 'chase actions');
  const late = await db
    .updateTable('actions')
    .set({
      chases: sql`chases + 1`,
      chaseOn: sql`${today}::date + case chases when 0 then ${second}::int else ${later}::int end`,
    })
    .where((eb) => eb.and({ orgId, state: 'open' }))
    .where('chaseOn', '<=', today)
    .returning(['id', 'ownerId'])
    .returning(
      // A supervisor's own action goes up to whoever answers for them.
      sql<string[] | null>`case
        when chases = 1 then null
        when supervisor_id <> owner_id then array[supervisor_id]
        else ${respondersOf(orgId, sql`actions.owner_id`)}
      end`.as('above'),
    )
    .execute();
  await recordEvents(
    context,
    late.map((action) => ({
      action,
      kind: action.above ? 'escalated' : 'chased',
      data: { ownerId: action.ownerId },
    })),
  );
  const owners = late.map(({ id, ownerId }) => [ownerId, id] as const);
  const above = late.flatMap(({ id, above }) => above?.map((one) => [one, id] as const) ?? []);
  await tell(context, 'chased', owners);
  await tell(context, 'escalated', above);
}

export const chaseRounds = recurring('chase-actions', async (services) => {
  const now = services.clock();
  const organizations = await services.db
    .selectFrom('organizations')
    .select(['id as orgId', 'timeZone'])
    .select(
      sql<CalendarDate | null>`(
        select min(chase_on) from actions where org_id = organizations.id and state = 'open'
      )`.as('next'),
    )
    .execute();
  for (const { orgId, timeZone, next } of organizations) {
    const today = dateIn(timeZone, now);
    if (!next || next > today || !isCivilHour(timeZone, now)) continue;
    await inTransaction(systemContext(services, orgId, now), (context) =>
      chase(context, today),
    ).catch((err: unknown) => services.log.error({ err, orgId }, 'chasing actions failed'));
  }
});
