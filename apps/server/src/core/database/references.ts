import type { OrgContext } from '../context';
import { invalid } from '../http/refusals';
import { isAnyOf } from './sql';

const TARGETS = {
  assetId: { table: 'assets', problem: 'Choose an asset of this organization.' },
  assignedUserId: { table: 'users', problem: 'Choose a person of this organization.' },
  formTemplateIds: { table: 'templates', problem: 'Choose forms of this organization.' },
  requiredTypeId: {
    table: 'certificateTypes',
    problem: 'Choose a certificate type of this organization.',
  },
  siteId: { table: 'sites', problem: 'Choose a site of this organization.' },
} as const;

type Field = keyof typeof TARGETS;

/**
 * Refuses, on its field, an id that the organization does not have. One that has since been retired,
 * closed or deactivated passes, as work done offline may name it.
 */
export async function checkReferences(
  { db, orgId }: OrgContext,
  record: Partial<Record<Field, string | readonly string[] | null>>,
): Promise<void> {
  for (const [field, { table, problem }] of Object.entries(TARGETS)) {
    const ids = [record[field as Field] ?? []].flat();
    if (ids.length === 0) continue;
    const found = await db
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where(isAnyOf('id', ids))
      .execute();
    if (found.length < ids.length) throw invalid({ [field]: problem });
  }
}
