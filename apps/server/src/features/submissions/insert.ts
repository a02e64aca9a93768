import type { Submission } from '@safety/contract';
import type { FormValues } from '@safety/domain';
import { CompiledQuery } from 'kysely';
import type { OrgContext, Services } from '../../core/context';
import { gathered } from '../../core/database/gathered';
import { prepared } from '../../core/database/sql';

export interface NewSubmission extends Submission {
  /** Those who signed on as crew, guests aside. */
  signerIds: string[];
}

interface Row extends NewSubmission {
  orgId: string;
  fingerprint: string;
  defaults: FormValues;
}

type Added = Pick<Row, 'id' | 'fingerprint' | 'receivedAt'>;

// A history row has no data, because the submission itself never changes. Unchanged defaults are
// left out before the upsert, which would lock their row even to leave it as it is.
const STATEMENT = `
  with given as (
    select * from json_to_recordset($1) as (
      "orgId" uuid, id uuid, "userId" uuid, "templateId" uuid, "templateVersion" int, title text,
      "assetId" uuid, "siteId" uuid, "values" jsonb, attachments uuid[], "createdAt" timestamptz,
      "submittedAt" timestamptz, "receivedAt" timestamptz, fingerprint text, defaults jsonb,
      "signerIds" uuid[]
    )
  ), added as (
    insert into submissions (
      org_id, id, user_id, template_id, template_version, title, asset_id, site_id,
      answers, attachments, created_at, submitted_at, received_at, fingerprint, signer_ids
    )
    select "orgId", id, "userId", "templateId", "templateVersion", title, "assetId", "siteId",
      "values", attachments, "createdAt", "submittedAt", "receivedAt", fingerprint, "signerIds"
    from given order by id
    on conflict (org_id, id) do nothing
    returning org_id, id, user_id, template_id, submitted_at, received_at, fingerprint, signer_ids
  ), signed as (
    insert into submission_signers (
      org_id, user_id, template_id, submitted_at, submission_id, submitter_id
    )
    select org_id, unnest(signer_ids), template_id, submitted_at, id, user_id from added
  ), latest as (
    select distinct on (user_id, template_id) org_id, user_id, template_id, defaults, submitted_at
    from added join given using (id, fingerprint)
    order by user_id, template_id, submitted_at desc
  ), remembered as (
    insert into form_defaults (org_id, user_id, template_id, answers, submitted_at)
    select * from latest l
    where defaults <> coalesce((
      select answers from form_defaults
      where (org_id, user_id, template_id) = (l.org_id, l.user_id, l.template_id)
    ), '{}')
    on conflict (org_id, user_id, template_id) do update
      set answers = excluded.answers, submitted_at = excluded.submitted_at
      where form_defaults.submitted_at <= excluded.submitted_at
  ), recorded as (
    insert into history (org_id, kind, record_id, action, actor_id, subject_id, at)
    select org_id, 'submission', id, 'submitted', user_id, user_id, received_at from added
  )
  select id, fingerprint, received_at as "receivedAt" from added`;

const runPrepared = prepared<[rows: string], Added>('insert submissions', STATEMENT);
const insertTogether = gathered(({ pool }, rows: Row[]) => runPrepared(pool, JSON.stringify(rows)));

async function insertAlone({ db }: Services, row: Row): Promise<Added[]> {
  return (await db.executeQuery<Added>(CompiledQuery.raw(STATEMENT, [JSON.stringify([row])]))).rows;
}

/** Stores a submission, its history row and the person's defaults at once. False if the id is taken. */
export async function insertSubmission(
  context: OrgContext,
  submission: NewSubmission,
  fingerprint: string,
  defaults: FormValues,
): Promise<boolean> {
  const row = { ...submission, orgId: context.orgId, fingerprint, defaults };
  // If a shared statement fails, each is tried alone, so that nobody is refused for another's form.
  const added = await (context.db.isTransaction
    ? insertAlone(context, row)
    : insertTogether(context, row).catch(() => insertAlone(context, row)));
  return added.some(
    (one) =>
      one.id === row.id && one.fingerprint === fingerprint && one.receivedAt === row.receivedAt,
  );
}
