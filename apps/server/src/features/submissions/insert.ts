import type { Submission } from '@safety/contract';
import type { FormValues } from '@safety/domain';
import { CompiledQuery } from 'kysely';
import type { OrgContext } from '../../core/context';
import { prepared } from '../../core/database/sql';

// The history row has no data, because the submission itself never changes. Unchanged defaults are
// left out before the upsert, which would lock their row even to leave it as it is.
const STATEMENT = `
  with added as (
    insert into submissions (
      org_id, id, user_id, template_id, template_version, title, asset_id,
      answers, attachments, created_at, submitted_at, received_at, fingerprint
    ) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
    on conflict (org_id, id) do nothing
    returning id
  ), remembered as (
    insert into form_defaults (org_id, user_id, template_id, answers, submitted_at)
    select $1, $3, $4, $14::jsonb, $11 from added
    where $14::jsonb <> coalesce(
      (select answers from form_defaults where (org_id, user_id, template_id) = ($1, $3, $4)), '{}'
    )
    on conflict (org_id, user_id, template_id) do update
      set answers = excluded.answers, submitted_at = excluded.submitted_at
      where form_defaults.submitted_at <= excluded.submitted_at
  )
  insert into history (org_id, kind, record_id, action, actor_id, subject_id, at)
  select $1, 'submission', id, 'submitted', $3, $3, $12 from added
  returning true`;

const runPrepared = prepared('insert submission', STATEMENT);

/** Stores a submission, its history row and the person's defaults at once. False if the id is taken. */
export async function insertSubmission(
  { db, pool, orgId }: OrgContext,
  submission: Submission,
  fingerprint: string,
  defaults: FormValues,
): Promise<boolean> {
  const values = [
    orgId,
    submission.id,
    submission.userId,
    submission.templateId,
    submission.templateVersion,
    submission.title,
    submission.assetId,
    submission.values,
    submission.attachments,
    submission.createdAt,
    submission.submittedAt,
    submission.receivedAt,
    fingerprint,
    defaults,
  ];
  const rows = db.isTransaction
    ? (await db.executeQuery(CompiledQuery.raw(STATEMENT, values))).rows
    : await runPrepared(pool, ...values);
  return rows.length > 0;
}
