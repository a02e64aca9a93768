import { addDays, dateIn, type CalendarDate } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import { inTransaction, systemContext, type OrgContext } from '../../core/context';
import { recurring } from '../../core/jobs';
import { lockAllCertificates } from './locks';

export interface Lineage {
  userId: string;
  lineage: string;
}

/**
 * Selects the id of the next verified renewal of the certificate `old` that is issued by `date`.
 * A renewal is not issued earlier, does not end earlier, and is later in one of the two.
 */
export function renewalOf(old: string, date: RawBuilder<unknown>): RawBuilder<string | null> {
  const it = sql.table(old);
  const itsEnd = sql`coalesce(${it}.expires_on, 'infinity')`;
  const end = sql`coalesce(renewal.expires_on, 'infinity')`;
  // A person's id is unique on the server. Without org_id, only the lineage index can serve.
  return sql`(
    select renewal.id from certificates renewal
    where renewal.user_id = ${it}.user_id and renewal.lineage = ${it}.lineage
      and renewal.verified_at is not null and not renewal.deleted
      and (renewal.issued_on <= ${date}) is not false
      and (renewal.issued_on >= ${it}.issued_on) is not false
      and ${end} >= ${itsEnd}
      and (${end} > ${itsEnd} or renewal.issued_on > ${it}.issued_on)
    order by ${end}, renewal.issued_on, renewal.id
    limit 1
  )`;
}

/** Works out anew which certificates of these lineages are superseded. Call it under a lock of locks.ts. */
export async function settleRenewals(
  { db, orgId, actorId, now }: OrgContext,
  lineages: readonly Lineage[],
  today: CalendarDate,
): Promise<void> {
  // `offset 0` and `materialized` keep to index lookups while an import outruns the statistics.
  await sql`
    with judged as materialized (
      select held.id, held.user_id, held.lineage,
        held.superseded_by as was, held.upcoming as was_upcoming,
        case when not held.deleted then ${renewalOf('held', sql`${today}::date`)} end as renewal_id,
        (held.verified_at is not null and held.issued_on > ${today}::date) is true as upcoming
      from (
        select distinct * from unnest(
          ${lineages.map(({ userId }) => userId)}::uuid[],
          ${lineages.map(({ lineage }) => lineage)}::text[]
        ) as given (user_id, lineage)
      ) touched, lateral (
        select * from certificates
        where user_id = touched.user_id and lineage = touched.lineage offset 0
      ) held
    ), changed as (
      update certificates c set superseded_by = renewal_id, upcoming = judged.upcoming
      from judged
      where (c.user_id, c.lineage, c.id) = (judged.user_id, judged.lineage, judged.id)
        and (was, was_upcoming) is distinct from (renewal_id, judged.upcoming)
      returning c.id, c.user_id, was, renewal_id
    )
    insert into history (org_id, kind, record_id, action, actor_id, subject_id, at, data)
    select ${orgId}, 'certificate', id,
      case when renewal_id is null then 'reinstated' else 'superseded' end,
      ${actorId}, user_id, ${now}, jsonb_build_object('supersededBy', renewal_id)
    from changed where was is distinct from renewal_id`.execute(db);
}

/** A renewal that was verified ahead of its issue date takes over on that day. */
export const startRenewals = recurring('start-renewals', async (services) => {
  const now = services.clock();
  const near = await services.db
    .selectFrom('certificates')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['orgId', 'timeZone', 'userId', 'lineage', 'issuedOn'])
    .where(sql<boolean>`upcoming`)
    .where('issuedOn', '<=', addDays(dateIn('UTC', now), 1))
    .$narrowType<{ issuedOn: CalendarDate }>()
    .execute();
  for (const { orgId, timeZone, issuedOn, ...lineage } of near) {
    const today = dateIn(timeZone, now);
    if (issuedOn > today) continue;
    await inTransaction(systemContext(services, orgId, now), async (context) => {
      await lockAllCertificates(context);
      await settleRenewals(context, [lineage], today);
    });
  }
});
