import type { OrgContext } from '../context';
import { invalid } from '../http/refusals';

const TARGETS = {
  assetId: { table: 'assets', problem: 'Choose an asset of this organization.' },
  siteId: { table: 'sites', problem: 'Choose a site of this organization.' },
} as const;

/** Refuses, on this field, an id that the organization does not have. A retired or closed one passes. */
export async function checkReference(
  { db, orgId }: OrgContext,
  field: keyof typeof TARGETS,
  id: string,
): Promise<void> {
  const { table, problem } = TARGETS[field];
  await db
    .selectFrom(table)
    .select('id')
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirstOrThrow(() => invalid({ [field]: problem }));
}
