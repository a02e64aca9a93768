// What a form names may have closed or left while it waited on a device, and is still accepted.
import type { SubmissionWrite } from '@safety/contract';
import { signersIn, type CompiledForm, type FormValues } from '@safety/domain';
import type { CallerContext } from '../../core/context';
import { checkReferences } from '../../core/database/references';
import { isAnyOf } from '../../core/database/sql';
import { invalid } from '../../core/http/refusals';

export async function siteOf(
  context: CallerContext,
  { siteId = context.caller.siteId }: SubmissionWrite,
): Promise<string | null> {
  if (siteId && siteId !== context.caller.siteId) await checkReferences(context, { siteId });
  return siteId;
}

/** Ids are per organization, so one that is taken unseen can only ever name an asset of this one. */
export async function assetOf(
  context: CallerContext,
  { assetId, assetUnsent }: SubmissionWrite,
): Promise<string | null> {
  if (assetId && !assetUnsent) await checkReferences(context, { assetId });
  return assetId;
}

/** The names of those who signed on, guests aside, by user id. */
export async function namesOfSigners(
  { db, orgId }: CallerContext,
  form: CompiledForm,
  values: FormValues,
): Promise<Map<string, string>> {
  const signers = signersIn(form, values);
  const userIds = signers.flatMap(({ userId }) => userId ?? []);
  if (userIds.length === 0) return new Map();
  const people = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', userIds))
    .execute();
  const names = new Map(people.map(({ id, name }) => [id, name]));
  const unknown = signers.find(({ userId }) => userId && !names.has(userId));
  if (unknown)
    throw invalid({ [`values.${unknown.path}`]: 'Choose a person of this organization.' });
  return names;
}
