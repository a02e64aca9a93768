import type { Certificate } from '@safety/contract';
import { dateIn, typeFinder } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../core/context';
import { settleRenewals, type Lineage } from './renewals';
import { lockAll } from './turns';
import { selectTypes } from './types';

export type CertificateToStore = Pick<
  Certificate,
  'id' | 'userId' | 'name' | 'issuer' | 'issuedOn' | 'expiresOn'
>;

/**
 * Creates or changes thousands of certificates in the caller's transaction. The caller has checked
 * the rows, and names each id once. A row that says what is stored already is left alone, and a
 * changed one keeps its file.
 */
export async function storeCertificates(
  context: CallerContext,
  rows: readonly CertificateToStore[],
  { verified }: { verified: boolean },
): Promise<void> {
  const { db, orgId, caller, now } = context;
  await lockAll(context);
  const today = dateIn(caller.timeZone, now);
  const typeOf = typeFinder(await selectTypes(context).execute());
  const all = (key: keyof CertificateToStore): unknown[] => rows.map((row) => row[key]);
  const vouched = sql`${verified} and user_id <> ${caller.id}`;

  const { rows: written } = await sql<Lineage & { former: string | null }>`
    with written as (
      insert into certificates as c (
        id, user_id, name, issuer, issued_on, expires_on, type_id,
        org_id, updated_at, deleted, expiry_known_on, verified_at, verified_by
      )
      select given.*, ${orgId}, ${now}, false, ${today},
        case when ${vouched} then ${now}::timestamptz end,
        case when ${vouched} then ${caller.id}::uuid end
      from unnest(
        ${all('id')}::uuid[], ${all('userId')}::uuid[], ${all('name')}::text[],
        ${all('issuer')}::text[], ${all('issuedOn')}::date[], ${all('expiresOn')}::date[],
        ${rows.map(({ name }) => typeOf(name)?.id ?? null)}::uuid[]
      ) as given (id, user_id, name, issuer, issued_on, expires_on, type_id)
      on conflict (org_id, id) do update set
        name = excluded.name, issuer = excluded.issuer, type_id = excluded.type_id,
        issued_on = excluded.issued_on, expires_on = excluded.expires_on,
        updated_at = excluded.updated_at, deleted = false, revision = c.revision + 1,
        verified_at = excluded.verified_at, verified_by = excluded.verified_by,
        rejected_at = null, rejected_by = null, rejection_reason = null,
        expiry_known_on = case when c.expires_on = excluded.expires_on
          then c.expiry_known_on else excluded.expiry_known_on end
      where c.user_id = excluded.user_id
        and (c.name, c.issuer, c.issued_on, c.expires_on, c.deleted) is distinct from
          (excluded.name, excluded.issuer, excluded.issued_on, excluded.expires_on, false)
      returning *
    ), noted as (
      insert into history (org_id, kind, record_id, action, actor_id, subject_id, at, data)
      select org_id, 'certificate', id, case when revision = 1 then 'created' else 'changed' end,
        ${caller.id}, user_id, ${now},
        jsonb_build_object('name', name, 'issuer', issuer, 'issuedOn', issued_on,
          'expiresOn', expires_on, 'fileKey', file_key, 'verifiedBy', verified_by)
      from written
    )
    -- The statement still reads the rows as they were before it.
    select user_id, lineage, case when revision > 1 then (
      select lineage from certificates where (org_id, id) = (written.org_id, written.id)
    ) end as former
    from written`.execute(db);

  const left = written.flatMap(({ userId, former }) => (former ? { userId, lineage: former } : []));
  await settleRenewals(context, [...written, ...left], today);
}
