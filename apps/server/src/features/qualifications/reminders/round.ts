import { addDays, dateIn, mondayOf, type CalendarDate } from '@safety/domain';
import { sql } from 'kysely';
import { inTransaction, systemContext, type OrgContext } from '../../../core/context';
import { takeLock } from '../../../core/database/locks';
import { recurring } from '../../../core/jobs';
import { isCivilHour } from '../../../core/letters';
import { queueDigests } from './digest';
import { lapsing, NOTICE_DAYS, STEPS } from './lapsing';
import { reminderMail } from './reminder-mail';

/** Raises each record's latest step that fell after `since`, and queues one mail for each person. */
async function raiseReminders(
  context: OrgContext,
  timeZone: string,
  since: CalendarDate,
): Promise<void> {
  const { db, orgId, now } = context;
  const today = dateIn(timeZone, now);
  const { rows } = await sql<{ orgId: string; userId: string }>`
    with raised as (
      insert into reminders (org_id, user_id, kind, record_id, expires_on, due_on, owes_mail)
      select users.org_id, user_id, kind, record_id, expires_on, due_on, email is not null
      from ${await lapsing(context, orgId, timeZone)}
      join users on users.org_id = ${orgId} and users.id = user_id and active,
      lateral (
        select max(expires_on - days) as due_on from unnest(${STEPS}::int[]) as days
        where expires_on - days <= ${today}
      ) step
      where expires_on > ${since} and expires_on <= ${addDays(today, NOTICE_DAYS)}
        and due_on > greatest(known_on, ${since})
      on conflict (org_id, kind, record_id) do update
      set expires_on = excluded.expires_on, due_on = excluded.due_on,
        owes_mail = excluded.owes_mail, dismissed = false
      returning *
    ), noted as (
      insert into history (org_id, kind, record_id, action, subject_id, at, data)
      select org_id, case kind when 'course' then 'enrollment' else 'certificate' end,
        record_id, 'reminded', user_id, ${now},
        jsonb_build_object('expiresOn', expires_on, 'daysBefore', expires_on - due_on)
      from raised
    )
    select distinct org_id, user_id from raised where owes_mail`.execute(db);
  for (const person of rows) await reminderMail.enqueue(context, person);
}

/** The day is marked as done in the transaction that queues its mails, so it is done once. */
async function doRound(context: OrgContext, timeZone: string): Promise<void> {
  const { db, orgId, now } = context;
  const today = dateIn(timeZone, now);
  await takeLock(context, 'reminders');
  const last = await db
    .selectFrom('reminderRounds')
    .select('doneThrough')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (last && last.doneThrough >= today) return;
  await db
    .insertInto('reminderRounds')
    .values({ orgId, doneThrough: today })
    .onConflict((row) => row.column('orgId').doUpdateSet({ doneThrough: today }))
    .execute();
  await raiseReminders(context, timeZone, last?.doneThrough ?? '-infinity');
  if (!last || last.doneThrough < mondayOf(today)) await queueDigests(context);
}

/** Each organization has one round a day. Between rounds, no certificate is read. */
export const reminderRounds = recurring('reminder-rounds', async (services) => {
  const now = services.clock();
  const organizations = await services.db
    .selectFrom('organizations')
    .leftJoin('reminderRounds', 'orgId', 'id')
    .select(['id as orgId', 'timeZone', 'doneThrough'])
    .execute();
  for (const { orgId, timeZone, doneThrough } of organizations) {
    if (doneThrough === dateIn(timeZone, now) || !isCivilHour(timeZone, now)) continue;
    await inTransaction(systemContext(services, orgId, now), (context) =>
      doRound(context, timeZone),
    ).catch((err: unknown) => services.log.error({ err, orgId }, 'reminder round failed'));
  }
});
