import type { NewOrganization } from '@safety/contract';
import type { Plan } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { recordHistory } from '../../core/history';

export async function createOrganization(
  context: OrgContext,
  details: NewOrganization,
): Promise<void> {
  const { db, orgId } = context;
  const data = { ...details, planActive: true };
  await db
    .insertInto('organizations')
    .values({ ...data, id: orgId })
    .execute();
  await recordHistory(context, { kind: 'organization', recordId: orgId, action: 'created', data });
}

export async function changeOrganization(context: OrgContext, data: Plan): Promise<void> {
  const { db, orgId } = context;
  await db.updateTable('organizations').set(data).where('id', '=', orgId).execute();
  await recordHistory(context, { kind: 'organization', recordId: orgId, action: 'changed', data });
}
