import { certificateTypesFeed, type CertificateType } from '@safety/contract';
import { spellingKey, spellingsOf, typeFinder } from '@safety/domain';
import { phrase } from '@safety/language';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import { todayOf, type CallerContext, type OrgContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { recordHistory } from '../../core/history';
import { invalid } from '../../core/http/refusals';
import { settleRenewals, type Lineage } from './renewals';
import { lockAllCertificates } from './locks';

export function selectTypes({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'certificateTypes', CertificateType> {
  return db
    .selectFrom('certificateTypes')
    .select(['id', 'name', 'spellings', 'topic', 'validMonths', 'retired'])
    .where('orgId', '=', orgId);
}

export const typeSource = feedSource(certificateTypesFeed, (context) =>
  selectTypes(context).select('xid'),
);

function refuseTakenSpellings(type: CertificateType, others: CertificateType[]): void {
  const ownerOf = typeFinder(others);
  for (const [index, spelling] of spellingsOf(type).entries()) {
    const owner = ownerOf(spelling);
    if (!owner) continue;
    const field = index === 0 ? 'name' : 'spellings';
    const message = '“{{spelling}}” already belongs to the type “{{name}}”.';
    throw invalid({ [field]: phrase(message, { spelling, name: owner.name }) });
  }
}

function withoutRepeats(name: string, spellings: string[]): string[] {
  const seen = new Set([spellingKey(name)]);
  return spellings.filter((one) => !seen.has(spellingKey(one)) && seen.add(spellingKey(one)));
}

/** Gives the type to the certificates with these names, and takes it from all others. */
async function retype(context: CallerContext, typeId: string, names: string[]): Promise<void> {
  const { db, orgId, actorId, now } = context;
  const named = sql`name = any(${names}::text[])`;
  const { rows } = await sql<Lineage>`
    with changed as (
      update certificates set type_id = case when ${named} then ${typeId}::uuid end
      where org_id = ${orgId} and not deleted
        and (${named}) <> (type_id is not distinct from ${typeId}::uuid)
      returning id, user_id, name, type_id
    ), noted as (
      insert into history (org_id, kind, record_id, action, actor_id, subject_id, at, data)
      select ${orgId}, 'certificate', id, 'classified', ${actorId}, user_id, ${now},
        jsonb_build_object('typeId', type_id)
      from changed
    )
    select distinct user_id, unnest(array[lower(name), ${typeId}]) as lineage from changed
  `.execute(db);
  await settleRenewals(context, rows, todayOf(context));
}

/** Call it in a transaction. */
export async function saveCertificateType(
  context: CallerContext,
  given: CertificateType,
): Promise<CertificateType> {
  const { db, orgId } = context;
  await lockAllCertificates(context);
  const types = await selectTypes(context).execute();
  const before = types.find(({ id }) => id === given.id);
  refuseTakenSpellings(
    given,
    types.filter((other) => other !== before),
  );

  const inUse = await db
    .selectFrom('certificates')
    .select('name')
    .distinct()
    .where((eb) => eb.and({ orgId, deleted: false }))
    .execute();
  const names = inUse.map(({ name }) => name);
  // Renaming a type must not take it from the certificates that bear its former name.
  const isBorne = before && names.some(typeFinder([{ name: before.name, spellings: [] }]));
  const spellings = isBorne ? [...given.spellings, before.name] : given.spellings;
  const type = { ...given, spellings: withoutRepeats(given.name, spellings) };

  const { id, ...data } = type;
  await db
    .insertInto('certificateTypes')
    .values({ ...type, orgId })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(data))
    .execute();
  const action = before ? 'changed' : 'created';
  await recordHistory(context, { kind: 'certificateType', recordId: id, action, data });
  await retype(context, id, names.filter(typeFinder([type])));
  return type;
}
