import type { Certificate } from '@safety/contract';
import { typeFinder, type CalendarDate } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { OrgContext } from '../../core/context';
import { settleRenewals, type Lineage } from './renewals';
import { lockAllCertificates } from './locks';
import { selectTypes } from './types';

export type CertificateToStore = Pick<
  Certificate,
  'id' | 'userId' | 'name' | 'issuer' | 'issuedOn' | 'expiresOn'
>;

const contentOf = (table: string): RawBuilder<unknown> =>
  sql`(${sql.join(
    ['name', 'issuer', 'issued_on', 'expires_on', 'deleted'].map((column) => sql.id(table, column)),
  )})`;

/**
 * Creates or changes thousands of certificates in the caller's transaction. The caller has checked
 * the rows, and names each id once. A row that says what is stored already is at most verified,
 * and a changed one keeps its file.
 */
export async function storeCertificates(
  context: OrgContext,
  rows: readonly CertificateToStore[],
  { verified, today }: { verified: boolean; today: CalendarDate },
): Promise<void> {
  const { db, orgId, actorId, now } = context;
  await lockAllCertificates(context);

  const typeOf = typeFinder(await selectTypes(context).execute());
  const all = (key: keyof CertificateToStore): unknown[] => rows.map((row) => row[key]);
  const vouched = sql`${verified} and user_id is distinct from ${actorId}::uuid`;

  const { rows: written } = await sql<Lineage & { former: string | null }>`
    with written as (
      insert into certificates as c (
        id, user_id, name, issuer, issued_on, expires_on, type_id,
        org_id, updated_at, deleted, expiry_known_on, verified_at, verified_by
      )
      select given.*, ${orgId}, ${now}, false, ${today},
        case when ${vouched} then ${now}::timestamptz end,
        case when ${vouched} then ${actorId}::uuid end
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
      where c.user_id = excluded.user_id and (
        ${contentOf('c')} is distinct from ${contentOf('excluded')}
        or excluded.verified_at is not null and c.verified_at is null and c.rejected_at is null
      )
      returning *
    ), compared as (
      -- The statement still reads the rows as they were before it.
      select written.*, earlier.lineage as former, case
        when earlier.id is null then 'created'
        when ${contentOf('earlier')} is distinct from ${contentOf('written')} then 'changed'
        else 'verified' end as action
      from written left join lateral (
        select * from certificates
        where written.revision > 1 and (org_id, id) = (written.org_id, written.id) offset 0
      ) earlier on true
    ), noted as (
      insert into history (org_id, kind, record_id, action, actor_id, subject_id, at, data)
      select org_id, 'certificate', id, action, ${actorId}, user_id, ${now},
        jsonb_build_object('name', name, 'issuer', issuer, 'issuedOn', issued_on,
          'expiresOn', expires_on, 'fileKey', file_key, 'verifiedBy', verified_by)
      from compared
    )
    select user_id, lineage, former from compared`.execute(db);

  const left = written.flatMap(({ userId, former }) => (former ? { userId, lineage: former } : []));
  await settleRenewals(context, [...written, ...left], today);
}
