import {
  imagesIn,
  mapSigners,
  signersIn,
  type CompiledForm,
  type FormValues,
} from '@safety/domain';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf, jsonb } from '../../core/database/sql';
import type { Feature } from '../../core/feature';
import { eraseAttachments } from '../../core/files/erase-files';
import { publishedForm } from '../templates';
import type { NewSubmission } from './insert';
import { submissionFiles } from './queries';

/** A signature field does not say whose it is, so it is taken for the submitter's. */
function signaturesOf(
  userId: string,
  form: CompiledForm,
  values: FormValues,
  submitter: string,
): string[] {
  const signers = new Map(signersIn(form, values).map((signer) => [signer.signature, signer]));
  return [...imagesIn(form, values, 'signature').values()].filter(
    (key) => (signers.get(key) ?? { userId: submitter }).userId === userId,
  );
}

// A signature spells out a name. Its key stays among the answers, to show that the form was signed.
async function eraseSignatures(
  context: OrgContext,
  userId: string,
  anonymousName: string,
  only?: { id: string },
): Promise<void> {
  const { db, orgId } = context;
  const rows = await db
    .selectFrom('submissions')
    .select([
      'id',
      'userId',
      'templateId',
      'templateVersion',
      sql<FormValues>`answers`.as('values'),
    ])
    .where((eb) => eb.and({ orgId, ...only }))
    .where(sql<boolean>`(user_id = ${userId} or signer_ids @> array[${userId}::uuid])`)
    // Two people on one crew may be erased at the same time.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const keys: string[] = [];
  const renamed: { id: string; answers: FormValues }[] = [];
  for (const { id, templateId, templateVersion, values, userId: submitter } of rows) {
    const { form } = (await publishedForm(context, templateId, templateVersion)) ?? {};
    if (!form) throw new Error(`Submission ${id} has no template version.`);
    keys.push(...signaturesOf(userId, form, values, submitter));
    const named = signersIn(form, values).filter(({ name }) => name !== anonymousName);
    if (!named.some((signer) => signer.userId === userId)) continue;
    const answers = mapSigners(form, values, (signer) =>
      signer.userId === userId ? { ...signer, name: anonymousName } : signer,
    );
    renamed.push({ id, answers });
  }
  await eraseAttachments(
    context,
    submissionFiles,
    rows.map(({ id }) => id),
    keys,
  );
  if (renamed.length === 0) return;
  await sql`
    update submissions s set answers = given.answers, xid = pg_current_xact_id()
    from jsonb_to_recordset(${jsonb(renamed)}) as given(id uuid, answers jsonb)
    where s.org_id = ${orgId} and s.id = given.id`.execute(db);
}

/** A form may arrive after a signer was made anonymous. Call it in the transaction that stores it. */
export async function eraseAnonymousSigners(
  context: OrgContext,
  { id, signerIds }: NewSubmission,
): Promise<void> {
  if (signerIds.length === 0) return;
  const signers = await context.db
    .selectFrom('users')
    .select(['id', 'name', 'anonymous'])
    .where('orgId', '=', context.orgId)
    .where(isAnyOf('id', signerIds))
    // An erasure at this moment either is seen here, or waits and then finds the form.
    .forShare()
    .execute();
  for (const signer of signers) {
    if (signer.anonymous) await eraseSignatures(context, signer.id, signer.name, { id });
  }
}

export const erase: Feature['erase'] = {
  formDefaults: ({ db, orgId }, { userId }) =>
    db
      .deleteFrom('formDefaults')
      .where((eb) => eb.and({ orgId, userId }))
      .execute(),

  async submissions(context, { userId, records, anonymousName }) {
    if (records === 'anonymous') await eraseSignatures(context, userId, anonymousName);
  },
};
